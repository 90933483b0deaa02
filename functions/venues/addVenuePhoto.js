import {
  DomainError,
  MAX_VENUE_PHOTOS,
  MAX_VENUE_PHOTOS_PER_PLAYER,
  Reason,
} from '../domain/index.js';
import { runCallerTransaction } from '../lib/runCallerTransaction.js';
import { assertMediaAvailable } from '../media/mediaReferences.js';
import { readActiveVenue, writePendingPhoto } from './venueDocuments.js';

function assertBelowLimit(photos, maxCount, scope) {
  if (photos.size >= maxCount) {
    throw new DomainError(
      Reason.VENUE_PHOTO_LIMIT_REACHED,
      `The limit of ${maxCount} photos for scope=${scope} is reached.`,
      { scope },
    );
  }
}

/** Submits an uploaded photo for moderation. A retry changes nothing. */
export async function addVenuePhoto(caller, { venueId, photoKey }) {
  await runCallerTransaction(caller, async (context) => {
    const { db, transaction, playerId } = context;
    // Two queries, because a venue can have any number of rejected photos.
    const venuePhotos = db.collection('venuePhotos').where('venueId', '==', venueId);
    const ownPhotos = await transaction.get(venuePhotos.where('uploaderId', '==', playerId));
    if (ownPhotos.docs.some(({ id }) => id === photoKey)) return;

    await readActiveVenue(context, venueId);
    await assertMediaAvailable(context, photoKey);
    const unrejectedPhotos = await transaction.get(
      venuePhotos.where('status', 'in', ['PENDING', 'APPROVED']),
    );
    assertBelowLimit(ownPhotos, MAX_VENUE_PHOTOS_PER_PLAYER, 'PLAYER');
    assertBelowLimit(unrejectedPhotos, MAX_VENUE_PHOTOS, 'VENUE');
    writePendingPhoto(context, { venueId, key: photoKey });
  });
}
