import assert from 'node:assert/strict';
import { after, describe, test } from 'node:test';
import { assertFails } from '@firebase/rules-unit-testing';
import { collection, doc, getDoc, getDocs, query, where } from 'firebase/firestore';
import { createRulesEnvironment } from '../support/rulesEnvironment.js';

const { createAccount, seedDocument, signedOut, cleanUp } = await createRulesEnvironment();
const author = await createAccount();
const other = await createAccount();
after(cleanUp);

for (const [name, authorField] of [
  ['venuePhotos', 'uploaderId'],
  ['venueReviews', 'playerId'],
]) {
  await seedDocument(`${name}/stored`, { venueId: 'venue', [authorField]: author.id });

  describe(name, () => {
    const listAtVenue = (client, ...filters) =>
      getDocs(query(collection(client, name), where('venueId', '==', 'venue'), ...filters));
    const authorFilter = where(authorField, '==', author.id);

    test("allows the author's query", async () =>
      assert.equal((await listAtVenue(author.active, authorFilter)).size, 1));
    test("denies a query for another player's documents", () =>
      assertFails(listAtVenue(other.active, authorFilter)));
    test("denies a query for all of a venue's documents", () =>
      assertFails(listAtVenue(author.active)));
    test('denies a revoked session', () => assertFails(listAtVenue(author.revoked, authorFilter)));
    test('denies a signed-out client', () => assertFails(listAtVenue(signedOut, authorFilter)));
    test('denies a get whether or not the document exists', async () => {
      await assertFails(getDoc(doc(other.active, name, 'stored')));
      await assertFails(getDoc(doc(other.active, name, 'missing')));
    });
  });
}
