import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS, HOUR_MS, RATE_LIMITS, Reason } from '../../functions/domain/index.js';
import { assertRefusal } from '../support/assertRefusal.js';
import { createBattleFixture } from '../support/testBattles.js';
import { reviewVenue } from '../../functions/venues/index.js';

test('a retry returns the same battle, and another player cannot reuse its id', async () => {
  const { openBattle, createBattle, clock, guestId, battleId } = await createBattleFixture();
  const battle = await openBattle();
  clock.nowMs += 1;
  assert.deepEqual(await openBattle(), battle);
  await assertRefusal(createBattle(guestId, { battleId }), Reason.INVALID_INPUT);
});

test('refuses a start more than 14 days ahead', async () => {
  const { createBattle, clock, hostId } = await createBattleFixture();
  const startAt = clock.nowMs + 14 * DAY_MS + 1;
  await assertRefusal(createBattle(hostId, { type: 'SCHEDULED', startAt }), Reason.START_TOO_LATE);
});

test('an expired battle does not count towards the limit of 5', async () => {
  const { createBattle, clock, hostId } = await createBattleFixture();
  for (let index = 0; index < 5; index += 1) await createBattle(hostId);
  await assertRefusal(createBattle(hostId), Reason.OPEN_BATTLE_LIMIT_REACHED);
  clock.nowMs += HOUR_MS;
  assert.equal((await createBattle(hostId)).state, 'OPEN');
});

test('creation is rate limited, but its retry is not', async () => {
  const { db, openBattle, createBattle, clock, hostId } = await createBattleFixture();
  const callTimes = Array(RATE_LIMITS.createBattle[0].maxCalls - 1).fill(clock.nowMs);
  await db.doc(`rateLimits/${hostId}_createBattle`).set({ callTimes });
  await openBattle();
  await openBattle();
  await assertRefusal(createBattle(hostId), Reason.RATE_LIMITED);
});

test('hiding a venue cancels its open battles, keeps started ones and refuses new ones', async () => {
  const fixture = await createBattleFixture();
  const { db, clock, venue, playerIds, guestId, createBattle, readBattle } = fixture;
  await fixture.startBattle();
  const { id } = await createBattle(guestId);
  for (const playerId of playerIds) {
    await reviewVenue({ db, playerId, ...clock }, { venueId: venue.id, verdict: 'NOT_EXIST' });
  }
  const { state, cancelReason, endedAt } = await readBattle(id);
  assert.deepEqual([state, cancelReason, endedAt], ['CANCELLED', 'VENUE_HIDDEN', clock.nowMs]);
  assert.equal((await readBattle()).state, 'STARTED');
  await assertRefusal(createBattle(guestId), Reason.VENUE_HIDDEN);
});

test('a venue lists its unexpired open battles, soonest first', async () => {
  const { call, createBattle, clock, venue, hostId } = await createBattleFixture();
  await createBattle(hostId);
  clock.nowMs += HOUR_MS;
  const later = await createBattle(hostId, { type: 'SCHEDULED', startAt: clock.nowMs + HOUR_MS });
  const sooner = await createBattle(hostId);
  const { battles } = await call(hostId, 'listVenueBattles', { venueId: venue.id });
  assert.deepEqual(
    battles.map(({ id }) => id),
    [sooner.id, later.id],
  );
});

test('a rematch needs a participant and an ended battle', async () => {
  const { openBattle, createBattle, battleId, hostId, otherId } = await createBattleFixture();
  await openBattle();
  const input = { previousBattleId: battleId };
  await assertRefusal(createBattle(otherId, input), Reason.NOT_PARTICIPANT);
  await assertRefusal(createBattle(hostId, input), Reason.INVALID_INPUT);
});

test('a rematch is joined while it is open, also on a retry, and replaced once cancelled', async () => {
  const fixture = await createBattleFixture();
  const { call, battleId, hostId, guestId, readBattle } = fixture;
  const createRematch = (playerId) =>
    fixture.createBattle(playerId, { previousBattleId: battleId });
  await fixture.openBattle([guestId]);
  await call(hostId, 'cancelBattle');

  const rematch = await createRematch(guestId);
  const expectedRematch = { ...rematch, participantIds: [guestId, hostId] };
  assert.deepEqual(await createRematch(hostId), expectedRematch);
  assert.deepEqual(await createRematch(hostId), expectedRematch);

  await call(guestId, 'cancelBattle', { battleId: rematch.id });
  const replacement = await createRematch(hostId);
  assert.notEqual(replacement.id, rematch.id);
  assert.equal((await readBattle()).rematchBattleId, replacement.id);
});
