import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { Reason } from '../../functions/domain/index.js';
import { assertRefusal } from '../support/assertRefusal.js';
import { db, writeDocuments } from '../support/db.js';
import { buildTop } from '../support/testData.js';
import { closeTestClients, createTestPlayer } from '../support/testPlayers.js';

after(closeTestClients);

async function createCollection(length) {
  const { id, call } = await createTestPlayer();
  const tops = Array.from({ length }, () => buildTop(id));
  await writeDocuments(db, 'tops', tops);
  return {
    topIds: tops.map((top) => top.id),
    setPins: (topIds) => call('setPinnedTops', { topIds }),
    async readPins() {
      const { docs } = await db.collection('tops').where('ownerId', '==', id).get();
      return docs
        .filter((top) => top.get('pinned'))
        .sort((first, second) => first.get('pinIndex') - second.get('pinIndex'))
        .map((top) => top.id);
    },
  };
}

test('acceptance check 1: a fourth pin is refused and the count stays 3', async () => {
  const { topIds, setPins, readPins } = await createCollection(4);
  await setPins(topIds.slice(0, 3));
  await assertRefusal(setPins(topIds), Reason.PIN_LIMIT_REACHED);
  assert.deepEqual(await readPins(), topIds.slice(0, 3));
});

test('one call replaces and reorders pins', async () => {
  const { topIds, setPins, readPins } = await createCollection(4);
  await setPins(topIds.slice(0, 3));
  const expectedIds = [topIds[2], topIds[3], topIds[0]];
  await setPins(expectedIds);
  assert.deepEqual(await readPins(), expectedIds);
});

test('an empty list unpins every top', async () => {
  const { topIds, setPins, readPins } = await createCollection(1);
  await setPins(topIds);
  await setPins([]);
  assert.deepEqual(await readPins(), []);
});

test('a replay skips a deleted top', async () => {
  const { topIds, setPins, readPins } = await createCollection(2);
  await setPins(topIds);
  await db.doc(`tops/${topIds[0]}`).delete();
  assert.deepEqual(await setPins(topIds), { topIds: [topIds[1]] });
  assert.deepEqual(await readPins(), [topIds[1]]);
});

test("another player's top is refused", async () => {
  const [caller, other] = await Promise.all([createCollection(1), createCollection(1)]);
  await assertRefusal(caller.setPins([...caller.topIds, ...other.topIds]), Reason.NOT_OWNER);
  assert.deepEqual([await caller.readPins(), await other.readPins()], [[], []]);
});

test('duplicate ids are refused', async () => {
  const { topIds, setPins } = await createCollection(1);
  await assertRefusal(setPins([...topIds, ...topIds]), Reason.INVALID_INPUT);
});

test('concurrent calls with disjoint lists leave exactly one list pinned', async () => {
  const { topIds, setPins, readPins } = await createCollection(9);
  const lists = [0, 3, 6].map((startIndex) => topIds.slice(startIndex, startIndex + 3));
  await Promise.all(lists.map(setPins));
  const pinnedIds = await readPins();
  assert.deepEqual(
    pinnedIds,
    lists.find((list) => list.includes(pinnedIds[0])),
  );
});
