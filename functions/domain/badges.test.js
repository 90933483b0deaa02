import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getBadgeProgress, getEarnedBadgeCodes } from './badges.js';

const buildStatsList = (length, stats) => Array(length).fill({ wins: 0, bestStreak: 0, ...stats });

// Columns: code, activity just below the target, activity at the target.
const THRESHOLD_ROWS = [
  ['FIRST_BATTLE', { statsList: [] }, { statsList: buildStatsList(1) }],
  [
    'TEN_WINS',
    { statsList: buildStatsList(3, { wins: 3 }) },
    { statsList: buildStatsList(2, { wins: 5 }) },
  ],
  [
    'FIVE_WIN_STREAK',
    { statsList: buildStatsList(2, { bestStreak: 4 }) },
    { statsList: buildStatsList(1, { bestStreak: 5 }) },
  ],
  ['ALL_GENERATIONS', { statsList: buildStatsList(4) }, { statsList: buildStatsList(5) }],
  [
    'FIVE_VENUES_REVIEWED',
    { statsList: [], reviewedVenueCount: 4 },
    { statsList: [], reviewedVenueCount: 5 },
  ],
];

for (const [code, belowTarget, atTarget] of THRESHOLD_ROWS) {
  test(`${code} is earned at its target and not before`, () => {
    assert.ok(!getEarnedBadgeCodes(belowTarget).includes(code));
    assert.ok(getEarnedBadgeCodes(atTarget).includes(code));
  });
}

test('progress stops at the target', () => {
  const statsList = buildStatsList(2, { wins: 8, bestStreak: 3 });
  assert.deepEqual(getBadgeProgress({ statsList, reviewedVenueCount: 1 }), {
    FIRST_BATTLE: { current: 1, target: 1 },
    TEN_WINS: { current: 10, target: 10 },
    FIVE_WIN_STREAK: { current: 3, target: 5 },
    ALL_GENERATIONS: { current: 2, target: 5 },
    FIVE_VENUES_REVIEWED: { current: 1, target: 5 },
  });
});
