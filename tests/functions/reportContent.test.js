import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { RATE_LIMITS, Reason } from '../../functions/domain/index.js';
import { assertRefusal } from '../support/assertRefusal.js';
import { db, readDocument } from '../support/db.js';
import { createUniqueId } from '../support/testData.js';
import { uploadPhoto } from '../support/testMedia.js';
import { closeTestClients, createTestPlayer } from '../support/testPlayers.js';
import { createTestVenue, createVenueJpeg, moderateTestPhotos } from '../support/testVenues.js';

const [uploader, ...reporters] = await Promise.all(
  Array.from({ length: 4 }, () => createTestPlayer()),
);
const [first, second, third] = reporters;
after(closeTestClients);

const reportPlayer = (reporter, targetId, overrides) =>
  reporter.call('reportContent', {
    targetType: 'PLAYER',
    targetId,
    reason: 'CHEATING',
    ...overrides,
  });

async function createPublishedPhoto() {
  const { id: venueId } = await createTestVenue();
  const key = await uploadPhoto(uploader, { bytes: await createVenueJpeg() });
  await uploader.call('addVenuePhoto', { venueId, photoKey: key });
  await moderateTestPhotos(venueId);
  return {
    key,
    reportPhoto: (reporter) =>
      reporter.call('reportContent', {
        targetType: 'VENUE_PHOTO',
        targetId: key,
        reason: 'PRIVACY',
      }),
    readPhoto: () => readDocument(db, `venuePhotos/${key}`),
    readPhotoKeys: async () => (await readDocument(db, `venues/${venueId}`)).photoKeys,
  };
}

test('a second report of the same player changes nothing', async () => {
  const path = `reports/PLAYER_${second.id}_${first.id}`;
  await reportPlayer(first, second.id);
  const { createdAt } = await readDocument(db, path);
  await reportPlayer(first, second.id, { reason: 'HARASSMENT' });
  assert.deepEqual(await readDocument(db, path), {
    targetType: 'PLAYER',
    targetId: second.id,
    reason: 'CHEATING',
    reporterId: first.id,
    reportedPlayerId: second.id,
    status: 'OPEN',
    createdAt,
  });
});

test('three reports by two players leave a photo published', async () => {
  const { key, reportPhoto, readPhotoKeys } = await createPublishedPhoto();
  for (const reporter of [first, second, first]) await reportPhoto(reporter);
  assert.deepEqual(await readPhotoKeys(), [key]);
});

test('three simultaneous reporters take a photo down', async () => {
  const { reportPhoto, readPhoto, readPhotoKeys } = await createPublishedPhoto();
  await Promise.all(reporters.map(reportPhoto));
  const { status, rejectionReason } = await readPhoto();
  assert.deepEqual([status, rejectionReason], ['REJECTED', 'REPORTED']);
  assert.deepEqual(await readPhotoKeys(), []);
});

test('a report that the operator closed does not count', async () => {
  const { key, reportPhoto, readPhotoKeys } = await createPublishedPhoto();
  await reportPhoto(first);
  await db.doc(`reports/VENUE_PHOTO_${key}_${first.id}`).update({ status: 'CLOSED' });
  for (const reporter of [second, third]) await reportPhoto(reporter);
  assert.deepEqual(await readPhotoKeys(), [key]);
});

test('refuses an unknown target, the caller and a reason of the other target type', async () => {
  const photoFields = { targetType: 'VENUE_PHOTO', reason: 'PRIVACY' };
  await assertRefusal(reportPlayer(first, createUniqueId()), Reason.PLAYER_NOT_FOUND);
  await assertRefusal(reportPlayer(first, createUniqueId(), photoFields), Reason.MEDIA_NOT_FOUND);
  await assertRefusal(reportPlayer(first, first.id), Reason.INVALID_INPUT);
  await assertRefusal(reportPlayer(first, third.id, { reason: 'PRIVACY' }), Reason.INVALID_INPUT);
});

test('reports have a daily limit, which a retry does not use', async () => {
  const reporter = await createTestPlayer();
  const callTimes = Array(RATE_LIMITS.reportContent[0].maxCalls - 1).fill(Date.now());
  await db.doc(`rateLimits/${reporter.id}_reportContent`).set({ callTimes });
  await reportPlayer(reporter, first.id);
  await reportPlayer(reporter, first.id);
  await assertRefusal(reportPlayer(reporter, second.id), Reason.RATE_LIMITED);
});
