import assert from 'node:assert/strict';
import { test } from 'node:test';
import { POSITION_MAX_AGE_MS } from '../../functions/domain/index.js';
import { BATCH_SIZE } from '../../functions/lib/processInBatches.js';
import { SCHEDULED_JOBS } from '../../functions/scheduledJobs.js';
import { createIsolatedDb, writeDocuments } from '../support/db.js';
import { buildPlayerLocation, createRandomPosition } from '../support/testData.js';

test('deleteStalePositions deletes a backlog of several batches and keeps recent positions', async () => {
  const db = createIsolatedDb();
  const nowMs = Date.now();
  const buildWithAge = (ageMs) =>
    buildPlayerLocation(createRandomPosition(), { locationUpdatedAt: nowMs - ageMs });
  const recent = buildWithAge(POSITION_MAX_AGE_MS);
  const backlog = Array.from({ length: 2 * BATCH_SIZE + 1 }, () =>
    buildWithAge(POSITION_MAX_AGE_MS + 1),
  );
  await writeDocuments(db, 'playerLocations', [recent, ...backlog]);

  await SCHEDULED_JOBS.deleteStalePositions.run({ db, nowMs });

  const { docs } = await db.collection('playerLocations').get();
  assert.deepEqual(
    docs.map(({ id }) => id),
    [recent.id],
  );
});
