import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { DAY_MS, HOUR_MS } from '../../functions/domain/index.js';
import { createIsolatedDb, readDocument } from '../support/db.js';
import { createTestProfiles, scoreTestBattle } from '../support/testStats.js';

const PLAYER_INDEXES = [0, 1, 2];
const TESTED_GENERATIONS = ['BURST', 'X'];
const START_MS = Date.parse('2026-03-01T00:00:00+08:00');

const db = createIsolatedDb();
const historyArbitrary = fc.array(
  fc.record({
    generation: fc.constantFrom(...TESTED_GENERATIONS),
    elapsedHours: fc.integer({ min: 1, max: 20 }),
    pairs: fc.array(fc.shuffledSubarray(PLAYER_INDEXES, { minLength: 2, maxLength: 2 }), {
      minLength: 1,
      maxLength: 8,
    }),
  }),
  { minLength: 1, maxLength: 10 },
);

/** Scores `history` for new players and returns their ids and the records in order. */
async function replayHistory(history) {
  const playerIds = await createTestProfiles(db, PLAYER_INDEXES.length);
  let submittedAt = START_MS;
  for (const { generation, elapsedHours, pairs } of history) {
    submittedAt += elapsedHours * HOUR_MS;
    const matches = pairs.map((pair) => pair.map((index) => playerIds[index]));
    await scoreTestBattle(db, { generation, matches, submittedAt });
  }
  const { docs } = await db.collection('matchRecords').where('winnerId', 'in', playerIds).get();
  const records = docs
    .map((record) => record.data())
    .sort(
      (first, second) => first.playedAt - second.playedAt || first.matchIndex - second.matchIndex,
    );
  return { playerIds, records };
}

function sumRecords(playerId, records) {
  const results = records.map(({ winnerId }) => (winnerId === playerId ? 'W' : 'L')).join('');
  const streaks = results.split('L').map(({ length }) => length);
  return {
    points: records.reduce(
      (total, record) =>
        total + (record.winnerId === playerId ? record.winnerPointChange : record.loserPointChange),
      0,
    ),
    wins: results.replaceAll('L', '').length,
    losses: results.replaceAll('W', '').length,
    streak: streaks.at(-1),
    bestStreak: Math.max(...streaks),
  };
}

async function assertStatsEqualRecords(playerId, generation, allRecords) {
  const records = allRecords.filter(
    (record) =>
      record.isScored && record.generation === generation && record.playerIds.includes(playerId),
  );
  const stats = await readDocument(db, `genStats/${playerId}_${generation}`);
  assert.equal(stats !== undefined, records.length > 0);
  if (!stats) return;
  const { points, wins, losses, streak, bestStreak } = stats;
  assert.deepEqual({ points, wins, losses, streak, bestStreak }, sumRecords(playerId, records));
  assert.ok(points >= 0);
}

function assertPairCap(records) {
  const matchCounts = {};
  for (const { playerIds, playedAt, isScored } of records) {
    const key = [Math.floor((playedAt - START_MS) / DAY_MS), ...[...playerIds].sort()].join();
    matchCounts[key] = (matchCounts[key] ?? 0) + 1;
    assert.equal(isScored, matchCounts[key] <= 3);
  }
}

test('after any history, the stats equal what the records add up to', () =>
  fc.assert(
    fc.asyncProperty(historyArbitrary, async (history) => {
      const { playerIds, records } = await replayHistory(history);
      assert.equal(records.length, history.flatMap(({ pairs }) => pairs).length);
      assertPairCap(records);
      for (const playerId of playerIds) {
        for (const generation of TESTED_GENERATIONS) {
          await assertStatsEqualRecords(playerId, generation, records);
        }
      }
    }),
    { seed: 20260301, numRuns: 25 },
  ));
