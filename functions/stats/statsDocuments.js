import { getStatsId } from '../domain/index.js';

export function getStatsRef(db, playerId, generation) {
  return db.doc(`genStats/${getStatsId(playerId, generation)}`);
}

export function getBadgeRef(db, playerId, code) {
  return db.doc(`badges/${playerId}_${code}`);
}

export function getMatchRecordRef(db, battleId, matchIndex) {
  return db.doc(`matchRecords/${battleId}_${matchIndex}`);
}

/** The profile fields that a genStats document copies, so that a leaderboard is one query. */
export function getLeaderboardFields({ nickname, avatarKey, county, createdAt }) {
  return { nickname, avatarKey, county, playerCreatedAt: createdAt };
}
