import { cancelVenueBattles } from '../battles/closeBattles.js';
import { shouldHideVenue } from '../domain/index.js';
import { getVenueRef } from './venueDocuments.js';

/**
 * Hides the venue and cancels its open battles if `reviewCounts` require it. The only code that
 * hides a venue. The caller's own reads come before it and the caller's writes after it.
 */
export async function applyHidingRule(context, { venueId, reviewCounts }) {
  if (!shouldHideVenue(reviewCounts)) return;
  await cancelVenueBattles(context, venueId);
  context.transaction.update(getVenueRef(context.db, venueId), { status: 'HIDDEN' });
}
