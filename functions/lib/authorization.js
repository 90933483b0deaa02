import { DomainError, Reason } from '../domain/index.js';
import { isDeletionStarted } from './runCallerTransaction.js';

// Each function checks the caller's ID token and returns fields for the operation's context.

/** A custom token is refused, so a revoked device cannot reclaim the session without Google. */
export function requireGoogleSignIn(_db, token) {
  const provider = token.firebase.sign_in_provider;
  if (provider !== 'google.com') {
    throw new DomainError(
      Reason.UNAUTHENTICATED,
      `sign_in_provider is ${provider}, expected google.com.`,
    );
  }
  return {};
}

/** `player` is undefined until the profile exists. */
export async function requireSession(db, { uid, sessionId }) {
  const snapshots = await db.getAll(db.doc(`accounts/${uid}`), db.doc(`players/${uid}`));
  const [account, player] = snapshots.map((snapshot) => snapshot.data());
  if (!sessionId || account?.activeSessionId !== sessionId) {
    throw new DomainError(
      Reason.SESSION_REVOKED,
      "The token's sessionId is not the active session.",
    );
  }
  return { sessionId, account, player };
}

export async function requireProfile(db, token) {
  const caller = await requireSession(db, token);
  if (!caller.player) {
    throw new DomainError(Reason.PROFILE_REQUIRED, "The caller's profile does not exist.");
  }
  return caller;
}

/** A deletion revokes the session, so its retry is accepted with any session of the account. */
export async function requireSessionOrDeletion(db, token) {
  const account = await db.doc(`accounts/${token.uid}`).get();
  const isRetry = token.sessionId && (!account.exists || isDeletionStarted(account.data()));
  return isRetry ? {} : requireSession(db, token);
}
