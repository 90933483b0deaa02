import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { DAY_MS } from '../../functions/domain/index.js';
import { uploadMedia } from '../../functions/media/uploadMedia.js';
import { SCHEDULED_JOBS } from '../../functions/scheduledJobs.js';
import { handleTopWrite } from '../../functions/tops/index.js';
import { createIsolatedDb, writeDocuments } from '../support/db.js';
import { buildTop } from '../support/testData.js';
import { createJpeg } from '../support/testMedia.js';

const bytes = await createJpeg().toBuffer();

async function createUpload() {
  const db = createIsolatedDb();
  const key = randomUUID();
  const uploadAt = (nowMs) => uploadMedia({ db, playerId: 'owner', nowMs }, { key, bytes });
  await uploadAt(0);
  return {
    db,
    key,
    uploadAt,
    async countFilesAfterJob(nowMs) {
      await SCHEDULED_JOBS.deleteUnreferencedMedia.run({ db, nowMs });
      return (await db.collection('mediaFiles').get()).size;
    },
  };
}

test('an unreferenced upload is deleted after a day', async () => {
  const { countFilesAfterJob } = await createUpload();
  assert.equal(await countFilesAfterJob(DAY_MS), 2);
  assert.equal(await countFilesAfterJob(DAY_MS + 1), 0);
});

test('an expired key can be uploaded again', async () => {
  const { uploadAt, countFilesAfterJob } = await createUpload();
  await countFilesAfterJob(2 * DAY_MS);
  await uploadAt(3 * DAY_MS);
  assert.equal(await countFilesAfterJob(3 * DAY_MS), 2);
});

test('a retry renews the expiry', async () => {
  const { uploadAt, countFilesAfterJob } = await createUpload();
  await uploadAt(DAY_MS);
  assert.equal(await countFilesAfterJob(DAY_MS + 1), 2);
});

test("a top's photo is kept, before and after its trigger runs", async () => {
  const { db, key, countFilesAfterJob } = await createUpload();
  const top = buildTop('owner', { photoKey: key });
  await writeDocuments(db, 'tops', [top]);
  assert.equal(await countFilesAfterJob(2 * DAY_MS), 2);
  await handleTopWrite({ db }, { id: top.id, after: top });
  assert.equal(await countFilesAfterJob(2 * DAY_MS), 2);
});
