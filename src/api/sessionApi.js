import { ClaimStatus } from '@gatuo/functions/domain';
import {
  GoogleAuthProvider,
  onAuthStateChanged,
  signInWithCredential,
  signInWithCustomToken,
  signOut,
} from 'firebase/auth';
import { doc } from 'firebase/firestore';

import { fetchDocument, watchDocument } from './firestore.js';
import { awaitRequest, createCallable } from './request.js';

const requestSessionClaim = createCallable('claimSession');

export const endSession = createCallable('endSession');

export async function signInWithGoogleToken({ auth }, idToken) {
  await awaitRequest(signInWithCredential(auth, GoogleAuthProvider.credential(idToken)));
}

/** Returns `{ playerId, sessionId }`, or null when the account is active on another device. */
export async function claimSession(firebase, { deviceId, shouldRevokeActiveSession }) {
  const claim = await requestSessionClaim(firebase, { deviceId, shouldRevokeActiveSession });
  if (claim.status === ClaimStatus.ACTIVE_ON_OTHER_DEVICE) return null;
  const { user } = await awaitRequest(signInWithCustomToken(firebase.auth, claim.customToken));
  return { playerId: user.uid, sessionId: claim.sessionId };
}

/** True when the app stopped after the Google sign-in and before the session's own sign-in. */
export async function hasUnclaimedGoogleSignIn({ auth }) {
  await auth.authStateReady();
  if (!auth.currentUser) return false;
  const { signInProvider } = await awaitRequest(auth.currentUser.getIdTokenResult());
  return signInProvider === GoogleAuthProvider.PROVIDER_ID;
}

export function signOutOfFirebase({ auth }) {
  return signOut(auth);
}

export function watchAuthUserId({ auth }, onChange) {
  return onAuthStateChanged(auth, (user) => onChange(user?.uid ?? null));
}

export function fetchSession({ db }, sessionId) {
  return fetchDocument(doc(db, 'sessions', sessionId));
}

export function watchSession({ db }, sessionId, observer) {
  return watchDocument(doc(db, 'sessions', sessionId), observer);
}
