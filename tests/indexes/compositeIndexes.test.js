// The emulator runs a query without its composite index, but reports the index that it needed.
// This file checks the queries executed since the emulators started, so it runs after the others.
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { createIsolatedDb } from '../support/db.js';
import { FIRESTORE_URL, PROJECT_ID } from '../support/emulators.js';
import { readIsolatedProjectIds } from '../support/isolatedProjects.js';

// Firestore serves equality filters by merging single-field indexes. The report does not tell an
// equality filter from an ascending order, so those queries are listed here.
const EQUALITY_ONLY_QUERIES = [
  'genStats: county ASCENDING, generation ASCENDING',
  'invitations: battleId ASCENDING, inviterId ASCENDING',
  'invitations: inviteeId ASCENDING, status ASCENDING',
  'matchRecords: isScored ASCENDING, loserId ASCENDING, winnerId ASCENDING',
  'reports: status ASCENDING, targetId ASCENDING',
  'tops: generation ASCENDING, ownerId ASCENDING',
  'tops: ownerId ASCENDING, pinned ASCENDING',
  'venuePhotos: status ASCENDING, venueId ASCENDING',
  'venuePhotos: uploaderId ASCENDING, venueId ASCENDING',
  'venueReviews: playerId ASCENDING, venueId ASCENDING',
];

const { indexes: declaredIndexes } = JSON.parse(
  readFileSync(new URL('../../firestore.indexes.json', import.meta.url)),
);

function formatIndex({ collectionGroup, fields }) {
  const fieldLabels = fields.map(
    ({ fieldPath, order, arrayConfig }) => `${fieldPath} ${order ?? arrayConfig}`,
  );
  return `${collectionGroup}: ${fieldLabels.join(', ')}`;
}

async function fetchRequiredIndexes(projectId) {
  const database = `projects/${projectId}/databases/(default)`;
  const response = await fetch(
    new URL(`/emulator/v1/projects/${projectId}:indexUsage?database=${database}`, FIRESTORE_URL),
  );
  assert.equal(response.status, 200, `indexUsage of projectId=${projectId}`);
  const { reports = [] } = await response.json();
  return reports
    .map(({ index }) => ({
      collectionGroup: index.name.match(/collectionGroups\/([^/]+)/)[1],
      fields: index.fields.filter(({ fieldPath }) => fieldPath !== '__name__'),
    }))
    .filter(({ fields }) => fields.length > 1)
    .map(formatIndex);
}

test('the emulator reports the composite index that a query needs', async () => {
  const db = createIsolatedDb();
  await db.collection('tops').where('ownerId', '==', 'owner').orderBy('createdAt', 'desc').get();
  assert.deepEqual(await fetchRequiredIndexes(db.projectId), [
    'tops: ownerId ASCENDING, createdAt DESCENDING',
  ]);
});

test('every executed query has its composite index in firestore.indexes.json', async () => {
  const projectIds = [PROJECT_ID, ...readIsolatedProjectIds()];
  const requiredIndexes = new Set((await Promise.all(projectIds.map(fetchRequiredIndexes))).flat());
  const servedIndexes = [...declaredIndexes.map(formatIndex), ...EQUALITY_ONLY_QUERIES];
  const missingIndexes = [...requiredIndexes].filter((index) => !servedIndexes.includes(index));
  assert.deepEqual(missingIndexes, []);
});
