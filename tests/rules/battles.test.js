import { after, describe, test } from 'node:test';
import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import {
  collection,
  doc,
  documentId,
  getDoc,
  getDocs,
  limit,
  orderBy,
  query,
  updateDoc,
  where,
} from 'firebase/firestore';
import { ACTIVE_BATTLE_STATES } from '../../functions/domain/index.js';
import { createRulesEnvironment } from '../support/rulesEnvironment.js';
import { createUniqueId } from '../support/testData.js';

const { createAccount, seedDocument, cleanUp } = await createRulesEnvironment();
const [owner, inviter, other] = await Promise.all([1, 2, 3].map(() => createAccount()));
after(cleanUp);

const participantFilter = where('participantIds', 'array-contains', owner.id);
const OWN_QUERIES = {
  'active battles': [
    'battles',
    participantFilter,
    where('state', 'in', ACTIVE_BATTLE_STATES),
    orderBy('deadlineAt'),
    limit(50),
  ],
  'ended battles': [
    'battles',
    participantFilter,
    where('endedAt', '>', 0),
    orderBy('endedAt', 'desc'),
    limit(10),
  ],
  'received invitations': [
    'invitations',
    where('inviteeId', '==', owner.id),
    where('status', '==', 'PENDING'),
  ],
  'sent invitations': [
    'invitations',
    where('inviterId', '==', owner.id),
    where('battleId', '==', 'battle'),
  ],
};
const runQuery = (client, [name, ...constraints]) =>
  getDocs(query(collection(client, name), ...constraints));

for (const [label, definition] of Object.entries(OWN_QUERIES)) {
  test(`only the player's active session lists their ${label}`, async () => {
    await assertSucceeds(runQuery(owner.active, definition));
    await assertFails(runQuery(owner.revoked, definition));
    await assertFails(runQuery(other.active, definition));
  });
}

test("denies listing all of a battle's invitations", () =>
  assertFails(runQuery(owner.active, ['invitations', where('battleId', '==', 'battle')])));

test('only its two players read an invitation, and the invitee cannot answer it directly', async () => {
  const path = `invitations/battle_${owner.id}`;
  await seedDocument(path, { inviterId: inviter.id, inviteeId: owner.id, status: 'PENDING' });
  await assertSucceeds(getDoc(doc(owner.active, path)));
  await assertSucceeds(getDoc(doc(inviter.active, path)));
  await assertFails(getDoc(doc(other.active, path)));
  await assertFails(updateDoc(doc(owner.active, path), { status: 'ACCEPTED' }));
});

test("allows listing participants' stats by id", () =>
  assertSucceeds(
    runQuery(owner.active, [
      'genStats',
      where(documentId(), 'in', [`${owner.id}_X`, `${other.id}_X`]),
    ]),
  ));

describe('a player whom the owner has blocked', async () => {
  const blocked = await createAccount();
  await seedDocument(`incomingBlocks/${blocked.id}`, { blockerIds: [owner.id] });

  async function readBattleOf(participants) {
    const path = `battles/${createUniqueId()}`;
    await seedDocument(path, { participantIds: participants.map(({ id }) => id) });
    return getDoc(doc(blocked.active, path));
  }

  test("cannot read the owner's battle", () => assertFails(readBattleOf([other, owner])));
  test('reads a battle that they share', () => assertSucceeds(readBattleOf([owner, blocked])));
  test("reads another player's battle", () => assertSucceeds(readBattleOf([other])));
});
