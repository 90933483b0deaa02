import { MIN_NOT_EXIST_COUNT_TO_HIDE, shouldHideVenue } from '../domain/index.js';
import { processConcurrently } from '../lib/processInBatches.js';
import { applyHidingRule } from '../venues/applyHidingRule.js';

/** Hides the venues whose tallies changed other than by a review. */
export async function hideVenues({ db, nowMs }) {
  async function checkVenue(venue) {
    if (!shouldHideVenue(venue.get('reviewCounts'))) return;
    await db.runTransaction(async (transaction) => {
      // Read again, because a review may have changed the tallies since the query ran.
      const { reviewCounts } = (await transaction.get(venue.ref)).data();
      await applyHidingRule({ db, transaction, nowMs }, { venueId: venue.id, reviewCounts });
    });
  }

  const candidates = db
    .collection('venues')
    .where('status', '==', 'ACTIVE')
    .where('reviewCounts.NOT_EXIST', '>=', MIN_NOT_EXIST_COUNT_TO_HIDE);
  await processConcurrently(candidates, checkVenue);
}
