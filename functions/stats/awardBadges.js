import { getEarnedBadgeCodes } from '../domain/index.js';
import { getBadgeRef } from './statsDocuments.js';

/**
 * Creates the badges that the player has earned and does not hold, and returns their codes.
 * `progress` is the result of `readPlayerProgress` with this transaction's changes applied, and
 * optionally `reviewedVenueCount`.
 */
export function awardBadges({ db, transaction, nowMs }, progress) {
  const { playerId, badgeCodes } = progress;
  const newBadgeCodes = getEarnedBadgeCodes(progress).filter((code) => !badgeCodes.includes(code));
  for (const code of newBadgeCodes) {
    const badge = { playerId, code, earnedAt: nowMs, celebratedAt: null };
    transaction.create(getBadgeRef(db, playerId, code), badge);
  }
  return newBadgeCodes;
}
