import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS, getSubmitChanges } from '../../functions/domain/index.js';
import { BATCH_SIZE } from '../../functions/lib/processInBatches.js';
import { SCHEDULED_JOBS } from '../../functions/scheduledJobs.js';
import { writeDocuments } from '../support/db.js';
import { createBattleFixture } from '../support/testBattles.js';
import { buildBattle } from '../support/testData.js';

const { autoConfirmResults, expireBattles } = SCHEDULED_JOBS;

async function countBattles(db, state) {
  return (await db.collection('battles').where('state', '==', state).get()).size;
}

test('expireBattles expires a backlog of more than one batch and nothing else', async () => {
  const {
    db,
    venue,
    clock: { nowMs },
    readBattle,
  } = await createBattleFixture(0);
  const started = buildBattle(venue, { state: 'STARTED', deadlineAt: nowMs - 1 });
  await writeDocuments(db, 'battles', [
    started,
    ...Array.from({ length: BATCH_SIZE }, () => buildBattle(venue, { deadlineAt: nowMs })),
    buildBattle(venue, { deadlineAt: nowMs + 1 }),
    buildBattle(venue, { state: 'AWAITING_CONFIRM', deadlineAt: nowMs }),
  ]);
  await expireBattles.run({ db, nowMs });
  await expireBattles.run({ db, nowMs });

  assert.deepEqual(
    await Promise.all(
      ['EXPIRED', 'OPEN', 'AWAITING_CONFIRM'].map((state) => countBattles(db, state)),
    ),
    [BATCH_SIZE + 1, 1, 1],
  );
  const { endedAt, deadlineAt } = await readBattle(started.id);
  assert.deepEqual([endedAt, deadlineAt], [started.deadlineAt, null]);
});

test('autoConfirmResults confirms the pending matches after 24 hours, once', async () => {
  const fixture = await createBattleFixture();
  const { db, clock, readBattle, hostId, guestId, otherId } = fixture;
  await fixture.playBattle([
    [hostId, guestId],
    [hostId, otherId],
  ]);
  await fixture.call(guestId, 'confirmMatchResult', { matchResultId: '0' });
  const nowMs = clock.nowMs + DAY_MS;

  await autoConfirmResults.run({ db, nowMs: nowMs - 1 });
  assert.equal((await readBattle()).state, 'AWAITING_CONFIRM');
  await Promise.all([1, 2].map(() => autoConfirmResults.run({ db, nowMs })));

  const { state, matchResults } = await readBattle();
  assert.equal(state, 'COMPLETED');
  assert.deepEqual(
    matchResults.map((match) => [match.state, match.confirmedBy]),
    [
      ['CONFIRMED', guestId],
      ['CONFIRMED', null],
    ],
  );
  assert.equal((await fixture.readStats(hostId)).wins, 2);
});

test("autoConfirmResults completes deleted players' backlog and recreates nothing", async () => {
  const { db, venue, clock } = await createBattleFixture(0);
  const submission = getSubmitChanges([{ winnerId: 'host', loserId: 'guest' }], clock.nowMs);
  await writeDocuments(
    db,
    'battles',
    Array.from({ length: BATCH_SIZE + 1 }, () => buildBattle(venue, submission)),
  );
  await autoConfirmResults.run({ db, nowMs: submission.deadlineAt });

  assert.equal(await countBattles(db, 'COMPLETED'), BATCH_SIZE + 1);
  assert.deepEqual((await db.listCollections()).map(({ id }) => id).sort(), ['battles', 'venues']);
});
