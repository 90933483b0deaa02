import { getStatsId } from '../domain/index.js';
import { createHashedId } from '../lib/createHashedId.js';

export function getStatsRef(db, playerId, generation) {
  return db.doc(`genStats/${getStatsId(playerId, generation)}`);
}

export function getBadgeRef(db, playerId, code) {
  return db.doc(`badges/${playerId}_${code}`);
}

/**
 * Every player can list match records, and can read any battle whose id they know. The id is a hash,
 * so that a player's history does not lead to their venues or to an open rematch.
 */
export function getMatchRecordRef(db, battleId, matchIndex) {
  return db.doc(`matchRecords/${createHashedId(battleId)}_${matchIndex}`);
}

/** The profile fields that a genStats document copies, so that a leaderboard is one query. */
export function getLeaderboardFields({ nickname, avatarKey, county, createdAt }) {
  return { nickname, avatarKey, county, playerCreatedAt: createdAt };
}
