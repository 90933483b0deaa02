import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { seedPlayerLocation } from '../../dev/demoData/playerLocations.mjs';
import { seedPlayer } from '../../dev/demoData/players.mjs';
import { TEST_LOGINS } from '../../dev/demoData/testLogins.mjs';
import {
  createDemoOpponents,
  DEMO_OPPONENTS,
  RETRY_DELAY_MS,
} from '../../dev/demoOpponents/index.mjs';
import {
  ACTION_DELAY_MS,
  planActions,
  RESULT_DELAY_MS,
} from '../../dev/demoOpponents/planActions.mjs';
import * as operations from '../../functions/battles/index.js';
import { fuzzPosition, getMatchesAwaitingPlayer } from '../../functions/domain/index.js';
import { db, readDocument } from '../support/db.js';
import { AUTH_URL, PROJECT_ID } from '../support/emulators.js';
import { buildBattle, buildVenue, createUniqueId } from '../support/testData.js';
import { createTestVenue } from '../support/testVenues.js';

const auth = getAuth(getApp(`admin-${PROJECT_ID}`));
const venue = await createTestVenue();
const position = { lat: venue.lat, lng: venue.lng };
const createContext = (playerId) => ({ db, playerId, nowMs: Date.now() });

async function createPlayer() {
  const id = createUniqueId();
  await seedPlayer(createContext(id), { id, nickname: id, county: 'LIE' });
  await seedPlayerLocation(createContext(id), id, fuzzPosition(position));
  return { id, position };
}

// The opponents are this file's own players, so that the demo players' stats do not change.
const opponents = await Promise.all([createPlayer(), createPlayer(), createPlayer()]);

/** Creates a battle, and opponents that watch only that battle on a simulated clock. */
async function createWatchedBattle({ hostId, maxPlayers = 2, previousBattleId, ...options }) {
  const battleId = createUniqueId();
  await operations.createBattle(createContext(hostId), {
    battleId,
    venueId: venue.id,
    type: 'INSTANT',
    generation: 'WOOD',
    maxPlayers,
    previousBattleId,
  });
  const { runDueActions } = createDemoOpponents({
    auth,
    db,
    host: AUTH_URL.hostname,
    opponents,
    isBattleWatched: ({ id }) => id === battleId,
    ...options,
  });
  let nowMs = Date.now();
  const advanceClock = async (durationMs = ACTION_DELAY_MS) => {
    await runDueActions(nowMs);
    nowMs += durationMs;
    await runDueActions(nowMs);
    return readDocument(db, `battles/${battleId}`);
  };
  return { battleId, advanceClock };
}

test('no test login is an opponent', () => {
  const loginIds = TEST_LOGINS.map(({ id }) => id);
  assert.deepEqual(
    DEMO_OPPONENTS.filter(({ id }) => loginIds.includes(id)),
    [],
  );
});

test('the opponent that joins varies between battles', () => {
  const context = {
    opponents: DEMO_OPPONENTS,
    pendingInvitations: [],
    rematchedBattles: [],
    nowMs: Date.now(),
  };
  const demoVenue = buildVenue(DEMO_OPPONENTS[0].position);
  const playerIds = ['a', 'b', 'c', 'd', 'e', 'f'].map(
    (id) => planActions(context, buildBattle(demoVenue, { id }))[0].playerId,
  );
  assert.ok(new Set(playerIds).size >= 3, playerIds.join());
});

test("an opponent joins a user's room only after the delay", async () => {
  const { advanceClock } = await createWatchedBattle({ hostId: (await createPlayer()).id });
  assert.equal((await advanceClock(ACTION_DELAY_MS - 1)).participantIds.length, 1);
  assert.equal((await advanceClock(1)).participantIds.length, 2);
});

test('a slot stays free in a larger room until an invited opponent accepts', async () => {
  const { id: hostId } = await createPlayer();
  const { battleId, advanceClock } = await createWatchedBattle({ hostId, maxPlayers: 3 });
  await advanceClock();
  const { participantIds } = await advanceClock();
  assert.equal(participantIds.length, 2);

  const inviteeId = opponents.find(({ id }) => !participantIds.includes(id)).id;
  await operations.invitePlayer(createContext(hostId), { battleId, inviteeId });
  assert.deepEqual((await advanceClock()).participantIds, [...participantIds, inviteeId]);
});

test("an opponent confirms a user's results", async () => {
  const { id: hostId } = await createPlayer();
  const { battleId, advanceClock } = await createWatchedBattle({ hostId });
  const [, opponentId] = (await advanceClock()).participantIds;
  await operations.startBattle(createContext(hostId), { battleId });
  await operations.submitMatchResults(createContext(hostId), {
    battleId,
    matchResults: [
      { winnerId: hostId, loserId: opponentId },
      { winnerId: opponentId, loserId: hostId },
    ],
  });
  assert.equal((await advanceClock()).state, 'COMPLETED');
});

test('the previous opponents join a rematch', async () => {
  const { id: hostId } = await createPlayer();
  const { battleId } = await createWatchedBattle({ hostId, maxPlayers: 3 });
  const opponentIds = opponents.slice(1).map(({ id }) => id);
  for (const id of opponentIds) await operations.joinBattle(createContext(id), { battleId });
  await operations.cancelBattle(createContext(hostId), { battleId });

  const { advanceClock } = await createWatchedBattle({
    hostId,
    maxPlayers: 3,
    previousBattleId: battleId,
  });
  assert.deepEqual((await advanceClock()).participantIds, [hostId, ...opponentIds]);
});

test('a hosting opponent starts when a user joins, then submits a result to confirm', async () => {
  const { id: userId } = await createPlayer();
  const { battleId, advanceClock } = await createWatchedBattle({
    hostId: opponents[0].id,
    maxPlayers: 4,
  });
  await operations.joinBattle(createContext(opponents[1].id), { battleId });
  assert.equal((await advanceClock()).state, 'OPEN');

  await operations.joinBattle(createContext(userId), { battleId });
  assert.equal((await advanceClock()).state, 'STARTED');
  assert.equal(getMatchesAwaitingPlayer(await advanceClock(RESULT_DELAY_MS), userId).length, 1);
});

test('a failed action is logged and retried', async (testContext) => {
  const { mock } = testContext.mock.method(console, 'error', () => {});
  const id = createUniqueId();
  const { advanceClock } = await createWatchedBattle({
    hostId: (await createPlayer()).id,
    opponents: [{ id, position }],
  });
  // The opponent has no profile yet, so joinBattle is refused.
  await advanceClock();
  assert.match(mock.calls[0].arguments[0], /^joinBattle failed for playerId=/);

  await seedPlayer(createContext(id), { id, nickname: id, county: 'LIE' });
  assert.ok((await advanceClock(RETRY_DELAY_MS)).participantIds.includes(id));
});
