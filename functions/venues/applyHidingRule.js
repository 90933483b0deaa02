import { shouldHideVenue } from '../domain/index.js';
import { getVenueRef } from './venueDocuments.js';

/**
 * Hides the venue if `reviewCounts` require it. The only code that hides a venue. The caller's own
 * reads come before it and the caller's writes after it.
 */
export async function applyHidingRule({ db, transaction }, { venueId, reviewCounts }) {
  if (!shouldHideVenue(reviewCounts)) return;
  transaction.update(getVenueRef(db, venueId), { status: 'HIDDEN' });
}
