import { REVIEW_BADGE_VENUE_COUNT } from '../domain/index.js';
import { awardBadges } from './awardBadges.js';
import { readPlayerProgress } from './readPlayerProgress.js';

/** Changes nothing when the player has too few reviews, has the badge or is deleted. */
export async function awardReviewBadge({ db, playerId, nowMs }) {
  const reviews = db.collection('venueReviews').where('playerId', '==', playerId);
  const reviewedVenueCount = (await reviews.limit(REVIEW_BADGE_VENUE_COUNT).count().get()).data()
    .count;
  if (reviewedVenueCount < REVIEW_BADGE_VENUE_COUNT) return;

  await db.runTransaction(async (transaction) => {
    const context = { db, transaction, nowMs };
    const progress = await readPlayerProgress(context, playerId);
    if (progress) awardBadges(context, { ...progress, reviewedVenueCount });
  });
}
