import assert from 'node:assert/strict';
import { test } from 'node:test';
import { processSequentially } from '../../functions/lib/processInBatches.js';
import { createIsolatedDb, writeDocuments } from '../support/db.js';

test('a failing document does not block the later ones', async () => {
  const db = createIsolatedDb();
  await writeDocuments(db, 'battles', [{ id: 'a' }, { id: 'b' }, { id: 'c' }]);
  const processedIds = [];
  await processSequentially(db.collection('battles'), async ({ id }) => {
    if (id === 'b') throw new Error('Expected failure.');
    processedIds.push(id);
  });
  assert.deepEqual(processedIds, ['a', 'c']);
});
