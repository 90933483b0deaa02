import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { DAY_MS, Reason } from '../../functions/domain/index.js';
import { SCHEDULED_JOBS } from '../../functions/scheduledJobs.js';
import { reviewVenue } from '../../functions/venues/index.js';
import { createBattleFixture, getCallResults } from '../support/testBattles.js';

const FIRST_MATCH = { matchResultId: '0' };

describe('concurrent battle actions', { concurrency: true }, () => {
  test('eight joins for two slots admit exactly two', async () => {
    const { openBattle, call, readBattle, playerIds } = await createBattleFixture(9);
    await openBattle([], { maxPlayers: 3 });
    const guestIds = playerIds.slice(1);
    const results = await getCallResults(guestIds.map((id) => call(id, 'joinBattle')));
    assert.deepEqual(results.toSorted(), [
      ...Array(6).fill(Reason.BATTLE_FULL),
      'SUCCEEDED',
      'SUCCEEDED',
    ]);
    assert.deepEqual(
      (await readBattle()).participantIds.slice(1).sort(),
      guestIds.filter((_id, index) => results[index] === 'SUCCEEDED').sort(),
    );
  });

  test('join against start: the player either joins or is refused', async () => {
    const { openBattle, call, readBattle, hostId, guestId, otherId } = await createBattleFixture();
    await openBattle([guestId]);
    const results = await getCallResults([
      call(otherId, 'joinBattle'),
      call(hostId, 'startBattle'),
    ]);
    const { state, participantIds } = await readBattle();
    const expectedJoinResult = participantIds.includes(otherId)
      ? 'SUCCEEDED'
      : Reason.BATTLE_NOT_OPEN;
    assert.deepEqual([state, ...results], ['STARTED', expectedJoinResult, 'SUCCEEDED']);
  });

  test('confirm against dispute: one succeeds, and the stats follow it', async () => {
    const { playBattle, call, readBattle, readStats, hostId, guestId } =
      await createBattleFixture();
    await playBattle();
    const results = await getCallResults([
      call(guestId, 'confirmMatchResult', FIRST_MATCH),
      call(guestId, 'disputeMatchResult', FIRST_MATCH),
    ]);
    const expectedByState = {
      COMPLETED: ['SUCCEEDED', Reason.RESULT_ALREADY_SETTLED, 20],
      DISPUTED: [Reason.RESULT_ALREADY_SETTLED, 'SUCCEEDED', undefined],
    };
    assert.deepEqual(
      [...results, (await readStats(hostId))?.points],
      expectedByState[(await readBattle()).state],
    );
  });

  test('confirm against auto-confirm scores once', async () => {
    const fixture = await createBattleFixture();
    const { db, clock, hostId, guestId } = fixture;
    await fixture.playBattle();
    await Promise.all([
      SCHEDULED_JOBS.autoConfirmResults.run({ db, nowMs: clock.nowMs + DAY_MS }),
      fixture.call(guestId, 'confirmMatchResult', FIRST_MATCH),
    ]);
    assert.equal((await fixture.readStats(hostId)).points, 20);
    assert.equal((await fixture.readBattle()).outcomes[hostId].pointsAfter, 20);
  });

  test("two players' last confirmations complete the battle once", async () => {
    const { playBattle, call, readStats, hostId, guestId, otherId } = await createBattleFixture();
    await playBattle([
      [hostId, guestId],
      [hostId, otherId],
    ]);
    await Promise.all([
      call(guestId, 'confirmMatchResult', FIRST_MATCH),
      call(otherId, 'confirmMatchResult', { matchResultId: '1' }),
    ]);
    assert.equal((await readStats(hostId)).wins, 2);
  });

  test('start against expiry: the state agrees with the response', async () => {
    const { db, openBattle, call, readBattle, hostId, guestId } = await createBattleFixture();
    const { deadlineAt } = await openBattle([guestId]);
    const results = await getCallResults([
      SCHEDULED_JOBS.expireBattles.run({ db, nowMs: deadlineAt }),
      call(hostId, 'startBattle'),
    ]);
    const expectedByState = { STARTED: 'SUCCEEDED', EXPIRED: Reason.BATTLE_EXPIRED };
    assert.deepEqual(results, ['SUCCEEDED', expectedByState[(await readBattle()).state]]);
  });

  test('three creates for the last of 5 open battles admit exactly one', async () => {
    const { createBattle, hostId } = await createBattleFixture();
    for (let index = 0; index < 4; index += 1) await createBattle(hostId);
    const results = await getCallResults([1, 2, 3].map(() => createBattle(hostId)));
    assert.deepEqual(results.sort(), [
      ...Array(2).fill(Reason.OPEN_BATTLE_LIMIT_REACHED),
      'SUCCEEDED',
    ]);
  });

  test('create against hiding leaves no open battle', async () => {
    const { db, clock, venue, openBattle, readBattle, guestId } = await createBattleFixture();
    await db.doc(`venues/${venue.id}`).update({ 'reviewCounts.NOT_EXIST': 2 });
    const results = await getCallResults([
      reviewVenue({ db, playerId: guestId, ...clock }, { venueId: venue.id, verdict: 'NOT_EXIST' }),
      openBattle(),
    ]);
    assert.deepEqual(
      [...results, (await readBattle())?.state],
      results[1] === 'SUCCEEDED'
        ? ['SUCCEEDED', 'SUCCEEDED', 'CANCELLED']
        : ['SUCCEEDED', Reason.VENUE_HIDDEN, undefined],
    );
  });

  test('two players who both ask for a rematch meet in one room', async () => {
    const fixture = await createBattleFixture(2);
    const { call, createBattle, readBattle, battleId, playerIds, guestId } = fixture;
    await fixture.playBattle();
    await call(guestId, 'confirmMatchResult', FIRST_MATCH);
    const rematches = await Promise.all(
      playerIds.map((id) => createBattle(id, { previousBattleId: battleId })),
    );
    const { rematchBattleId } = await readBattle();
    assert.deepEqual(
      rematches.map(({ id }) => id),
      [rematchBattleId, rematchBattleId],
    );
    assert.deepEqual(
      (await readBattle(rematchBattleId)).participantIds.sort(),
      playerIds.toSorted(),
    );
  });
});
