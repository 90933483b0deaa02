import { calculateBattleScore, INITIAL_STATS } from '../domain/index.js';
import { writePlayerSummary } from '../players/writePlayerSummary.js';
import { awardBadges } from './awardBadges.js';
import { incrementPairDayCount, readPairDayCounts } from './pairDays.js';
import { readPlayerProgress } from './readPlayerProgress.js';
import { getLeaderboardFields, getMatchRecordRef, getStatsRef } from './statsDocuments.js';

async function hasMatchRecords({ db, transaction }, { id, matchResults }) {
  const records = await transaction.getAll(
    ...matchResults.map((_match, matchIndex) => getMatchRecordRef(db, id, matchIndex)),
  );
  return records.some(({ exists }) => exists);
}

async function readExistingPlayers(context, { matchResults }) {
  const playerIds = new Set(matchResults.flatMap(({ winnerId, loserId }) => [winnerId, loserId]));
  const progressList = await Promise.all(
    [...playerIds].map((playerId) => readPlayerProgress(context, playerId)),
  );
  return progressList.filter(Boolean);
}

/** Returns the codes of the badges that the new `stats` earn. */
function writePlayerScore(context, progress, { generation, stats }) {
  const { playerId, player, statsList } = progress;
  const statsDocument = { ...stats, playerId, generation, ...getLeaderboardFields(player) };
  const otherStats = statsList.filter((entry) => entry.generation !== generation);
  const newProgress = { ...progress, statsList: [...otherStats, statsDocument] };

  context.transaction.set(getStatsRef(context.db, playerId, generation), statsDocument);
  writePlayerSummary(context, newProgress, player.topCounts);
  return awardBadges(context, newProgress);
}

/**
 * Scores `battle` and returns the outcome of each existing player by id, or null when the battle
 * is already scored. `context` is `{ db, transaction, nowMs }`. It reads and then writes, so the
 * caller's own reads come before it and the caller's writes after it.
 */
export async function scoreBattle(context, battle) {
  const { db, transaction } = context;
  const { generation } = battle;
  const [isAlreadyScored, progressList, pairDayCounts] = await Promise.all([
    hasMatchRecords(context, battle),
    readExistingPlayers(context, battle),
    readPairDayCounts(context, battle),
  ]);
  if (isAlreadyScored) return null;

  const statsBeforeByPlayerId = Object.fromEntries(
    progressList.map(({ playerId, statsList }) => [
      playerId,
      statsList.find((stats) => stats.generation === generation) ?? INITIAL_STATS,
    ]),
  );
  const { matchRecords, statsByPlayerId, outcomes } = calculateBattleScore(battle, {
    statsBeforeByPlayerId,
    pairDayCounts,
  });

  for (const record of matchRecords) {
    transaction.create(getMatchRecordRef(db, battle.id, record.matchIndex), record);
    if (record.isScored) incrementPairDayCount(context, record);
  }
  for (const progress of progressList) {
    const outcome = outcomes[progress.playerId];
    const stats = statsByPlayerId[progress.playerId];
    const hasScoredMatch = outcome.wins + outcome.losses > 0;
    outcome.newBadgeCodes = hasScoredMatch
      ? writePlayerScore(context, progress, { generation, stats })
      : [];
  }
  return outcomes;
}
