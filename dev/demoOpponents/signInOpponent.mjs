import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { FUNCTIONS_REGION } from '@gatuo/functions/domain';
import { initializeApp } from 'firebase/app';
import {
  connectAuthEmulator,
  getAuth,
  GoogleAuthProvider,
  signInWithCredential,
  signInWithCustomToken,
} from 'firebase/auth';
import { connectFunctionsEmulator, getFunctions, httpsCallable } from 'firebase/functions';

import { importGoogleUsers } from '../demoData/testLogins.mjs';

const { emulators } = JSON.parse(readFileSync(new URL('../../firebase.json', import.meta.url)));

/** Signs in and claims the session as the app does. Returns `callFunction(name, input)`. */
export async function signInOpponent({ auth, db, host }, playerId) {
  const email = `${playerId}@example.com`;
  const { notFound } = await auth.getUsers([{ uid: playerId }]);
  if (notFound.length > 0) await importGoogleUsers(auth, [{ id: playerId, email }]);

  const app = initializeApp({ projectId: db.projectId, apiKey: 'demo-api-key' }, randomUUID());
  const clientAuth = getAuth(app);
  const functions = getFunctions(app, FUNCTIONS_REGION);
  connectAuthEmulator(clientAuth, `http://${host}:${emulators.auth.port}`, {
    disableWarnings: true,
  });
  connectFunctionsEmulator(functions, host, emulators.functions.port);
  const callFunction = async (name, input) => (await httpsCallable(functions, name)(input)).data;

  const idToken = JSON.stringify({ sub: email, email, email_verified: true });
  await signInWithCredential(clientAuth, GoogleAuthProvider.credential(idToken));
  const { customToken } = await callFunction('claimSession', {
    deviceId: 'demo-opponent',
    shouldRevokeActiveSession: true,
  });
  await signInWithCustomToken(clientAuth, customToken);
  return callFunction;
}
