import { replaceVerdict } from '../domain/index.js';
import { assertProfileExists } from '../lib/callerAssertions.js';
import { getPlayerRef } from '../lib/playerRefs.js';
import { awardReviewBadge } from '../stats/index.js';
import { applyHidingRule } from './applyHidingRule.js';
import { getVenueRef, getVenueReviewRef, readActiveVenue } from './venueDocuments.js';

async function writeReview(context, { venueId, verdict }) {
  const { db, transaction, playerId, nowMs } = context;
  const [player, previousReview] = await transaction.getAll(
    getPlayerRef(db, playerId),
    getVenueReviewRef(db, venueId, playerId),
  );
  assertProfileExists(player.data());
  const previousVerdict = previousReview.get('verdict');
  if (previousVerdict === verdict) return;

  const venue = await readActiveVenue(context, venueId);
  const reviewCounts = replaceVerdict(venue.reviewCounts, previousVerdict, verdict);
  await applyHidingRule(context, { venueId, reviewCounts });
  transaction.update(getVenueRef(db, venueId), { reviewCounts });
  transaction.set(previousReview.ref, { venueId, playerId, verdict, createdAt: nowMs });
}

/** Replaces the player's review. A retry changes nothing, even if the review hid the venue. */
export async function reviewVenue(caller, input) {
  await caller.db.runTransaction((transaction) => writeReview({ ...caller, transaction }, input));
  // Separately: a public document that changed in the tallies' commit would name the reviewer.
  await awardReviewBadge(caller);
}
