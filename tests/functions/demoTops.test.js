import assert from 'node:assert/strict';
import { test } from 'node:test';
import { seedPlayers } from '../../dev/demoData/players.mjs';
import { DEMO_PLAYERS } from '../../dev/demoData/playerTable.mjs';
import { seedTops } from '../../dev/demoData/tops.mjs';
import { topSchema } from '../../functions/domain/index.js';
import { createIsolatedDb, readDocument } from '../support/db.js';

const db = createIsolatedDb();
await seedPlayers({ db, nowMs: Date.now() });
await seedTops({ db, nowMs: Date.now() });

test("each demo collection yields the player's listed generations, main one first", async () => {
  for (const { id, generations: expected } of DEMO_PLAYERS) {
    const { generations } = await readDocument(db, `players/${id}`);
    assert.equal(generations[0], expected[0], id);
    assert.deepEqual(new Set(generations), new Set(expected), id);
  }
});

test('every demo top passes the form', async () => {
  const { docs } = await db.collection('tops').get();
  assert.ok(docs.length > DEMO_PLAYERS.length);
  for (const top of docs) assert.ok(topSchema.isValidSync(top.data()), top.get('name'));
});
