// Every player can read venues/{id}, so it names nobody. A venue added from GPS is its creator's
// exact position: the creator is in venueCreators/{id}, which only the server reads.
import { DomainError, Reason } from '../domain/index.js';
import { writeReference } from '../media/mediaDocuments.js';

export const getVenueRef = (db, venueId) => db.doc(`venues/${venueId}`);
export const getVenueCreatorRef = (db, venueId) => db.doc(`venueCreators/${venueId}`);
export const getVenuePhotoRef = (db, key) => db.doc(`venuePhotos/${key}`);
export const getVenueReviewRef = (db, venueId, playerId) =>
  db.doc(`venueReviews/${venueId}_${playerId}`);

/** Returns the venue's fields, or throws VENUE_NOT_FOUND or VENUE_HIDDEN. */
export async function readActiveVenue({ db, transaction }, venueId) {
  const venue = await transaction.get(getVenueRef(db, venueId));
  if (!venue.exists) {
    throw new DomainError(Reason.VENUE_NOT_FOUND, `${venue.ref.path} does not exist.`);
  }
  if (venue.get('status') !== 'ACTIVE') {
    throw new DomainError(Reason.VENUE_HIDDEN, `${venue.ref.path} is hidden.`);
  }
  return venue.data();
}

/** The caller must have checked `key` with `assertMediaAvailable`. */
export function writePendingPhoto({ db, transaction, playerId, nowMs }, { venueId, key }) {
  const photoRef = getVenuePhotoRef(db, key);
  transaction.create(photoRef, {
    venueId,
    uploaderId: playerId,
    key,
    status: 'PENDING',
    rejectionReason: null,
    createdAt: nowMs,
  });
  writeReference({ db, transaction }, key, photoRef.path);
}
