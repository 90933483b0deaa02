import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { collection, doc, getDoc, getDocs, query, where } from 'firebase/firestore';
import {
  MAX_VENUE_PHOTOS,
  MAX_VENUE_PHOTOS_PER_PLAYER,
  Reason,
} from '../../functions/domain/index.js';
import { assertRefusal } from '../support/assertRefusal.js';
import { db, writeDocuments } from '../support/db.js';
import { MEDIA_URL, requestMedia, uploadPhoto } from '../support/testMedia.js';
import { closeTestClients, createTestPlayer } from '../support/testPlayers.js';
import { createTestVenue, createVenueJpeg, moderateTestPhotos } from '../support/testVenues.js';

const [uploader, other] = await Promise.all([createTestPlayer(), createTestPlayer()]);
const bytes = await createVenueJpeg();
after(closeTestClients);

async function addPhoto(player, venueId) {
  const photoKey = await uploadPhoto(player, { bytes });
  await player.call('addVenuePhoto', { venueId, photoKey });
  return photoKey;
}

async function readVisiblePhotos(player, venueId) {
  const filters = [where('uploaderId', '==', player.id), where('venueId', '==', venueId)];
  const { docs } = await getDocs(query(collection(player.db, 'venuePhotos'), ...filters));
  const venue = await getDoc(doc(player.db, 'venues', venueId));
  return {
    ownStatuses: docs.map((photo) => photo.get('status')),
    photoKeys: venue.get('photoKeys'),
  };
}

test('acceptance check 10: only the uploader sees a pending photo, and both see it once approved', async () => {
  const { id: venueId } = await createTestVenue();
  const key = await addPhoto(uploader, venueId);
  assert.deepEqual(await readVisiblePhotos(uploader, venueId), {
    ownStatuses: ['PENDING'],
    photoKeys: [],
  });
  assert.deepEqual(await readVisiblePhotos(other, venueId), { ownStatuses: [], photoKeys: [] });
  await moderateTestPhotos(venueId);
  assert.deepEqual(await readVisiblePhotos(uploader, venueId), {
    ownStatuses: ['APPROVED'],
    photoKeys: [key],
  });
  assert.deepEqual(await readVisiblePhotos(other, venueId), { ownStatuses: [], photoKeys: [key] });
});

test('a retry after approval changes nothing', async () => {
  const { id: venueId } = await createTestVenue();
  const photoKey = await addPhoto(uploader, venueId);
  await moderateTestPhotos(venueId);
  await uploader.call('addVenuePhoto', { venueId, photoKey });
  assert.deepEqual((await readVisiblePhotos(uploader, venueId)).ownStatuses, ['APPROVED']);
});

test('removal deletes the photo and its bytes, and can be retried', async () => {
  const { id: venueId } = await createTestVenue();
  const photoKey = await addPhoto(uploader, venueId);
  await moderateTestPhotos(venueId);
  await uploader.call('removeVenuePhoto', { photoKey });
  await uploader.call('removeVenuePhoto', { photoKey });
  assert.deepEqual(await readVisiblePhotos(uploader, venueId), { ownStatuses: [], photoKeys: [] });
  assert.equal((await fetch(`${MEDIA_URL}/${photoKey}`)).status, 404);
});

test("removing another player's key has the same response as an unknown key, and no effect", async () => {
  const { id: venueId } = await createTestVenue();
  const photoKey = await addPhoto(uploader, venueId);
  assert.equal(
    await other.call('removeVenuePhoto', { photoKey }),
    await other.call('removeVenuePhoto', { photoKey: randomUUID() }),
  );
  assert.deepEqual((await readVisiblePhotos(uploader, venueId)).ownStatuses, ['PENDING']);
});

test('a submitted key cannot be deleted through the media endpoint or used at another venue', async () => {
  const photoKey = await addPhoto(uploader, (await createTestVenue()).id);
  await assertRefusal(requestMedia(uploader, 'DELETE', photoKey), Reason.MEDIA_IN_USE);
  await assertRefusal(
    uploader.call('addVenuePhoto', { venueId: (await createTestVenue()).id, photoKey }),
    Reason.MEDIA_IN_USE,
  );
});

test('refuses a hidden venue', async () =>
  assertRefusal(
    addPhoto(uploader, (await createTestVenue({ status: 'HIDDEN' })).id),
    Reason.VENUE_HIDDEN,
  ));

test("refuses a photo over the player's limit", async () => {
  const { id: venueId } = await createTestVenue();
  for (let count = 0; count < MAX_VENUE_PHOTOS_PER_PLAYER; count += 1)
    await addPhoto(uploader, venueId);
  const { details } = await assertRefusal(
    addPhoto(uploader, venueId),
    Reason.VENUE_PHOTO_LIMIT_REACHED,
  );
  assert.equal(details.scope, 'PLAYER');
});

test("refuses a photo over the venue's limit, which omits rejected photos", async () => {
  const { id: venueId } = await createTestVenue();
  const photos = Array.from({ length: MAX_VENUE_PHOTOS }, (_, index) => ({
    id: randomUUID(),
    venueId,
    uploaderId: randomUUID(),
    status: index === 0 ? 'REJECTED' : 'APPROVED',
  }));
  await writeDocuments(db, 'venuePhotos', photos);
  await addPhoto(other, venueId);
  const { details } = await assertRefusal(
    addPhoto(uploader, venueId),
    Reason.VENUE_PHOTO_LIMIT_REACHED,
  );
  assert.equal(details.scope, 'VENUE');
});
