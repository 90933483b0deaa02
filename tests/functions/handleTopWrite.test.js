import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { deleteDoc, doc, runTransaction } from 'firebase/firestore';
import { handleTopWrite } from '../../functions/tops/index.js';
import { createIsolatedDb, db, readDocument, writeDocuments } from '../support/db.js';
import { buildTop, createUniqueId } from '../support/testData.js';
import { uploadPhoto } from '../support/testMedia.js';
import { closeTestClients, createTestPlayer } from '../support/testPlayers.js';
import { waitUntil } from '../support/waitUntil.js';

after(closeTestClients);

// No trigger runs in this project, so each test delivers the events itself.
const isolatedDb = createIsolatedDb();
const deliverEvent = (before, after) =>
  handleTopWrite({ db: isolatedDb }, { id: (after ?? before).id, before, after });

async function seedMedia(ownerId, referencedBy = null) {
  const id = randomUUID();
  await writeDocuments(isolatedDb, 'media', [{ id, ownerId, referencedBy }]);
  return id;
}
const readMedia = (key) => readDocument(isolatedDb, `media/${key}`);

test("a client's create and delete update the player and delete the photo", async () => {
  const player = await createTestPlayer();
  const { id, ...fields } = buildTop(player.id, { photoKey: await uploadPhoto(player) });
  const topRef = doc(player.firestore, 'tops', id);
  const readPlayer = () => readDocument(db, `players/${player.id}`);

  await runTransaction(player.firestore, async (transaction) => {
    if (!(await transaction.get(topRef)).exists()) transaction.set(topRef, fields);
  });
  await waitUntil(async () => (await readPlayer()).topCount === 1);
  assert.deepEqual((await readPlayer()).generations, ['X']);

  await deleteDoc(topRef);
  await waitUntil(async () => (await readDocument(db, `media/${fields.photoKey}`)).isRemoved);
  assert.equal((await readPlayer()).topCount, 0);
  assert.equal(await readDocument(db, `mediaFiles/${fields.photoKey}_full`), undefined);
});

test('the generation with most tops comes first, also in the stored position', async () => {
  const id = createUniqueId();
  const tops = ['X', 'WOOD', 'WOOD'].map((generation) => buildTop(id, { generation }));
  await writeDocuments(isolatedDb, 'players', [{ id }]);
  await writeDocuments(isolatedDb, 'playerLocations', [{ id }]);
  await writeDocuments(isolatedDb, 'tops', tops);
  await deliverEvent(undefined, tops[0]);
  const generations = ['WOOD', 'X'];
  assert.deepEqual(await readDocument(isolatedDb, `players/${id}`), {
    generations,
    topCount: 3,
    topCounts: { WOOD: 2, OLD: 0, METAL: 0, BURST: 0, X: 1 },
  });
  assert.deepEqual(await readDocument(isolatedDb, `playerLocations/${id}`), { generations });
});

test('a deleted player is not recreated', async () => {
  const top = buildTop(createUniqueId());
  await deliverEvent(top, undefined);
  assert.equal(await readDocument(isolatedDb, `players/${top.ownerId}`), undefined);
});

test('a pin change leaves the player unchanged', async () => {
  const top = buildTop(createUniqueId());
  await writeDocuments(isolatedDb, 'players', [{ id: top.ownerId, topCount: 7 }]);
  await deliverEvent(top, { ...top, pinned: true, pinIndex: 0 });
  assert.deepEqual(await readDocument(isolatedDb, `players/${top.ownerId}`), { topCount: 7 });
});

test('a replaced photo is deleted when the events arrive out of order', async () => {
  const ownerId = createUniqueId();
  const original = buildTop(ownerId, { photoKey: await seedMedia(ownerId) });
  const edited = { ...original, photoKey: await seedMedia(ownerId) };
  await writeDocuments(isolatedDb, 'tops', [edited]);
  await deliverEvent(original, edited);
  await deliverEvent(undefined, original);
  assert.deepEqual(await readMedia(original.photoKey), { isRemoved: true });
  assert.equal((await readMedia(edited.photoKey)).referencedBy, `tops/${edited.id}`);
});

test('deleting a top keeps a photo that another document holds', async () => {
  const ownerId = createUniqueId();
  const photoKey = await seedMedia(ownerId, 'venuePhotos/photo');
  await deliverEvent(buildTop(ownerId, { photoKey }), undefined);
  assert.deepEqual(await readMedia(photoKey), { ownerId, referencedBy: 'venuePhotos/photo' });
});

test('of two tops with one key, only the first keeps it', async () => {
  const ownerId = createUniqueId();
  const photoKey = await seedMedia(ownerId);
  const tops = [buildTop(ownerId, { photoKey }), buildTop(ownerId, { photoKey })];
  await writeDocuments(isolatedDb, 'tops', tops);
  for (const top of tops) await deliverEvent(undefined, top);
  const storedTops = await Promise.all(
    tops.map(({ id }) => readDocument(isolatedDb, `tops/${id}`)),
  );
  assert.deepEqual(
    storedTops.map((top) => top.photoKey),
    [photoKey, null],
  );
});
