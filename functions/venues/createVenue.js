import {
  DomainError,
  getDistanceMeters,
  MAX_VENUE_DISTANCE_METERS,
  Reason,
  VERDICTS,
} from '../domain/index.js';
import { recordRateLimitedCall } from '../lib/enforceRateLimit.js';
import { runCallerTransaction } from '../lib/runCallerTransaction.js';
import { assertMediaAvailable } from '../media/mediaReferences.js';
import { getVenueCreatorRef, getVenueRef, writePendingPhoto } from './venueDocuments.js';

function assertWithinRange({ lat, lng, playerLat, playerLng }) {
  const distanceMeters = getDistanceMeters({ lat: playerLat, lng: playerLng }, { lat, lng });
  if (distanceMeters > MAX_VENUE_DISTANCE_METERS) {
    // The message omits distanceMeters, which would narrow down the player's position.
    throw new DomainError(
      Reason.VENUE_TOO_FAR,
      `lat, lng is more than ${MAX_VENUE_DISTANCE_METERS} m from playerLat, playerLng.`,
    );
  }
}

/** Returns the venue with its `id`. A retry by the creator returns it and is not rate limited. */
export async function createVenue(caller, input) {
  const { db, playerId, nowMs } = caller;
  const { venueId, name, lat, lng, photoKey } = input;
  const venueRef = getVenueRef(db, venueId);
  const creatorRef = getVenueCreatorRef(db, venueId);

  return runCallerTransaction(caller, async (context) => {
    const { transaction } = context;
    const [storedVenue, creator] = await transaction.getAll(venueRef, creatorRef);
    if (creator.get('creatorId') === playerId) return { id: venueId, ...storedVenue.data() };
    if (storedVenue.exists) {
      throw new DomainError(Reason.INVALID_INPUT, `${venueRef.path} already exists.`, {
        field: 'venueId',
        type: 'unique',
      });
    }
    assertWithinRange(input);
    if (photoKey) await assertMediaAvailable(context, photoKey);
    await recordRateLimitedCall(context, 'createVenue');

    const venue = {
      name,
      lat,
      lng,
      status: 'ACTIVE',
      reviewCounts: Object.fromEntries(VERDICTS.map((verdict) => [verdict, 0])),
      photoKeys: [],
      createdAt: nowMs,
    };
    transaction.create(venueRef, venue);
    transaction.create(creatorRef, { creatorId: playerId });
    if (photoKey) writePendingPhoto(context, { venueId, key: photoKey });
    return { id: venueId, ...venue };
  });
}
