import assert from 'node:assert/strict';
import { after, describe, test } from 'node:test';
import { Reason } from '../../functions/domain/index.js';
import * as deployedFunctions from '../../functions/index.js';
import { assertRefusal } from '../support/assertRefusal.js';
import { INPUTS_BY_CALLABLE, OPTIONAL_FIELDS } from '../support/callableInputs.js';
import { buildBattleInput, getCallResults } from '../support/testBattles.js';
import {
  closeTestClients,
  createGoogleClient,
  createTestClient,
  createTestPlayer,
  createTestSession,
} from '../support/testPlayers.js';
import { createTestVenue } from '../support/testVenues.js';

after(closeTestClients);

// `__endpoint` is the manifest entry from which a deploy learns each function's trigger.
const CALLABLE_NAMES = Object.entries(deployedFunctions)
  .filter(([, { __endpoint }]) => __endpoint.callableTrigger)
  .map(([name]) => name);
// The last two objects shadow members of Object.prototype, so converting them to text throws.
const VALUES_OF_EACH_TYPE = ['7', 7, true, ['a'], {}, { toString: 1 }, { constructor: 1 }];
const OVERSIZED_VALUES_BY_TYPE = { string: 'a'.repeat(100_000), number: Number.MAX_VALUE };
const OVERSIZED_LIST_LENGTH = 1000;
const FREE_TEXT_FIELDS = ['nickname', 'name'];

const [player, googleClient, revokedPlayer] = await Promise.all([
  createTestPlayer(),
  createGoogleClient(),
  createTestPlayer(),
]);
await createTestSession({ email: revokedPlayer.email });

const getType = (value) => (Array.isArray(value) ? 'array' : typeof value);

/** Lists `{ path, value, replaceValue }` for every nested value; `replaceValue` returns the input. */
function listFields(container, parentPath = '', replaceContainer = (input) => input) {
  const isArray = Array.isArray(container);
  return Object.entries(container).flatMap(([key, value]) => {
    const path = isArray ? `${parentPath}[${key}]` : [parentPath, key].filter(Boolean).join('.');
    const replaceValue = (newValue) => {
      const entries = Object.entries({ ...container, [key]: newValue }).filter(
        ([, entry]) => entry !== undefined,
      );
      return replaceContainer(isArray ? [newValue] : Object.fromEntries(entries));
    };
    const nestedFields = typeof value === 'object' ? listFields(value, path, replaceValue) : [];
    return [{ path, value, replaceValue }, ...nestedFields];
  });
}

/** Returns values that the field must refuse, by description. */
function getInvalidValues(name, { path, value }) {
  const type = getType(value);
  return {
    missing: OPTIONAL_FIELDS.includes(`${name}.${path}`) ? [] : [undefined],
    'wrong-typed': VALUES_OF_EACH_TYPE.filter((candidate) => getType(candidate) !== type),
    // The operation, not the schema, applies the scheduling window.
    oversized:
      type in OVERSIZED_VALUES_BY_TYPE && path !== 'startAt'
        ? [OVERSIZED_VALUES_BY_TYPE[type]]
        : [],
    'path-like':
      type === 'string' && !FREE_TEXT_FIELDS.includes(path) ? ['a/b', `${value}/a/b`, '..'] : [],
  };
}

test('every deployed callable has an input in INPUTS_BY_CALLABLE', () =>
  assert.deepEqual(CALLABLE_NAMES.toSorted(), Object.keys(INPUTS_BY_CALLABLE).sort()));

for (const [name, input] of Object.entries(INPUTS_BY_CALLABLE)) {
  const isClaim = name === 'claimSession';
  const client = isClaim ? googleClient : player;

  describe(name, () => {
    test('refuses a signed-out client', () =>
      assertRefusal(createTestClient().call(name, input), Reason.UNAUTHENTICATED));

    test('refuses a revoked session', () =>
      assertRefusal(
        revokedPlayer.call(name, input),
        isClaim ? Reason.UNAUTHENTICATED : Reason.SESSION_REVOKED,
      ));

    for (const field of listFields(input)) {
      test(`refuses an invalid ${field.path} and names it`, async () => {
        for (const [description, values] of Object.entries(getInvalidValues(name, field))) {
          for (const value of values) {
            const error = await client
              .call(name, field.replaceValue(value))
              .catch((rejection) => rejection);
            assert.deepEqual(
              [error?.details?.reason, error?.details?.field],
              [Reason.INVALID_INPUT, field.path],
              `${description} value=${JSON.stringify(value)?.slice(0, 40)}: ${error?.message}`,
            );
          }
        }
      });
    }

    // A callable without fields ends the session of its caller.
    if (Object.keys(input).length === 0) return;

    test('refuses an input that is not an object', async () => {
      for (const value of [null, 'text', 7, [input]]) {
        await assertRefusal(client.call(name, value), Reason.INVALID_INPUT);
      }
    });

    test('accepts the well-formed input or refuses it for another reason', async () => {
      const [result] = await getCallResults([client.call(name, input)]);
      assert.ok(result === 'SUCCEEDED' || result in Reason, result);
      assert.notEqual(result, Reason.INVALID_INPUT);
    });
  });
}

describe('oversized values that an operation refuses', () => {
  const topIds = Array.from({ length: OVERSIZED_LIST_LENGTH }, (_entry, index) => `top${index}`);

  test('topIds', () =>
    assertRefusal(player.call('setPinnedTops', { topIds }), Reason.PIN_LIMIT_REACHED));

  test('startAt', () => {
    const overrides = { startAt: Number.MAX_VALUE, previousBattleId: null };
    const input = { ...INPUTS_BY_CALLABLE.createBattle, ...overrides };
    return assertRefusal(player.call('createBattle', input), Reason.START_TOO_LATE);
  });

  test('matchResults', async () => {
    const [host, guest, venue] = await Promise.all([
      createTestPlayer(),
      createTestPlayer(),
      createTestVenue(),
    ]);
    const { id: battleId } = await host.call('createBattle', buildBattleInput(venue));
    await guest.call('joinBattle', { battleId });
    await host.call('startBattle', { battleId });
    const matchResults = Array(OVERSIZED_LIST_LENGTH).fill({
      winnerId: host.id,
      loserId: guest.id,
    });
    await assertRefusal(
      host.call('submitMatchResults', { battleId, matchResults }),
      Reason.INVALID_MATCH_RESULTS,
    );
  });
});
