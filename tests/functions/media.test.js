import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import sharp from 'sharp';
import { RATE_LIMITS, Reason } from '../../functions/domain/index.js';
import { assertRefusal } from '../support/assertRefusal.js';
import { db, readDocument, writeDocuments } from '../support/db.js';
import { buildTop, createUniqueId } from '../support/testData.js';
import {
  createJpeg,
  downloadBytes,
  MEDIA_URL,
  requestMedia,
  uploadPhoto,
} from '../support/testMedia.js';
import { closeTestClients, createTestSession } from '../support/testPlayers.js';

after(closeTestClients);

const NOISE = { type: 'gaussian', mean: 128, sigma: 100 };
const [owner, other] = [await createTestSession(), await createTestSession()];
const readMetadata = async (path) => sharp(await downloadBytes(`${MEDIA_URL}/${path}`)).metadata();
const createProfile = ({ call }, avatarKey) =>
  call('createPlayerProfile', { nickname: createUniqueId(), county: 'TPE', avatarKey });

test('a rotated photo is served upright, resized and without EXIF', async () => {
  const bytes = await createJpeg({ width: 4032, height: 3024 })
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '25/1 2/1 0/1' } })
    .toBuffer();
  const key = await uploadPhoto(owner, { bytes });
  const full = await readMetadata(key);
  const thumbnail = await readMetadata(`${key}?size=thumbnail`);
  assert.deepEqual([full.width, full.height, full.exif], [1200, 1600, undefined]);
  assert.deepEqual([thumbnail.width, thumbnail.height, thumbnail.exif], [300, 400, undefined]);
});

test('a small photo is not enlarged', async () =>
  assert.equal((await readMetadata(await uploadPhoto(owner))).width, 64));

test('noise is reduced to fit in a document', async () => {
  const bytes = await createJpeg({ width: 1600, height: 1600, noise: NOISE }).toBuffer();
  assert.equal((await readMetadata(await uploadPhoto(owner, { bytes }))).width, 1000);
});

test('a photo is cached as immutable and a missing one is not cached', async () => {
  const found = await fetch(`${MEDIA_URL}/${await uploadPhoto(owner)}`);
  const missing = await fetch(`${MEDIA_URL}/${randomUUID()}`);
  assert.match(found.headers.get('Cache-Control'), /immutable/);
  assert.deepEqual([missing.status, missing.headers.get('Cache-Control')], [404, 'no-store']);
});

const noiseBytes = await createJpeg({ width: 400, height: 400, noise: NOISE }).toBuffer();
for (const [description, bytes, reason] of [
  ['a truncated JPEG', noiseBytes.subarray(0, noiseBytes.length / 2), Reason.INVALID_IMAGE],
  [
    '56 megapixels',
    await createJpeg({ width: 8000, height: 7000 }).toBuffer(),
    Reason.IMAGE_TOO_MANY_PIXELS,
  ],
]) {
  test(`${description} is refused with ${reason}`, () =>
    assertRefusal(uploadPhoto(owner, { bytes }), reason));
}

test('the daily limit refuses a new key but not a retry', async () => {
  const client = await createTestSession();
  const key = await uploadPhoto(client);
  const callTimes = Array(RATE_LIMITS.uploadMedia[0].maxCalls).fill(Date.now());
  await db.doc(`rateLimits/${client.id}_uploadMedia`).update({ callTimes });
  await assertRefusal(uploadPhoto(client), Reason.RATE_LIMITED);
  await assert.doesNotReject(uploadPhoto(client, { key }));
});

test('another player cannot overwrite or remove a key', async () => {
  const key = await uploadPhoto(owner);
  await assertRefusal(uploadPhoto(other, { key }), Reason.NOT_OWNER);
  await assertRefusal(requestMedia(other, 'DELETE', key), Reason.NOT_OWNER);
});

test('a removed key has an anonymous tombstone that blocks other players', async () => {
  const key = await uploadPhoto(owner);
  await requestMedia(owner, 'DELETE', key);
  assert.deepEqual(await readDocument(db, `media/${key}`), { isRemoved: true });
  await assertRefusal(uploadPhoto(other, { key }), Reason.MEDIA_NOT_FOUND);
});

test("a top's photo cannot be removed", async () => {
  const photoKey = await uploadPhoto(owner);
  await writeDocuments(db, 'tops', [buildTop(owner.id, { photoKey })]);
  await assertRefusal(requestMedia(owner, 'DELETE', photoKey), Reason.MEDIA_IN_USE);
});

test('an avatar is stored in the profile and cannot be removed', async () => {
  const client = await createTestSession();
  const key = await uploadPhoto(client);
  assert.equal((await createProfile(client, key)).avatarKey, key);
  await assertRefusal(requestMedia(client, 'DELETE', key), Reason.MEDIA_IN_USE);
});

test("an avatar must be the caller's upload", async () => {
  await assertRefusal(createProfile(other, await uploadPhoto(owner)), Reason.NOT_OWNER);
  await assertRefusal(createProfile(other, randomUUID()), Reason.MEDIA_NOT_FOUND);
});
