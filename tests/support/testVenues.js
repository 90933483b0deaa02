import { moderateVenuePhoto } from '../../functions/moderation/moderateVenuePhotos.js';
import { db, writeDocuments } from './db.js';
import { buildVenue, createRandomPosition, createUniqueId } from './testData.js';
import { createJpeg } from './testMedia.js';

export async function createTestVenue(overrides, targetDb = db) {
  const venue = buildVenue(createRandomPosition(), overrides);
  await writeDocuments(targetDb, 'venues', [venue]);
  return venue;
}

/** The input of `createVenue` for a player who stands at a random position. */
export function buildVenueInput(overrides) {
  const { lat, lng } = createRandomPosition();
  const venueId = createUniqueId();
  return {
    venueId,
    name: `場地 ${venueId}`,
    lat,
    lng,
    playerLat: lat,
    playerLng: lng,
    photoKey: null,
    ...overrides,
  };
}

/** Returns JPEG bytes that are not blank. The default dimensions pass moderation. */
export function createVenueJpeg({ width = 480, height = 360 } = {}) {
  return createJpeg({ width, height: height / 2 })
    .extend({ bottom: height / 2, background: 'blue' })
    .toBuffer();
}

/** Moderates one venue's pending photos in the shared project, leaving other tests' pending. */
export async function moderateTestPhotos(venueId) {
  const { docs } = await db.collection('venuePhotos').where('venueId', '==', venueId).get();
  const pendingPhotos = docs
    .map((photo) => photo.data())
    .filter(({ status }) => status === 'PENDING')
    .sort((first, second) => first.createdAt - second.createdAt);
  for (const { key } of pendingPhotos) await moderateVenuePhoto({ db }, key);
}
