import assert from 'node:assert/strict';
import { test } from 'node:test';
import { refreshPlayerSummary } from '../../functions/players/refreshPlayerSummary.js';
import { getMatchRecordRef } from '../../functions/stats/statsDocuments.js';
import { createIsolatedDb, readDocument, writeDocuments } from '../support/db.js';
import {
  buildPlayerLocation,
  buildTop,
  createRandomPosition,
  createUniqueId,
} from '../support/testData.js';
import { createTestProfiles, scoreTestBattle } from '../support/testStats.js';

const TAIWAN_MIDNIGHT_MS = Date.parse('2026-03-02T00:00:00+08:00');

const db = createIsolatedDb();
const score = (matches, options) => scoreTestBattle(db, { generation: 'X', matches, ...options });
const readStats = (playerId, generation = 'X') =>
  readDocument(db, `genStats/${playerId}_${generation}`);

test('a match writes its record and the stats that a leaderboard row needs', async () => {
  const [winnerId, loserId] = await createTestProfiles(db, 2);
  const id = createUniqueId();
  await score([[winnerId, loserId]], { id, submittedAt: TAIWAN_MIDNIGHT_MS });

  assert.deepEqual(await readDocument(db, getMatchRecordRef(db, id, 0).path), {
    matchIndex: 0,
    generation: 'X',
    playerIds: [winnerId, loserId],
    winnerId,
    loserId,
    winnerPointChange: 20,
    loserPointChange: 0,
    isScored: true,
    playedAt: TAIWAN_MIDNIGHT_MS,
  });
  const { createdAt } = await readDocument(db, `players/${winnerId}`);
  assert.deepEqual(await readStats(winnerId), {
    playerId: winnerId,
    generation: 'X',
    points: 20,
    wins: 1,
    losses: 0,
    streak: 1,
    bestStreak: 1,
    winRate: 1,
    recentResults: [true],
    pointsTrend: [0, 20],
    nickname: winnerId,
    avatarKey: null,
    county: 'LIE',
    playerCreatedAt: createdAt,
  });
});

test('an outcome splits the change into base, bonus and loss points', async () => {
  const [playerId, firstId, secondId] = await createTestProfiles(db, 3);
  const outcomes = await score([...Array(4).fill([playerId, firstId]), [secondId, playerId]]);
  assert.deepEqual(outcomes[playerId], {
    pointsBefore: 0,
    pointsAfter: 55,
    wins: 3,
    losses: 1,
    unscoredCount: 1,
    winPoints: 60,
    streakBonusPoints: 5,
    lossPoints: -10,
    streak: 0,
    newBadgeCodes: ['FIRST_BATTLE'],
  });
});

async function scoreFourthMatch(submittedAt) {
  const [playerId, opponentId] = await createTestProfiles(db, 2);
  const matches = [
    [playerId, opponentId],
    [opponentId, playerId],
    [playerId, opponentId],
  ];
  await score(matches, { submittedAt: Date.parse('2026-03-01T00:00:00+08:00') });
  const id = createUniqueId();
  await score([[opponentId, playerId]], { id, generation: 'BURST', submittedAt });
  const { isScored, winnerPointChange } = await readDocument(db, getMatchRecordRef(db, id, 0).path);
  return { isScored, winnerPointChange, wins: (await readStats(opponentId, 'BURST'))?.wins };
}

test("a pair's fourth match before Taiwan midnight is recorded unscored, in any generation", async () => {
  assert.deepEqual(await scoreFourthMatch(TAIWAN_MIDNIGHT_MS - 1), {
    isScored: false,
    winnerPointChange: 0,
    wins: undefined,
  });
});

test("a pair's fourth match after Taiwan midnight is scored", async () => {
  assert.deepEqual(await scoreFourthMatch(TAIWAN_MIDNIGHT_MS), {
    isScored: true,
    winnerPointChange: 20,
    wins: 1,
  });
});

test('a battle scored twice counts once', async () => {
  const pair = await createTestProfiles(db, 2);
  const id = createUniqueId();
  await score([pair], { id });
  assert.equal(await score([pair], { id }), null);
  assert.equal((await readStats(pair[0])).wins, 1);
});

test('a battle scored twice concurrently counts once', async () => {
  const pair = await createTestProfiles(db, 2);
  const id = createUniqueId();
  const results = await Promise.all([score([pair], { id }), score([pair], { id })]);
  assert.equal(results.filter(Boolean).length, 1);
  assert.equal((await readStats(pair[0])).wins, 1);
});

test('two battles of one player that complete together both count', async () => {
  const [playerId, ...opponentIds] = await createTestProfiles(db, 3);
  await Promise.all(opponentIds.map((opponentId) => score(Array(2).fill([playerId, opponentId]))));
  assert.deepEqual((await readStats(playerId)).pointsTrend, [0, 20, 40, 65, 95]);
});

test('two battles of one pair that complete together share the pair cap', async () => {
  const pair = await createTestProfiles(db, 2);
  const options = { submittedAt: TAIWAN_MIDNIGHT_MS };
  await Promise.all([score([pair, pair], options), score([pair, pair], options)]);
  assert.equal((await readStats(pair[0])).wins, 3);
});

test('a badge is awarded once, by the battle that earns it', async () => {
  const [playerId, firstId, secondId] = await createTestProfiles(db, 3);
  await score(Array(3).fill([playerId, firstId]), { submittedAt: 1000 });
  const outcomes = await score(Array(2).fill([playerId, secondId]), { submittedAt: 2000 });
  assert.deepEqual(outcomes[playerId].newBadgeCodes, ['FIVE_WIN_STREAK']);
  assert.deepEqual(await readDocument(db, `badges/${playerId}_FIRST_BATTLE`), {
    playerId,
    code: 'FIRST_BATTLE',
    earnedAt: 1000,
    celebratedAt: null,
  });
});

test('a deleted player gets no document, and the opponent is still scored', async () => {
  const [playerId] = await createTestProfiles(db, 1);
  const deletedId = createUniqueId();
  const outcomes = await score([
    [playerId, deletedId],
    [deletedId, playerId],
  ]);
  assert.deepEqual(Object.keys(outcomes), [playerId]);
  assert.equal((await readStats(playerId)).points, 10);
  for (const path of [
    `players/${deletedId}`,
    `genStats/${deletedId}_X`,
    `badges/${deletedId}_FIRST_BATTLE`,
  ]) {
    assert.equal(await readDocument(db, path), undefined, path);
  }
});

test('a played generation precedes a collected one, on the profile and the radar', async () => {
  const pair = await createTestProfiles(db, 2);
  const [id] = pair;
  await writeDocuments(db, 'playerLocations', [
    buildPlayerLocation(createRandomPosition(), { id }),
  ]);
  await writeDocuments(db, 'tops', [buildTop(id, { generation: 'X' })]);
  await refreshPlayerSummary({ db }, id);
  await score([pair], { generation: 'WOOD' });
  for (const path of [`players/${id}`, `playerLocations/${id}`]) {
    assert.deepEqual((await readDocument(db, path)).generations, ['WOOD', 'X'], path);
  }
});

test('recounting the tops keeps a played generation', async () => {
  const pair = await createTestProfiles(db, 2);
  await score([pair], { generation: 'WOOD' });
  await refreshPlayerSummary({ db }, pair[0]);
  assert.deepEqual((await readDocument(db, `players/${pair[0]}`)).generations, ['WOOD']);
});
