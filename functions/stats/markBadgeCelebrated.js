import { getBadgeRef } from './statsDocuments.js';

/** Changes nothing when the badge is already celebrated or not earned. */
export async function markBadgeCelebrated({ db, playerId, nowMs }, { code }) {
  await db.runTransaction(async (transaction) => {
    const badge = await transaction.get(getBadgeRef(db, playerId, code));
    if (badge.get('celebratedAt') === null) transaction.update(badge.ref, { celebratedAt: nowMs });
  });
}
