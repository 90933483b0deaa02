import { Filter } from 'firebase-admin/firestore';
import {
  DomainError,
  MAX_VENUE_PHOTOS,
  MAX_VENUE_PHOTOS_PER_PLAYER,
  Reason,
} from '../domain/index.js';
import { runCallerTransaction } from '../lib/runCallerTransaction.js';
import { assertMediaAvailable } from '../media/mediaReferences.js';
import { readActiveVenue, writePendingPhoto } from './venueDocuments.js';

/** Omits other players' rejected photos, of which a venue can have any number. */
async function readCountedPhotos({ db, transaction, playerId }, venueId) {
  const { docs } = await transaction.get(
    db
      .collection('venuePhotos')
      .where('venueId', '==', venueId)
      .where(
        Filter.or(
          Filter.where('uploaderId', '==', playerId),
          Filter.where('status', 'in', ['PENDING', 'APPROVED']),
        ),
      ),
  );
  const photos = docs.map((photo) => photo.data());
  return {
    ownPhotos: photos.filter(({ uploaderId }) => uploaderId === playerId),
    unrejectedPhotos: photos.filter(({ status }) => status !== 'REJECTED'),
  };
}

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
    const { ownPhotos, unrejectedPhotos } = await readCountedPhotos(context, venueId);
    if (ownPhotos.some(({ key }) => key === photoKey)) return;

    await readActiveVenue(context, venueId);
    await assertMediaAvailable(context, photoKey);
    assertBelowLimit(ownPhotos, MAX_VENUE_PHOTOS_PER_PLAYER, 'PLAYER');
    assertBelowLimit(unrejectedPhotos, MAX_VENUE_PHOTOS, 'VENUE');
    writePendingPhoto(context, { venueId, key: photoKey });
  });
}
