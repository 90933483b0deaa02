import assert from 'node:assert/strict';
import { test } from 'node:test';
import { applyMatchResult, calculateWinPoints, INITIAL_STATS } from './scoring.js';

const applyResults = (results) =>
  [...results].reduce((stats, result) => applyMatchResult(stats, result === 'W'), INITIAL_STATS);

test('a win gives 20 points and 5 per streak step beyond the first, up to 40', () => {
  const streaks = [0, 1, 2, 3, 4, 5, 6, 100];
  assert.deepEqual(streaks.map(calculateWinPoints), [20, 20, 25, 30, 35, 40, 40, 40]);
});

test('a loss costs 10 points, with a floor of 0', () => {
  assert.deepEqual(
    applyResults('WWWLLLLLLLL').pointsTrend.slice(3),
    [65, 55, 45, 35, 25, 15, 5, 0, 0],
  );
});

test('a loss resets the streak and keeps the best streak', () => {
  const { streak, bestStreak, points } = applyResults('WWWLW');
  assert.deepEqual({ streak, bestStreak, points }, { streak: 1, bestStreak: 3, points: 75 });
});

test('the win rate is not rounded', () => {
  assert.equal(applyResults('WLL').winRate, 1 / 3);
});

test('recentResults keeps the last 10, oldest first', () => {
  assert.deepEqual(applyResults('WWLWWWWWWWWW').recentResults, [false, ...Array(9).fill(true)]);
});

test('pointsTrend keeps the last 30 matches and the value before them', () => {
  const { pointsTrend, points } = applyResults('W'.repeat(33));
  assert.deepEqual([pointsTrend.length, pointsTrend[0], pointsTrend.at(-1)], [31, 65, points]);
});
