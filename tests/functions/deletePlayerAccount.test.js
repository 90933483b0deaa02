import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { DELETION_TIMEOUT_MS } from '../../functions/accountDeletion/deletePlayerAccount.js';
import {
  deletePlayerAccount,
  finishAccountDeletions,
} from '../../functions/accountDeletion/index.js';
import { startAccountDeletion } from '../../functions/accountDeletion/startAccountDeletion.js';
import { Reason } from '../../functions/domain/index.js';
import { claimSession } from '../../functions/sessions/index.js';
import { assertRefusal } from '../support/assertRefusal.js';
import { db, readDocument, writeDocuments } from '../support/db.js';
import { buildTop } from '../support/testData.js';
import { auth, createDeletionFixture } from '../support/testDeletion.js';
import { MEDIA_URL, uploadPhoto } from '../support/testMedia.js';
import {
  closeTestClients,
  createGoogleClient,
  createTestPlayer,
  createTestSession,
} from '../support/testPlayers.js';

after(closeTestClients);

test('the callable deletes the profile, tops, photos and Auth user, and can be retried', async () => {
  const player = await createTestPlayer();
  const top = buildTop(player.id, { photoKey: await uploadPhoto(player) });
  await writeDocuments(db, 'tops', [top]);
  await player.call('deletePlayerAccount');
  await player.call('deletePlayerAccount');
  for (const path of [
    `accounts/${player.id}`,
    `players/${player.id}`,
    `sessions/${player.sessionId}`,
    `tops/${top.id}`,
  ]) {
    assert.equal(await readDocument(db, path), undefined, path);
  }
  assert.equal((await fetch(`${MEDIA_URL}/${top.photoKey}`)).status, 404);
  await assert.rejects(auth.getUser(player.id), { code: 'auth/user-not-found' });
});

test("a deleted user's ID tokens recreate nothing", async () => {
  const client = await createTestSession();
  const googleClient = await createGoogleClient({ email: client.email });
  await client.call('deletePlayerAccount');
  await assertRefusal(
    googleClient.call('claimSession', { deviceId: 'device' }),
    Reason.UNAUTHENTICATED,
  );
  await assertRefusal(
    client.call('createPlayerProfile', { nickname: '阿陀', county: 'LIE' }),
    Reason.SESSION_REVOKED,
  );
  assert.equal(await readDocument(db, `accounts/${client.id}`), undefined);
});

test('the same Google account and nickname can register again as a new player', async () => {
  const { id, email, nickname, call } = await createTestPlayer();
  await call('deletePlayerAccount');
  assert.notEqual((await createTestPlayer({ email, nickname })).id, id);
});

test('refuses a revoked session and a token without a session', async () => {
  const revokedClient = await createTestSession();
  await createTestSession({ email: revokedClient.email });
  for (const client of [revokedClient, await createGoogleClient()]) {
    await assertRefusal(client.call('deletePlayerAccount'), Reason.SESSION_REVOKED);
  }
});

test('a started deletion revokes the session with its reason and refuses a new one', async () => {
  const { player } = await createDeletionFixture();
  await startAccountDeletion(player);
  const { revoked, revokedReason } = await readDocument(player.db, `sessions/${player.sessionId}`);
  assert.deepEqual([revoked, revokedReason], [true, 'ACCOUNT_DELETED']);
  await assert.rejects(claimSession(player, { deviceId: 'device' }), {
    reason: Reason.ACCOUNT_DELETION_IN_PROGRESS,
  });
});

test('the job finishes an interrupted deletion after the timeout, and no other account', async () => {
  const { player, opponent } = await createDeletionFixture();
  const hasAccount = async ({ playerId }) =>
    (await player.db.doc(`accounts/${playerId}`).get()).exists;
  const failingAuth = { deleteUser: () => Promise.reject(new Error('Auth is unavailable.')) };
  await assert.rejects(deletePlayerAccount({ ...player, auth: failingAuth }), /unavailable/);
  await finishAccountDeletions({ db: player.db, auth, nowMs: player.nowMs });
  assert.equal(await hasAccount(player), true);
  await finishAccountDeletions({ db: player.db, auth, nowMs: player.nowMs + DELETION_TIMEOUT_MS });
  assert.deepEqual([await hasAccount(player), await hasAccount(opponent)], [false, true]);
  await assert.rejects(auth.getUser(player.playerId), { code: 'auth/user-not-found' });
});
