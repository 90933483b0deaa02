import { MIN_NOT_EXIST_COUNT_TO_HIDE } from '../domain/index.js';
import { processConcurrently } from '../lib/processInBatches.js';
import { applyHidingRule } from '../venues/applyHidingRule.js';

/** Hides the venues whose tallies changed other than by a review. */
export async function hideVenues({ db, nowMs }) {
  const checkVenue = ({ ref }) =>
    db.runTransaction(async (transaction) => {
      // Read again, because a review may have changed the tallies since the query ran.
      const { reviewCounts } = (await transaction.get(ref)).data();
      await applyHidingRule({ db, transaction, nowMs }, { venueId: ref.id, reviewCounts });
    });

  const candidates = db
    .collection('venues')
    .where('status', '==', 'ACTIVE')
    .where('reviewCounts.NOT_EXIST', '>=', MIN_NOT_EXIST_COUNT_TO_HIDE);
  await processConcurrently(candidates, checkVenue);
}
