import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getPairDayKey, VERDICTS } from '../../../functions/domain/index.js';
import { getMatchRecordRef } from '../../../functions/stats/statsDocuments.js';
import { createIsolatedDb } from '../../support/db.js';
import { ACTION_NAMES } from './planAction.js';
import { runSimulation } from './runSimulation.js';

const OPTIONS = { seed: 20260301, playerCount: 50, actionCount: 400, concurrency: 4 };
const MIN_SUCCESS_COUNT = 3;

const db = createIsolatedDb();
const actions = await runSimulation(db, OPTIONS);

async function readCollection(collectionName) {
  const { docs } = await db.collection(collectionName).get();
  return docs.map((snapshot) => ({ ...snapshot.data(), id: snapshot.id }));
}

const [players, battles, matchRecords, statsList, tops, venues, reviews] = await Promise.all(
  ['players', 'battles', 'matchRecords', 'genStats', 'tops', 'venues', 'venueReviews'].map(
    readCollection,
  ),
);
const scoredRecords = matchRecords.filter(({ isScored }) => isScored);
const countMatching = (items, isMatching) => items.filter(isMatching).length;

test('each action succeeded repeatedly', (context) => {
  for (const name of ACTION_NAMES) {
    const successCount = countMatching(
      actions,
      (action) => action.name === name && action.result === 'SUCCEEDED',
    );
    context.diagnostic(`${name}: successCount=${successCount}`);
    assert.ok(successCount >= MIN_SUCCESS_COUNT, `${name} has successCount=${successCount}.`);
  }
});

test('battles were completed and disputed, and the limits were reached', () => {
  for (const state of ['COMPLETED', 'DISPUTED']) {
    const battleCount = countMatching(battles, (battle) => battle.state === state);
    assert.ok(battleCount >= MIN_SUCCESS_COUNT, `state=${state} has battleCount=${battleCount}.`);
  }
  for (const reason of ['BATTLE_FULL', 'PIN_LIMIT_REACHED', 'VENUE_HIDDEN']) {
    assert.ok(
      actions.some(({ result }) => result === reason),
      `No action has result=${reason}.`,
    );
  }
});

test('the retry of a successful action succeeds', () => {
  // Another action can undo a join, a leave or a review before its retry.
  const reversibleNames = ['joinBattle', 'leaveBattle', 'reviewVenue'];
  const retryResults = actions
    .filter(({ name, result }) => result === 'SUCCEEDED' && !reversibleNames.includes(name))
    .map(({ retryResult }) => retryResult)
    .filter(Boolean);
  assert.deepEqual([...new Set(retryResults)], ['SUCCEEDED']);
});

test('the stats equal the match records', () => {
  const expectedStatsById = {};
  function addResult(id, resultField, pointChange) {
    const stats = (expectedStatsById[id] ??= { points: 0, wins: 0, losses: 0 });
    stats[resultField] += 1;
    stats.points += pointChange;
  }
  for (const record of scoredRecords) {
    addResult(`${record.winnerId}_${record.generation}`, 'wins', record.winnerPointChange);
    addResult(`${record.loserId}_${record.generation}`, 'losses', record.loserPointChange);
  }
  assert.deepEqual(
    Object.fromEntries(
      statsList.map(({ id, points, wins, losses }) => [id, { points, wins, losses }]),
    ),
    expectedStatsById,
  );
});

test('each match of a completed battle has one record, and no other match has any', () => {
  const expectedRecords = battles
    .filter(({ state }) => state === 'COMPLETED')
    .flatMap(({ id, matchResults }) =>
      matchResults.map(({ winnerId, loserId }, matchIndex) =>
        [getMatchRecordRef(db, id, matchIndex).id, winnerId, loserId].join(),
      ),
    );
  assert.deepEqual(
    matchRecords.map(({ id, winnerId, loserId }) => [id, winnerId, loserId].join()).sort(),
    expectedRecords.sort(),
  );
});

test('a match record does not reveal the id of its battle', () => {
  const serializedRecords = JSON.stringify(matchRecords);
  assert.deepEqual(
    battles.filter(({ id }) => serializedRecords.includes(id)),
    [],
  );
});

test('no pair has more than three scored matches in the day', () => {
  const pairDayKeys = scoredRecords.map((record) => getPairDayKey(record, record.playedAt));
  for (const pairDayKey of pairDayKeys) {
    const matchCount = countMatching(pairDayKeys, (key) => key === pairDayKey);
    assert.ok(matchCount <= 3, pairDayKey);
  }
});

test('no battle is over capacity, repeats a participant or lacks its host', () => {
  for (const { id, hostId, participantIds, maxPlayers } of battles) {
    assert.ok(participantIds.length <= maxPlayers, id);
    assert.equal(new Set(participantIds).size, participantIds.length, id);
    assert.ok(participantIds.includes(hostId), id);
  }
});

test('every player has at most three pins, with consecutive indexes', () => {
  for (const { id } of players) {
    const pinIndexes = tops
      .filter(({ ownerId, pinned }) => ownerId === id && pinned)
      .map(({ pinIndex }) => pinIndex);
    assert.deepEqual(pinIndexes.sort(), [0, 1, 2].slice(0, pinIndexes.length), id);
  }
});

test("each venue's tallies equal its reviews", () => {
  for (const { id, reviewCounts } of venues) {
    const expectedCounts = VERDICTS.map((verdict) => [
      verdict,
      countMatching(reviews, (review) => review.venueId === id && review.verdict === verdict),
    ]);
    assert.deepEqual(reviewCounts, Object.fromEntries(expectedCounts), id);
  }
});

test('a player has the review badge exactly when they have reviewed five venues', async () => {
  const badgeIds = (await readCollection('badges')).map(({ id }) => id);
  for (const { id } of players) {
    const reviewCount = countMatching(reviews, ({ playerId }) => playerId === id);
    assert.equal(badgeIds.includes(`${id}_FIVE_VENUES_REVIEWED`), reviewCount >= 5, id);
  }
});

test('a hidden venue has no open battle', () => {
  const hiddenIds = venues.filter(({ status }) => status === 'HIDDEN').map(({ id }) => id);
  const openBattles = battles.filter(({ state }) => state === 'OPEN');
  assert.deepEqual(
    openBattles.filter(({ venueId }) => hiddenIds.includes(venueId)),
    [],
  );
});
