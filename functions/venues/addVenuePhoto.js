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
  if (photos.length >= maxCount) {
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
    const { docs } = await transaction.get(
      db.collection('venuePhotos').where('venueId', '==', venueId),
    );
    const ownPhotos = docs.filter((photo) => photo.get('uploaderId') === playerId);
    if (ownPhotos.some(({ id }) => id === photoKey)) return;

    await readActiveVenue(context, venueId);
    await assertMediaAvailable(context, photoKey);
    const unrejectedPhotos = docs.filter((photo) => photo.get('status') !== 'REJECTED');
    assertBelowLimit(ownPhotos, MAX_VENUE_PHOTOS_PER_PLAYER, 'PLAYER');
    assertBelowLimit(unrejectedPhotos, MAX_VENUE_PHOTOS, 'VENUE');
    writePendingPhoto(context, { venueId, key: photoKey });
  });
}
