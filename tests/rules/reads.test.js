import { after, describe, test } from 'node:test';
import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { collection, doc, getDoc, getDocs, query, where } from 'firebase/firestore';
import { createRulesEnvironment, SERVER_ONLY_COLLECTIONS } from '../support/rulesEnvironment.js';

const LISTABLE_COLLECTIONS = ['players', 'tops', 'genStats', 'matchRecords', 'badges'];

const { createAccount, seedDocument, signedOut, cleanUp } = await createRulesEnvironment();
const owner = await createAccount();
const other = await createAccount();
after(cleanUp);

const getDocument = (client, path) => getDoc(doc(client, path));
const listDocuments = (client, name, ...filters) =>
  getDocs(query(collection(client, name), ...filters));

for (const name of [...LISTABLE_COLLECTIONS, 'venues', 'battles']) {
  describe(`${name}: get`, () => {
    const path = `${name}/${owner.id}`;

    test('allows any active player', async () => {
      await seedDocument(path, { participantIds: [owner.id] });
      await assertSucceeds(getDocument(other.active, path));
    });
    test('allows a document that does not exist yet', () =>
      assertSucceeds(getDocument(other.active, `${name}/${other.id}`)));
    test('denies a signed-out client', () => assertFails(getDocument(signedOut, path)));
    test('denies a token without a session', () =>
      assertFails(getDocument(owner.withoutSession, path)));
    test('acceptance check 9: denies a revoked session', () =>
      assertFails(getDocument(owner.revoked, path)));
  });
}

for (const name of LISTABLE_COLLECTIONS) {
  describe(`${name}: list`, () => {
    test('allows an active player', () => assertSucceeds(listDocuments(owner.active, name)));
    test('denies a revoked session', () => assertFails(listDocuments(owner.revoked, name)));
  });
}

describe('venues: list', () => {
  const listByStatus = (client, status) =>
    listDocuments(client, 'venues', where('status', '==', status));

  test('allows active venues', () => assertSucceeds(listByStatus(owner.active, 'ACTIVE')));
  test('denies hidden venues', () => assertFails(listByStatus(owner.active, 'HIDDEN')));
  test('denies a query without a status', () => assertFails(listDocuments(owner.active, 'venues')));
  test('denies a revoked session', () => assertFails(listByStatus(owner.revoked, 'ACTIVE')));
});

describe('battles: list', () => {
  const ownerFilter = where('participantIds', 'array-contains', owner.id);

  test("allows a player's own battles", () =>
    assertSucceeds(listDocuments(owner.active, 'battles', ownerFilter)));
  test("denies another player's battles", () =>
    assertFails(listDocuments(other.active, 'battles', ownerFilter)));
  test("denies a venue's battles", () =>
    assertFails(listDocuments(owner.active, 'battles', where('venueId', '==', 'venue'))));
  test('denies a revoked session', () =>
    assertFails(listDocuments(owner.revoked, 'battles', ownerFilter)));
});

describe('accounts', () => {
  const path = `accounts/${owner.id}`;

  test('allows the active owner', () => assertSucceeds(getDocument(owner.active, path)));
  test('allows the owner when revoked', () => assertSucceeds(getDocument(owner.revoked, path)));
  test('denies another player', () => assertFails(getDocument(other.active, path)));
  test('denies listing', () => assertFails(listDocuments(owner.active, 'accounts')));
});

test('a token without a session does not match a null activeSessionId', async () => {
  const account = await createAccount({ activeSessionId: null });
  await assertFails(getDocument(account.withoutSession, `players/${account.id}`));
});

describe('sessions', () => {
  const path = 'sessions/session';

  test('allows the owner, even when revoked', async () => {
    await seedDocument(path, { playerId: owner.id, revoked: true });
    await assertSucceeds(getDocument(owner.active, path));
    await assertSucceeds(getDocument(owner.revoked, path));
  });
  test('denies another player and a signed-out client', async () => {
    await seedDocument(path, { playerId: owner.id, revoked: false });
    await assertFails(getDocument(other.active, path));
    await assertFails(getDocument(signedOut, path));
  });
  test('allows only a signed-in client to get a missing session', async () => {
    await assertSucceeds(getDocument(owner.revoked, 'sessions/missing'));
    await assertFails(getDocument(signedOut, 'sessions/missing'));
  });
  test('denies listing', () =>
    assertFails(listDocuments(owner.active, 'sessions', where('playerId', '==', owner.id))));
});

for (const name of SERVER_ONLY_COLLECTIONS) {
  test(`${name}: denies reads, even of the player's own document`, async () => {
    await seedDocument(`${name}/${owner.id}`, { playerId: owner.id });
    await assertFails(getDocument(owner.active, `${name}/${owner.id}`));
    await assertFails(listDocuments(owner.active, name));
  });
}
