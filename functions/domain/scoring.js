import { toTaiwanTime } from './time.js';

export const BASE_WIN_POINTS = 20;
export const STREAK_BONUS_POINTS = 5;
export const MAX_WIN_POINTS = 40;
export const LOSS_POINTS = 10;
export const MAX_PAIR_MATCHES_PER_DAY = 3;
export const RECENT_RESULT_COUNT = 10;
export const TREND_MATCH_COUNT = 30;

/** A player's stats in a generation before the first scored match. */
export const INITIAL_STATS = Object.freeze({
  points: 0,
  wins: 0,
  losses: 0,
  streak: 0,
  bestStreak: 0,
  winRate: 0,
  recentResults: [],
  pointsTrend: [0],
});

/** The id of a `genStats` document. */
export function getStatsId(playerId, generation) {
  return `${playerId}_${generation}`;
}

export function calculateWinPoints(streakBeforeWin) {
  const bonusPoints = STREAK_BONUS_POINTS * Math.max(0, streakBeforeWin - 1);
  return Math.min(MAX_WIN_POINTS, BASE_WIN_POINTS + bonusPoints);
}

/** Returns `stats` after one scored match. */
export function applyMatchResult(stats, isWin) {
  const points = isWin
    ? stats.points + calculateWinPoints(stats.streak)
    : Math.max(0, stats.points - LOSS_POINTS);
  const wins = stats.wins + (isWin ? 1 : 0);
  const losses = stats.losses + (isWin ? 0 : 1);
  const streak = isWin ? stats.streak + 1 : 0;
  return {
    ...stats,
    points,
    wins,
    losses,
    streak,
    bestStreak: Math.max(stats.bestStreak, streak),
    winRate: wins / (wins + losses),
    recentResults: [...stats.recentResults, isWin].slice(-RECENT_RESULT_COUNT),
    pointsTrend: [...stats.pointsTrend, points].slice(-(TREND_MATCH_COUNT + 1)),
  };
}

/** Matches with the same key share one pair cap: the unordered pair and the Taiwan day. */
export function getPairDayKey({ winnerId, loserId }, playedAt) {
  return [toTaiwanTime(playedAt).format('YYYY-MM-DD'), ...[winnerId, loserId].sort()].join('/');
}

/** Maps each generation in a player's `statsList` to its number of scored matches. */
export function getMatchCounts(statsList) {
  return Object.fromEntries(
    statsList.map(({ generation, wins, losses }) => [generation, wins + losses]),
  );
}
