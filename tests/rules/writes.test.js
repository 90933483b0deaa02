import { after, describe, test } from 'node:test';
import { assertFails } from '@firebase/rules-unit-testing';
import { deleteDoc, doc, setDoc, updateDoc } from 'firebase/firestore';
import { createRulesEnvironment, SERVER_ONLY_COLLECTIONS } from '../support/rulesEnvironment.js';

const SERVER_WRITTEN_COLLECTIONS = [
  'players',
  'sessions',
  'venues',
  'venuePhotos',
  'venueReviews',
  'battles',
  'invitations',
  'genStats',
  'matchRecords',
  'badges',
  ...SERVER_ONLY_COLLECTIONS,
];

const { createAccount, seedDocument, cleanUp } = await createRulesEnvironment();
after(cleanUp);

for (const name of SERVER_WRITTEN_COLLECTIONS) {
  describe(name, () => {
    test("denies creating the player's own document", async () => {
      const { id, active } = await createAccount();
      await assertFails(setDoc(doc(active, name, id), { playerId: id }));
    });

    test("denies updating or deleting the player's own document", async () => {
      const { id, active } = await createAccount();
      await seedDocument(`${name}/${id}`, { playerId: id, hostId: id, participantIds: [id] });
      await assertFails(updateDoc(doc(active, name, id), { createdAt: 0 }));
      await assertFails(deleteDoc(doc(active, name, id)));
    });
  });
}

describe('accounts', () => {
  test('denies the owner every write', async () => {
    const { id, active } = await createAccount();
    await assertFails(setDoc(doc(active, 'accounts', `${id}-copy`), { isDiscoverable: true }));
    await assertFails(updateDoc(doc(active, 'accounts', id), { isDiscoverable: true }));
    await assertFails(deleteDoc(doc(active, 'accounts', id)));
  });

  test('denies a revoked device changing activeSessionId', async () => {
    const { id, revoked } = await createAccount();
    await assertFails(updateDoc(doc(revoked, 'accounts', id), { activeSessionId: 'previous' }));
  });
});
