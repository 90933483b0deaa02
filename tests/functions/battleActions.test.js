import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS, HOUR_MS, Reason } from '../../functions/domain/index.js';
import { assertRefusal } from '../support/assertRefusal.js';
import { createBattleFixture } from '../support/testBattles.js';

async function assertRetryChangesNothing({ call, clock, readBattle }, ...callArguments) {
  await call(...callArguments);
  const expectedBattle = await readBattle();
  clock.nowMs += 1;
  await call(...callArguments);
  assert.deepEqual(await readBattle(), expectedBattle, callArguments[1]);
}

for (const [name, expectedState, expectedWins] of [
  ['confirmMatchResult', 'COMPLETED', 1],
  ['disputeMatchResult', 'DISPUTED', undefined],
]) {
  test(`a retry of each action up to ${name} succeeds and changes nothing`, async () => {
    const fixture = await createBattleFixture();
    const { hostId, guestId, otherId } = fixture;
    await fixture.openBattle([otherId]);
    for (const step of [
      [guestId, 'joinBattle'],
      [otherId, 'leaveBattle'],
      [hostId, 'startBattle'],
      [hostId, 'submitMatchResults', { matchResults: [{ winnerId: hostId, loserId: guestId }] }],
      [guestId, name, { matchResultId: '0' }],
    ]) {
      await assertRetryChangesNothing(fixture, ...step);
    }
    const { state, participantIds } = await fixture.readBattle();
    assert.deepEqual([state, participantIds], [expectedState, [hostId, guestId]]);
    assert.equal((await fixture.readStats(hostId))?.wins, expectedWins);
  });
}

test('a retry of cancelBattle succeeds and changes nothing', async () => {
  const fixture = await createBattleFixture();
  await fixture.openBattle();
  await assertRetryChangesNothing(fixture, fixture.hostId, 'cancelBattle');
  const { state, cancelReason } = await fixture.readBattle();
  assert.deepEqual([state, cancelReason], ['CANCELLED', 'HOST']);
});

test("room actions apply the state machine's refusals", async () => {
  const { openBattle, call, clock, hostId, guestId } = await createBattleFixture();
  await openBattle();
  await assertRefusal(call(hostId, 'startBattle'), Reason.NOT_ENOUGH_PLAYERS);
  await assertRefusal(call(hostId, 'leaveBattle'), Reason.HOST_CANNOT_LEAVE);
  await assertRefusal(call(guestId, 'cancelBattle'), Reason.NOT_HOST);
  await assertRefusal(
    call(hostId, 'submitMatchResults', { matchResults: [] }),
    Reason.BATTLE_NOT_STARTED,
  );
  clock.nowMs += HOUR_MS;
  await assertRefusal(call(guestId, 'joinBattle'), Reason.BATTLE_EXPIRED);
});

test('refuses no match, 29 matches, a non-participant and a winner equal to the loser', async () => {
  const { startBattle, call, hostId, guestId, otherId } = await createBattleFixture();
  await startBattle();
  for (const matchResults of [
    [],
    Array(29).fill({ winnerId: hostId, loserId: guestId }),
    [{ winnerId: hostId, loserId: otherId }],
    [{ winnerId: otherId, loserId: hostId }],
    [{ winnerId: hostId, loserId: hostId }],
  ]) {
    await assertRefusal(
      call(hostId, 'submitMatchResults', { matchResults }),
      Reason.INVALID_MATCH_RESULTS,
    );
  }
});

test('submitted results cannot be replaced', async () => {
  const { playBattle, call, hostId, guestId } = await createBattleFixture();
  await playBattle();
  const matchResults = [{ winnerId: guestId, loserId: hostId }];
  await assertRefusal(
    call(hostId, 'submitMatchResults', { matchResults }),
    Reason.RESULT_ALREADY_SETTLED,
  );
});

for (const name of ['confirmMatchResult', 'disputeMatchResult']) {
  test(`${name} refuses the host, a third player and an unknown match`, async () => {
    const { playBattle, call, hostId, guestId, otherId } = await createBattleFixture();
    await playBattle();
    await assertRefusal(call(hostId, name, { matchResultId: '0' }), Reason.NOT_CONFIRMER);
    await assertRefusal(call(otherId, name, { matchResultId: '0' }), Reason.NOT_CONFIRMER);
    await assertRefusal(call(guestId, name, { matchResultId: '1' }), Reason.INVALID_INPUT);
  });
}

test('one dispute leaves the confirmed matches unscored and ends confirmation', async () => {
  const { playBattle, call, readStats, hostId, guestId } = await createBattleFixture();
  await playBattle(Array(3).fill([hostId, guestId]));
  const settleMatch = (name, matchResultId) => call(guestId, name, { matchResultId });
  await settleMatch('confirmMatchResult', '0');
  await assertRefusal(settleMatch('disputeMatchResult', '0'), Reason.RESULT_ALREADY_SETTLED);
  await settleMatch('disputeMatchResult', '1');
  await assertRefusal(settleMatch('confirmMatchResult', '2'), Reason.RESULT_ALREADY_SETTLED);
  assert.equal(await readStats(hostId), undefined);
});

test('after 24 hours a dispute is refused and a confirmation completes every match', async () => {
  const { playBattle, call, clock, readStats, hostId, guestId, otherId } =
    await createBattleFixture();
  await playBattle([
    [hostId, guestId],
    [hostId, otherId],
  ]);
  clock.nowMs += DAY_MS;
  const input = { matchResultId: '0' };
  await assertRefusal(call(guestId, 'disputeMatchResult', input), Reason.RESULT_ALREADY_SETTLED);
  await call(guestId, 'confirmMatchResult', input);
  assert.equal((await readStats(hostId)).wins, 2);
});

test("a deleted host's result can be confirmed and recreates nothing of the host", async () => {
  const { db, playBattle, call, readStats, hostId, guestId } = await createBattleFixture();
  await playBattle([[guestId, hostId]]);
  await db.doc(`players/${hostId}`).delete();
  await call(guestId, 'confirmMatchResult', { matchResultId: '0' });
  assert.equal((await readStats(guestId)).points, 20);
  assert.equal(await readStats(hostId), undefined);
});
