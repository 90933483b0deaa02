import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { doc, getDocFromServer, onSnapshot } from 'firebase/firestore';
import { Reason } from '../../functions/domain/index.js';
import { createAccountDocument } from '../../functions/sessions/createAccountDocument.js';
import { endSession } from '../../functions/sessions/endSession.js';
import { assertRefusal } from '../support/assertRefusal.js';
import { db, readDocument } from '../support/db.js';
import { createRandomPosition } from '../support/testData.js';
import {
  closeTestClients,
  createGoogleClient,
  createTestClient,
  createTestPlayer,
  createTestSession,
} from '../support/testPlayers.js';

after(closeTestClients);

function waitForRevocation({ firestore, sessionId }) {
  return new Promise((resolve, reject) => {
    const handleSnapshot = (snapshot) => snapshot.get('revoked') && resolve(snapshot.data());
    onSnapshot(doc(firestore, 'sessions', sessionId), handleSnapshot, reject);
  });
}

test('the first claim creates an account that is not discoverable', async () => {
  const { id, firestore, sessionId, deviceId } = await createTestSession();
  const account = await getDocFromServer(doc(firestore, 'accounts', id));
  assert.deepEqual(account.data(), {
    ...createAccountDocument(),
    isDiscoverable: false,
    hasAnsweredDiscoverability: false,
    activeSessionId: sessionId,
    activeDeviceId: deviceId,
  });
});

test('a second device is warned and the first keeps its session', async () => {
  const firstDevice = await createTestSession();
  const secondDevice = await createGoogleClient({ email: firstDevice.email });
  const result = await secondDevice.call('claimSession', { deviceId: 'second' });
  assert.deepEqual(result, { status: 'ACTIVE_ON_OTHER_DEVICE' });
  assert.equal((await readDocument(db, `sessions/${firstDevice.sessionId}`)).revoked, false);
});

test('the same device claims again without a warning and keeps its settings', async () => {
  const { id, email, deviceId } = await createTestPlayer({ isDiscoverable: true });
  const restartedDevice = await createGoogleClient({ email });
  assert.equal((await restartedDevice.call('claimSession', { deviceId })).status, 'CLAIMED');
  assert.equal((await readDocument(db, `accounts/${id}`)).isDiscoverable, true);
});

test("acceptance check 9: signing in on device 2 reaches device 1's listener", async () => {
  const firstDevice = await createTestSession();
  const [session] = await Promise.all([
    waitForRevocation(firstDevice),
    createTestSession({ email: firstDevice.email }),
  ]);
  assert.equal(session.deviceId, firstDevice.deviceId);
});

test('acceptance check 9: callables and rules refuse device 1 and accept device 2', async () => {
  const firstDevice = await createTestPlayer();
  const secondDevice = await createTestSession({ email: firstDevice.email });
  const readProfile = ({ firestore, id }) => getDocFromServer(doc(firestore, 'players', id));

  await assertRefusal(
    firstDevice.call('searchNearby', createRandomPosition()),
    Reason.SESSION_REVOKED,
  );
  await assertRefusal(firstDevice.call('endSession'), Reason.SESSION_REVOKED);
  await assert.rejects(readProfile(firstDevice), { code: 'permission-denied' });
  assert.equal((await readProfile(secondDevice)).get('nickname'), firstDevice.nickname);
});

test('a revoked device cannot reclaim the session without Google', async () => {
  const { email, deviceId, call } = await createTestSession();
  await createTestSession({ email });
  await assertRefusal(
    call('claimSession', { deviceId, shouldRevokeActiveSession: true }),
    Reason.UNAUTHENTICATED,
  );
});

test('two simultaneous claims leave one unrevoked session', async () => {
  const { id, email } = await createGoogleClient();
  await Promise.all([createTestSession({ email }), createTestSession({ email })]);
  const sessions = await db.collection('sessions').where('playerId', '==', id).get();
  const { activeSessionId } = await readDocument(db, `accounts/${id}`);
  const unrevokedIds = sessions.docs
    .filter((session) => !session.get('revoked'))
    .map((session) => session.id);
  assert.deepEqual(unrevokedIds, [activeSessionId]);
});

test('a signed-out caller is refused', async () => {
  await assertRefusal(
    createTestClient().call('claimSession', { deviceId: 'device' }),
    Reason.UNAUTHENTICATED,
  );
});

test('a Google token without a claimed session is refused', async () => {
  const { call } = await createGoogleClient();
  await assertRefusal(call('endSession'), Reason.SESSION_REVOKED);
});

test('claimSession refuses invalid input', async () => {
  const { call } = await createGoogleClient();
  const invalidInputs = [
    null,
    'device',
    [],
    { deviceId: 'a/b' },
    { deviceId: 7 },
    { deviceId: 'device', shouldRevokeActiveSession: 'true' },
  ];
  for (const input of invalidInputs) {
    await assertRefusal(call('claimSession', input), Reason.INVALID_INPUT);
  }
});

test('endSession deletes the position and refuses further calls', async () => {
  const { id, call } = await createTestPlayer({ isDiscoverable: true });
  await call('searchNearby', createRandomPosition());
  await call('endSession');
  assert.equal(await readDocument(db, `playerLocations/${id}`), undefined);
  await assertRefusal(call('searchNearby', createRandomPosition()), Reason.SESSION_REVOKED);
});

test('after endSession another device gets no warning', async () => {
  const { email, call } = await createTestSession();
  await call('endSession');
  const secondDevice = await createGoogleClient({ email });
  assert.equal((await secondDevice.call('claimSession', { deviceId: 'second' })).status, 'CLAIMED');
});

test("an endSession in flight does not end another device's session", async () => {
  const { id, email, sessionId } = await createTestSession();
  const secondDevice = await createTestSession({ email });
  await endSession({ db, playerId: id, sessionId });
  assert.equal((await readDocument(db, `accounts/${id}`)).activeSessionId, secondDevice.sessionId);
});
