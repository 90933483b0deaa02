import {
  applyMatchResult,
  BASE_WIN_POINTS,
  getPairDayKey,
  MAX_PAIR_MATCHES_PER_DAY,
} from './scoring.js';

function summarizeOutcome(playerId, { statsBefore, statsAfter, matchRecords }) {
  const wins = statsAfter.wins - statsBefore.wins;
  const winPoints = wins * BASE_WIN_POINTS;
  const lossPoints = matchRecords
    .filter(({ loserId }) => loserId === playerId)
    .reduce((total, { loserPointChange }) => total + loserPointChange, 0);
  return {
    pointsBefore: statsBefore.points,
    pointsAfter: statsAfter.points,
    wins,
    losses: statsAfter.losses - statsBefore.losses,
    unscoredCount: matchRecords.filter(
      ({ playerIds, isScored }) => !isScored && playerIds.includes(playerId),
    ).length,
    winPoints,
    streakBonusPoints: statsAfter.points - statsBefore.points - winPoints - lossPoints,
    lossPoints,
    streak: statsAfter.streak,
  };
}

/**
 * Scores the matches of `battle` in order and returns `{ matchRecords, statsByPlayerId, outcomes }`.
 * `statsBeforeByPlayerId` omits deleted players, who get no stats and no outcome.
 * `pairDayCounts` maps each `getPairDayKey` to the matches that earlier battles scored.
 */
export function calculateBattleScore(battle, { statsBeforeByPlayerId, pairDayCounts }) {
  const statsByPlayerId = { ...statsBeforeByPlayerId };
  const matchCounts = { ...pairDayCounts };

  function scorePlayer(playerId, isWin) {
    const stats = statsByPlayerId[playerId];
    if (!stats) return 0;
    statsByPlayerId[playerId] = applyMatchResult(stats, isWin);
    return statsByPlayerId[playerId].points - stats.points;
  }

  const matchRecords = [];
  for (const [matchIndex, { winnerId, loserId }] of battle.matchResults.entries()) {
    if (!statsByPlayerId[winnerId] && !statsByPlayerId[loserId]) continue;
    const pairDayKey = getPairDayKey({ winnerId, loserId }, battle.resultsSubmittedAt);
    const isScored = matchCounts[pairDayKey] < MAX_PAIR_MATCHES_PER_DAY;
    matchCounts[pairDayKey] += 1;
    matchRecords.push({
      matchIndex,
      generation: battle.generation,
      playerIds: [winnerId, loserId],
      winnerId,
      loserId,
      winnerPointChange: isScored ? scorePlayer(winnerId, true) : 0,
      loserPointChange: isScored ? scorePlayer(loserId, false) : 0,
      isScored,
      playedAt: battle.resultsSubmittedAt,
    });
  }

  const outcomes = Object.fromEntries(
    Object.entries(statsBeforeByPlayerId).map(([playerId, statsBefore]) => {
      const statsAfter = statsByPlayerId[playerId];
      return [playerId, summarizeOutcome(playerId, { statsBefore, statsAfter, matchRecords })];
    }),
  );
  return { matchRecords, statsByPlayerId, outcomes };
}
