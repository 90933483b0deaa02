import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { uploadMedia } from '../../functions/media/uploadMedia.js';
import { moderateVenuePhoto } from '../../functions/moderation/moderateVenuePhotos.js';
import { SCHEDULED_JOBS } from '../../functions/scheduledJobs.js';
import { addVenuePhoto, createVenue, removeVenuePhoto } from '../../functions/venues/index.js';
import { createIsolatedDb, readDocument } from '../support/db.js';
import { createUniqueId } from '../support/testData.js';
import { createJpeg } from '../support/testMedia.js';
import { buildVenueInput, createVenueJpeg } from '../support/testVenues.js';

const db = createIsolatedDb();
const validBytes = await createVenueJpeg();

const runJob = () => SCHEDULED_JOBS.moderateVenuePhotos.run({ db, nowMs: Date.now() });
const readPhoto = (key) => readDocument(db, `venuePhotos/${key}`);
const readPhotoKeys = async (venueId) => (await readDocument(db, `venues/${venueId}`)).photoKeys;

async function createVenueWithPhotos(...files) {
  const playerId = createUniqueId();
  const { id: venueId } = await createVenue({ db, playerId, nowMs: Date.now() }, buildVenueInput());
  const keys = files.map(() => randomUUID());
  for (const [index, key] of keys.entries()) {
    const context = { db, playerId, nowMs: Date.now() };
    await uploadMedia(context, { key, bytes: files[index] });
    await addVenuePhoto(context, { venueId, photoKey: key });
  }
  return { playerId, venueId, keys };
}

for (const [expectedReason, bytes] of Object.entries({
  TOO_SMALL: await createVenueJpeg({ width: 200, height: 150 }),
  ASPECT_RATIO: await createVenueJpeg({ width: 1600, height: 400 }),
  BLANK: await createJpeg({ width: 480, height: 360 }).toBuffer(),
})) {
  test(`rejects a photo as ${expectedReason}`, async () => {
    const { venueId, keys } = await createVenueWithPhotos(bytes);
    await runJob();
    const { status, rejectionReason } = await readPhoto(keys[0]);
    assert.deepEqual([status, rejectionReason], ['REJECTED', expectedReason]);
    assert.deepEqual(await readPhotoKeys(venueId), []);
  });
}

test('rejects corrupt and missing files as UNREADABLE and approves the next photo', async () => {
  const { venueId, keys } = await createVenueWithPhotos(validBytes, validBytes, validBytes);
  await db.doc(`mediaFiles/${keys[0]}_full`).set({ bytes: Buffer.from('corrupt') });
  await db.doc(`mediaFiles/${keys[1]}_full`).delete();
  await runJob();
  const photos = await Promise.all(keys.map(readPhoto));
  assert.deepEqual(
    photos.map(({ rejectionReason }) => rejectionReason),
    ['UNREADABLE', 'UNREADABLE', null],
  );
  assert.deepEqual(await readPhotoKeys(venueId), [keys[2]]);
});

test('a failed write leaves that photo pending and does not stop the job', async () => {
  const failing = await createVenueWithPhotos(validBytes);
  const { venueId, keys } = await createVenueWithPhotos(validBytes);
  await db.doc(`venues/${failing.venueId}`).delete();
  await runJob();
  assert.equal((await readPhoto(failing.keys[0])).status, 'PENDING');
  assert.deepEqual(await readPhotoKeys(venueId), keys);
  await removeVenuePhoto({ db, playerId: failing.playerId }, { photoKey: failing.keys[0] });
});

test('two concurrent runs approve each photo once, newest last', async () => {
  const { venueId, keys } = await createVenueWithPhotos(validBytes, validBytes);
  await Promise.all([runJob(), runJob()]);
  assert.deepEqual(await readPhotoKeys(venueId), keys);
});

test('a photo removed during moderation does not reappear', async () => {
  const {
    playerId,
    venueId,
    keys: [key],
  } = await createVenueWithPhotos(validBytes);
  await Promise.all([
    moderateVenuePhoto({ db }, key),
    removeVenuePhoto({ db, playerId }, { photoKey: key }),
  ]);
  assert.equal(await readPhoto(key), undefined);
  assert.deepEqual(await readPhotoKeys(venueId), []);
});
