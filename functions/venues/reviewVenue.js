import { replaceVerdict } from '../domain/index.js';
import { readCallerProgress } from '../players/profileDocuments.js';
import { awardBadges } from '../stats/index.js';
import { applyHidingRule } from './applyHidingRule.js';
import { getVenueRef, getVenueReviewRef, readActiveVenue } from './venueDocuments.js';

function incrementReviewedVenueCount(context, progress) {
  const { playerId, player } = progress;
  const reviewedVenueCount = player.reviewedVenueCount + 1;
  context.transaction.update(context.db.doc(`players/${playerId}`), { reviewedVenueCount });
  awardBadges(context, { ...progress, player: { ...player, reviewedVenueCount } });
}

/** Replaces the player's review. A retry changes nothing, even if the review hid the venue. */
export async function reviewVenue({ db, playerId, nowMs }, { venueId, verdict }) {
  const reviewRef = getVenueReviewRef(db, venueId, playerId);

  await db.runTransaction(async (transaction) => {
    const context = { db, transaction, playerId, nowMs };
    const [previousReview, progress] = await Promise.all([
      transaction.get(reviewRef),
      readCallerProgress(context),
    ]);
    const previousVerdict = previousReview.get('verdict');
    if (previousVerdict === verdict) return;

    // Read last, so that the contended document is locked for the shortest time.
    const venue = await readActiveVenue(context, venueId);
    const reviewCounts = replaceVerdict(venue.reviewCounts, previousVerdict, verdict);
    await applyHidingRule(context, { venueId, reviewCounts });
    transaction.update(getVenueRef(db, venueId), { reviewCounts });
    transaction.set(reviewRef, { venueId, playerId, verdict, createdAt: nowMs });
    if (!previousReview.exists) incrementReviewedVenueCount(context, progress);
  });
}
