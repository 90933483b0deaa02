import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { Reason } from '../../functions/domain/index.js';
import { markBadgeCelebrated } from '../../src/api/statsApi.js';
import { assertRefusal } from '../support/assertRefusal.js';
import { db, readDocument, writeDocuments } from '../support/db.js';
import { createUniqueId } from '../support/testData.js';
import { closeTestClients, createTestPlayer } from '../support/testPlayers.js';

const player = await createTestPlayer({ county: 'LIE' });
after(closeTestClients);

async function createBadge(playerId, code) {
  const id = `${playerId}_${code}`;
  await writeDocuments(db, 'badges', [{ id, playerId, code, earnedAt: 1, celebratedAt: null }]);
  return `badges/${id}`;
}

test('the first call sets celebratedAt, and a retry keeps it', async () => {
  const path = await createBadge(player.id, 'FIRST_BATTLE');
  await markBadgeCelebrated(player, { code: 'FIRST_BATTLE' });
  const badge = await readDocument(db, path);
  assert.equal(typeof badge.celebratedAt, 'number');
  await markBadgeCelebrated(player, { code: 'FIRST_BATTLE' });
  assert.deepEqual(await readDocument(db, path), badge);
});

test('a badge that only another player has earned is neither created nor marked', async () => {
  const otherPath = await createBadge(createUniqueId(), 'TEN_WINS');
  await markBadgeCelebrated(player, { code: 'TEN_WINS' });
  assert.equal(await readDocument(db, `badges/${player.id}_TEN_WINS`), undefined);
  assert.equal((await readDocument(db, otherPath)).celebratedAt, null);
});

test('an unknown code is refused', () =>
  assertRefusal(markBadgeCelebrated(player, { code: 'UNKNOWN' }), Reason.INVALID_INPUT));
