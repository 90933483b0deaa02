import {
  DUPLICATE_VENUE_RADIUS_METERS,
  getBoundingBox,
  getDistanceMeters,
  REVIEW_BADGE_VENUE_COUNT,
} from '@gatuo/functions/domain';
import { collection, doc, limit, query, where } from 'firebase/firestore';

import { fetchDocuments, watchDocument, watchDocuments } from './firestore.js';
import { createCallable } from './request.js';

const MAX_DUPLICATE_COUNT = 10;

export const createVenue = createCallable('createVenue');

export const reviewVenue = createCallable('reviewVenue');

export const addVenuePhoto = createCallable('addVenuePhoto');

export const removeVenuePhoto = createCallable('removeVenuePhoto');

export function watchVenue({ db }, venueId, observer) {
  return watchDocument(doc(db, 'venues', venueId), observer);
}

export function watchOwnVenuePhotos({ db }, { playerId, venueId }, observer) {
  const filters = [where('uploaderId', '==', playerId), where('venueId', '==', venueId)];
  return watchDocuments(query(collection(db, 'venuePhotos'), ...filters), observer);
}

export function watchOwnVenueReviews({ db }, { playerId, venueId }, observer) {
  const filters = [where('playerId', '==', playerId), where('venueId', '==', venueId)];
  return watchDocuments(query(collection(db, 'venueReviews'), ...filters), observer);
}

/** Stops at the number of reviews that earns the badge. */
export function watchBadgeReviews({ db }, playerId, observer) {
  const constraints = [where('playerId', '==', playerId), limit(REVIEW_BADGE_VENUE_COUNT)];
  return watchDocuments(query(collection(db, 'venueReviews'), ...constraints), observer);
}

/** Returns the venues so close to `position` that a new one there would probably repeat them. */
export async function fetchDuplicateVenues({ db }, position) {
  const { minLat, maxLat, minLng, maxLng } = getBoundingBox(
    position,
    DUPLICATE_VENUE_RADIUS_METERS,
  );
  const venues = await fetchDocuments(
    query(
      collection(db, 'venues'),
      where('status', '==', 'ACTIVE'),
      where('lat', '>=', minLat),
      where('lat', '<=', maxLat),
      where('lng', '>=', minLng),
      where('lng', '<=', maxLng),
      limit(MAX_DUPLICATE_COUNT),
    ),
  );
  return venues
    .map((venue) => ({ ...venue, distanceMeters: getDistanceMeters(position, venue) }))
    .filter(({ distanceMeters }) => distanceMeters <= DUPLICATE_VENUE_RADIUS_METERS);
}
