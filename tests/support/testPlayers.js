import { deleteApp, initializeApp } from 'firebase/app';
import {
  connectAuthEmulator,
  getAuth,
  GoogleAuthProvider,
  signInWithCredential,
  signInWithCustomToken,
} from 'firebase/auth';
import { connectFirestoreEmulator, getFirestore } from 'firebase/firestore';
import { connectFunctionsEmulator, getFunctions, httpsCallable } from 'firebase/functions';
import { FUNCTIONS_REGION } from '../../functions/domain/index.js';
import { AUTH_URL, FIRESTORE_URL, FUNCTIONS_URL, PROJECT_ID } from './emulators.js';
import { createUniqueId } from './testData.js';

const openApps = [];

/** A signed-out client with its own Firebase app, like one device. */
export function createTestClient() {
  const app = initializeApp({ projectId: PROJECT_ID, apiKey: 'demo-key' }, createUniqueId());
  openApps.push(app);
  const auth = getAuth(app);
  const firestore = getFirestore(app);
  const functions = getFunctions(app, FUNCTIONS_REGION);
  connectAuthEmulator(auth, AUTH_URL.origin, { disableWarnings: true });
  connectFirestoreEmulator(firestore, FIRESTORE_URL.hostname, Number(FIRESTORE_URL.port));
  connectFunctionsEmulator(functions, FUNCTIONS_URL.hostname, Number(FUNCTIONS_URL.port));
  const call = async (name, input) => (await httpsCallable(functions, name)(input)).data;
  return { auth, firestore, db: firestore, functions, call };
}

/** A client signed in with Google that has not claimed a session. */
export async function createGoogleClient({ email = `${createUniqueId()}@example.com` } = {}) {
  const client = createTestClient();
  const idToken = JSON.stringify({ sub: email, email, email_verified: true });
  const { user } = await signInWithCredential(client.auth, GoogleAuthProvider.credential(idToken));
  return { ...client, id: user.uid, email };
}

/** A client that holds the account's session, taking it from any other device. No profile. */
export async function createTestSession({ email, deviceId = createUniqueId() } = {}) {
  const client = await createGoogleClient({ email });
  const { sessionId, customToken } = await client.call('claimSession', {
    deviceId,
    shouldRevokeActiveSession: true,
  });
  await signInWithCustomToken(client.auth, customToken);
  return { ...client, deviceId, sessionId };
}

/**
 * A client with a session and a profile. `isDiscoverable` left undefined leaves the question
 * unanswered.
 */
export async function createTestPlayer({
  nickname = createUniqueId(),
  county = 'TPE',
  email,
  deviceId,
  isDiscoverable,
} = {}) {
  const client = await createTestSession({ email, deviceId });
  const player = await client.call('createPlayerProfile', { nickname, county });
  if (isDiscoverable !== undefined) await client.call('setDiscoverable', { isDiscoverable });
  return { ...client, nickname: player.nickname, county };
}

/** Call after a file's tests: an open Firestore connection keeps the process alive. */
export async function closeTestClients() {
  await Promise.all(openApps.splice(0).map((app) => deleteApp(app)));
}
