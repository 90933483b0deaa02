import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { getMatchRecordRef } from '../../functions/stats/statsDocuments.js';
import { fetchRank, watchLeaderboard } from '../../src/api/leaderboardApi.js';
import { fetchHeadToHead, fetchHistoryPage } from '../../src/api/statsApi.js';
import { createIsolatedDb, writeDocuments } from '../support/db.js';
import { waitForData } from '../support/listeners.js';
import { createIsolatedClient } from '../support/rulesEnvironment.js';
import { buildGenStats, createUniqueId } from '../support/testData.js';
import { createTestProfiles, scoreTestBattle } from '../support/testStats.js';

const db = createIsolatedDb();
const client = await createIsolatedClient(db);
after(client.cleanUp);

// In rank order. Each row follows the one above it because of a different sort field.
const RANKED_STATS = [
  { playerId: 'f', points: 200, wins: 1, losses: 9, playerCreatedAt: 9, county: 'KHH' },
  { playerId: 'e', points: 100, wins: 667, losses: 333, playerCreatedAt: 8, county: 'TXG' },
  { playerId: 'd', points: 100, wins: 2, losses: 1, playerCreatedAt: 1, county: 'KHH' },
  { playerId: 'a', points: 100, wins: 4, losses: 2, playerCreatedAt: 2, county: 'TXG' },
  { playerId: 'b', points: 100, wins: 4, losses: 2, playerCreatedAt: 2, county: 'KHH' },
].map((fields) => buildGenStats({ generation: 'OLD', ...fields }));
await writeDocuments(db, 'genStats', [
  ...RANKED_STATS,
  buildGenStats({ generation: 'WOOD', county: 'KHH' }),
]);

async function fetchRowIds(county, rowLimit = 30) {
  const scope = { generation: 'OLD', county };
  const rows = await waitForData((observer) =>
    watchLeaderboard(client, { scope, rowLimit }, observer),
  );
  return rows.map(({ playerId }) => playerId);
}

test('a leaderboard sorts by points, unrounded win rate, earlier account and id', async () => {
  assert.deepEqual(await fetchRowIds(null), ['f', 'e', 'd', 'a', 'b']);
});

test("a county's leaderboard has only its players, up to rowLimit", async () => {
  assert.deepEqual(await fetchRowIds('KHH', 2), ['f', 'd']);
});

test('fetchRank agrees with the order of the rows, also in a tie', async () => {
  const getRank = (county, stats) =>
    fetchRank(client, { scope: { generation: 'OLD', county }, stats });
  assert.deepEqual(
    await Promise.all(RANKED_STATS.map((stats) => getRank(null, stats))),
    [1, 2, 3, 4, 5],
  );
  assert.equal(await getRank('KHH', RANKED_STATS.at(-1)), 3);
});

test('history pages hold every match once, newest first, across a battle boundary', async () => {
  const [playerId, opponentId] = await createTestProfiles(db, 2);
  const expectedIds = [];
  for (const submittedAt of [1000, 2000]) {
    const id = createUniqueId();
    const matches = Array(12).fill([playerId, opponentId]);
    await scoreTestBattle(db, { id, generation: 'X', matches, submittedAt });
    expectedIds.unshift(
      ...matches.map((_match, index) => getMatchRecordRef(db, id, index).id).reverse(),
    );
  }
  const firstPage = await fetchHistoryPage(client, playerId, null);
  const lastPage = await fetchHistoryPage(client, playerId, firstPage.nextCursor);
  assert.deepEqual(
    [...firstPage.items, ...lastPage.items].map(({ id }) => id),
    expectedIds,
  );
  assert.equal(lastPage.nextCursor, null);
});

test("history shows the player's own point change, and null for a deleted opponent", async () => {
  const [playerId, opponentId] = await createTestProfiles(db, 2);
  await scoreTestBattle(db, {
    generation: 'X',
    matches: [
      [playerId, opponentId],
      [createUniqueId(), playerId],
    ],
  });
  const { items } = await fetchHistoryPage(client, playerId, null);
  assert.deepEqual(
    items.map(({ isWin, pointChange, opponent }) => [isWin, pointChange, opponent?.id ?? opponent]),
    [
      [false, -10, null],
      [true, 20, opponentId],
    ],
  );
});

test('head-to-head counts only the scored matches of the pair', async () => {
  const [playerId, opponentId, otherId] = await createTestProfiles(db, 3);
  const matches = [
    [opponentId, playerId],
    ...Array(3).fill([playerId, opponentId]),
    [playerId, otherId],
  ];
  await scoreTestBattle(db, { generation: 'X', matches });
  assert.deepEqual(await fetchHeadToHead(client, playerId, opponentId), { wins: 2, losses: 1 });
});

test('acceptance check 6: a win at streak 2 gives 25 points and updates an open leaderboard', async () => {
  const pair = await createTestProfiles(db, 2);
  const scope = { generation: 'BURST', county: null };
  await scoreTestBattle(db, { generation: 'BURST', matches: [pair, pair] });

  const leaders = [];
  let scoring;
  await waitForData(
    (observer) => watchLeaderboard(client, { scope, rowLimit: 30 }, observer),
    ([{ playerId, points, streak }]) => {
      leaders.push({ playerId, points, streak });
      scoring ??= scoreTestBattle(db, { generation: 'BURST', matches: [pair] });
      return points !== leaders[0].points;
    },
  );
  await scoring;
  assert.deepEqual(leaders[0], { playerId: pair[0], points: 40, streak: 2 });
  assert.deepEqual(leaders.at(-1), { playerId: pair[0], points: 65, streak: 3 });
});
