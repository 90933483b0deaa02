import { randomUUID } from 'node:crypto';
import { after, describe, test } from 'node:test';
import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { deleteDoc, deleteField, doc, setDoc, updateDoc } from 'firebase/firestore';
import {
  GENERATIONS,
  MAX_TOPS_PER_PLAYER,
  PARTS_TEXT_MAX_LENGTH,
  TOP_NAME_MAX_LENGTH,
} from '../../functions/domain/index.js';
import { createRulesEnvironment } from '../support/rulesEnvironment.js';
import { buildTop } from '../support/testData.js';

const { createAccount, seedDocument, cleanUp } = await createRulesEnvironment();
after(cleanUp);

async function createPlayer(topCount = 0) {
  const account = await createAccount();
  await seedDocument(`players/${account.id}`, { topCount });
  return account;
}

const owner = await createPlayer();
const other = await createPlayer();

function createTop(overrides, client = owner.active) {
  const { id, ...fields } = buildTop(owner.id, overrides);
  return setDoc(doc(client, 'tops', id), fields);
}

async function seedTop(overrides) {
  const { id, ...fields } = buildTop(owner.id, overrides);
  await seedDocument(`tops/${id}`, fields);
  return id;
}

const updateTop = async (changes, client = owner.active) =>
  updateDoc(doc(client, 'tops', await seedTop()), changes);

async function seedMedia(fields) {
  const key = randomUUID();
  await seedDocument(`media/${key}`, fields);
  return key;
}

const VALID_CONTENT = {
  'the longest Chinese partsText': { partsText: '陀'.repeat(PARTS_TEXT_MAX_LENGTH) },
  'the longest emoji partsText': { partsText: '🌀'.repeat(PARTS_TEXT_MAX_LENGTH) },
  'a multi-line partsText': { partsText: '上蓋\n固鎖\n軸心' },
  'the longest emoji name': { name: '🌀'.repeat(TOP_NAME_MAX_LENGTH) },
  ...Object.fromEntries(GENERATIONS.map((generation) => [generation, { generation }])),
};
const INVALID_FIELDS = {
  'an overlong Chinese partsText': { partsText: '陀'.repeat(PARTS_TEXT_MAX_LENGTH + 1) },
  'an overlong emoji partsText': { partsText: '🌀'.repeat(PARTS_TEXT_MAX_LENGTH + 1) },
  'an overlong name': { name: '陀'.repeat(TOP_NAME_MAX_LENGTH + 1) },
  'a blank name': { name: ' ' },
  'a multi-line name': { name: 'a\nb' },
  'an unknown generation': { generation: 'Y' },
  'a pin': { pinned: true },
  'a pinIndex': { pinIndex: 0 },
  'another ownerId': { ownerId: other.id },
  'a non-numeric createdAt': { createdAt: 'today' },
  'an undeclared field': { points: 1 },
  'an unknown photoKey': { photoKey: randomUUID() },
  'a removed photoKey': { photoKey: await seedMedia({ isRemoved: true }) },
  "another player's photoKey": {
    photoKey: await seedMedia({ ownerId: other.id, referencedBy: null }),
  },
  'a photoKey in use': {
    photoKey: await seedMedia({ ownerId: owner.id, referencedBy: 'venues/venue' }),
  },
};

for (const [operation, writeTop] of Object.entries({ create: createTop, update: updateTop })) {
  describe(`tops: ${operation}`, () => {
    for (const [description, fields] of Object.entries(VALID_CONTENT)) {
      test(`allows ${description}`, () => assertSucceeds(writeTop(fields)));
    }
    for (const [description, fields] of Object.entries(INVALID_FIELDS)) {
      test(`denies ${description}`, () => assertFails(writeTop(fields)));
    }
    test("allows the owner's unreferenced photoKey", async () => {
      const photoKey = await seedMedia({ ownerId: owner.id, referencedBy: null });
      await assertSucceeds(writeTop({ photoKey }));
    });
    test('denies another player', () => assertFails(writeTop({ name: 'a' }, other.active)));
    test('denies a revoked session', () => assertFails(writeTop({ name: 'a' }, owner.revoked)));
  });
}

test('a create is denied once topCount has reached the limit', async () => {
  const belowLimit = await createPlayer(MAX_TOPS_PER_PLAYER - 1);
  const atLimit = await createPlayer(MAX_TOPS_PER_PLAYER);
  await assertSucceeds(createTop({ ownerId: belowLimit.id }, belowLimit.active));
  await assertFails(createTop({ ownerId: atLimit.id }, atLimit.active));
});

test('a create requires a profile', async () => {
  const { id, active } = await createAccount();
  await assertFails(createTop({ ownerId: id }, active));
});

test('an update cannot delete a field', () => assertFails(updateTop({ photoKey: deleteField() })));

test('a pinned top can be edited but not unpinned', async () => {
  const topRef = doc(owner.active, 'tops', await seedTop({ pinned: true, pinIndex: 0 }));
  await assertSucceeds(updateDoc(topRef, { name: 'a' }));
  await assertFails(updateDoc(topRef, { pinned: false, pinIndex: null }));
});

test('only the active owner deletes a top, also repeatedly', async () => {
  const id = await seedTop();
  await assertFails(deleteDoc(doc(other.active, 'tops', id)));
  await assertFails(deleteDoc(doc(owner.revoked, 'tops', id)));
  await assertSucceeds(deleteDoc(doc(owner.active, 'tops', id)));
  await assertSucceeds(deleteDoc(doc(owner.active, 'tops', id)));
});
