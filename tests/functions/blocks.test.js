import assert from 'node:assert/strict';
import { after, describe, test } from 'node:test';
import { MAX_BLOCKED_PLAYERS, Reason } from '../../functions/domain/index.js';
import { assertRefusal } from '../support/assertRefusal.js';
import { db, readDocument } from '../support/db.js';
import { buildBattleInput } from '../support/testBattles.js';
import { createUniqueId } from '../support/testData.js';
import { closeTestClients, createTestPlayer } from '../support/testPlayers.js';
import { createTestVenue } from '../support/testVenues.js';

after(closeTestClients);

const getIds = (items) => items.map(({ id }) => id);
const blockPlayer = (blocker, { id }) => blocker.call('blockPlayer', { playerId: id });
const invitePlayer = (inviter, battleId, { id }) =>
  inviter.call('invitePlayer', { battleId, inviteeId: id });

/** Three discoverable players at one venue. */
async function createBlockFixture() {
  const venue = await createTestVenue();
  const searchNearby = (player) => player.call('searchNearby', { lat: venue.lat, lng: venue.lng });
  const [first, second, third] = await Promise.all(
    Array.from({ length: 3 }, () => createTestPlayer({ isDiscoverable: true })),
  );
  await Promise.all([first, second, third].map(searchNearby));
  async function openBattle(host, guests = [], overrides = {}) {
    const { id } = await host.call('createBattle', buildBattleInput(venue, overrides));
    for (const guest of guests) await guest.call('joinBattle', { battleId: id });
    return id;
  }
  return { venue, first, second, third, searchNearby, openBattle };
}

for (const isCallerBlocker of [true, false]) {
  describe(`the caller is the ${isCallerBlocker ? 'blocker' : 'blocked player'}`, () => {
    const blockPair = (caller, other) =>
      isCallerBlocker ? blockPlayer(caller, other) : blockPlayer(other, caller);

    test('a search omits the other player', async () => {
      const { first, second, third, searchNearby } = await createBlockFixture();
      await blockPair(first, second);
      assert.deepEqual(getIds((await searchNearby(first)).players), [third.id]);
    });

    test("lists omit the other player's battles unless the caller is in them", async () => {
      const { venue, first, second, third, searchNearby, openBattle } = await createBlockFixture();
      await openBattle(second);
      await openBattle(third, [second]);
      const sharedId = await openBattle(third, [first, second]);
      await blockPair(first, second);
      assert.deepEqual(getIds((await searchNearby(first)).venues[0].openBattles), [sharedId]);
      const { battles } = await first.call('listVenueBattles', { venueId: venue.id });
      assert.deepEqual(getIds(battles), [sharedId]);
    });

    test("joining the other player's room or rematch fails like a missing battle", async () => {
      const { first, second, third, openBattle } = await createBlockFixture();
      const previousBattleId = await openBattle(third, [first, second]);
      await third.call('cancelBattle', { battleId: previousBattleId });
      const battleId = await openBattle(second, [], { previousBattleId });
      await blockPair(first, second);
      const readRefusals = async () => [
        await assertRefusal(first.call('joinBattle', { battleId }), Reason.BATTLE_NOT_FOUND),
        await assertRefusal(openBattle(first, [], { previousBattleId }), Reason.BATTLE_NOT_FOUND),
      ];
      const refusals = await readRefusals();
      await db.doc(`battles/${battleId}`).delete();
      assert.deepEqual(refusals, await readRefusals());
    });

    test('an invitation by the caller or to their room fails like one of a distant player', async () => {
      const { first, second, third, openBattle } = await createBlockFixture();
      const [hostedId, joinedId] = [
        await openBattle(first, [third]),
        await openBattle(third, [first]),
      ];
      await blockPair(first, second);
      const readRefusal = (...parameters) =>
        assertRefusal(invitePlayer(...parameters), Reason.PLAYER_NOT_NEARBY);
      const expectedRefusal = await readRefusal(first, joinedId, { id: createUniqueId() });
      assert.deepEqual(await readRefusal(first, joinedId, second), expectedRefusal);
      assert.deepEqual(await readRefusal(third, hostedId, second), expectedRefusal);
    });

    test('joining a room in which the other player is a guest fails like a missing battle', async () => {
      const { first, second, third, openBattle } = await createBlockFixture();
      const battleId = await openBattle(third, [second]);
      await blockPair(first, second);
      await assertRefusal(first.call('joinBattle', { battleId }), Reason.BATTLE_NOT_FOUND);
    });

    test('a host cannot invite the other player to a room in which the caller is a guest', async () => {
      const { first, second, third, openBattle } = await createBlockFixture();
      const battleId = await openBattle(third, [first]);
      await blockPair(first, second);
      await assertRefusal(invitePlayer(third, battleId, second), Reason.PLAYER_NOT_NEARBY);
    });

    test("joining a room deletes the other player's invitation to it", async () => {
      const { first, second, third, openBattle } = await createBlockFixture();
      const battleId = await openBattle(third);
      await blockPair(first, second);
      await invitePlayer(third, battleId, second);
      await first.call('joinBattle', { battleId });
      assert.equal(await readDocument(db, `invitations/${battleId}_${second.id}`), undefined);
    });

    test("pending invitations by the caller or to their room are deleted, and others' stay", async () => {
      const { first, second, third, openBattle } = await createBlockFixture();
      await invitePlayer(first, await openBattle(third, [first]), second);
      await invitePlayer(third, await openBattle(first, [third]), second);
      await invitePlayer(third, await openBattle(third, [first]), second);
      const unrelatedId = await openBattle(third);
      await invitePlayer(third, unrelatedId, second);
      await blockPair(first, second);
      const { docs } = await db.collection('invitations').where('inviteeId', '==', second.id).get();
      assert.deepEqual(getIds(docs), [`${unrelatedId}_${second.id}`]);
    });
  });
}

test("a block removes the player from the blocker's room, also against a concurrent join", async () => {
  const { first, second, openBattle } = await createBlockFixture();
  const battleIds = [await openBattle(first, [second]), await openBattle(first)];
  await Promise.allSettled([
    second.call('joinBattle', { battleId: battleIds[1] }),
    blockPlayer(first, second),
  ]);
  for (const battleId of battleIds) {
    assert.deepEqual((await readDocument(db, `battles/${battleId}`)).participantIds, [first.id]);
  }
});

test("a repeated block is stored once, and the blocked player's account is unchanged", async () => {
  const { first, second } = await createBlockFixture();
  const account = await readDocument(db, `accounts/${second.id}`);
  await blockPlayer(first, second);
  await blockPlayer(first, second);
  assert.deepEqual((await readDocument(db, `accounts/${first.id}`)).blockedPlayerIds, [second.id]);
  assert.deepEqual(await readDocument(db, `accounts/${second.id}`), account);
});

test('a mutual block lasts until both players unblock', async () => {
  const { first, second, searchNearby } = await createBlockFixture();
  const isSecondVisible = async () =>
    getIds((await searchNearby(first)).players).includes(second.id);
  await blockPlayer(first, second);
  await blockPlayer(second, first);
  await first.call('unblockPlayer', { playerId: second.id });
  await first.call('unblockPlayer', { playerId: second.id });
  assert.equal(await isSecondVisible(), false);
  await second.call('unblockPlayer', { playerId: first.id });
  assert.equal(await isSecondVisible(), true);
});

test('refuses the caller, an unknown player and a block over the limit', async () => {
  const { first, second } = await createBlockFixture();
  await assertRefusal(blockPlayer(first, first), Reason.INVALID_INPUT);
  await assertRefusal(blockPlayer(first, { id: createUniqueId() }), Reason.PLAYER_NOT_FOUND);
  const blockedPlayerIds = Array.from({ length: MAX_BLOCKED_PLAYERS }, createUniqueId);
  await db.doc(`accounts/${first.id}`).update({ blockedPlayerIds });
  await assertRefusal(blockPlayer(first, second), Reason.BLOCK_LIMIT_REACHED);
});
