import { DomainError, Reason } from '../domain/index.js';
import { assertProfileExists, assertSessionActive, isDeletionStarted } from './callerAssertions.js';
import { getAccountRef, getPlayerRef } from './playerRefs.js';

// Each function checks the caller's ID token, and throws a DomainError to refuse the call.

/** A custom token is refused, so a revoked device cannot reclaim the session without Google. */
export function requireGoogleSignIn(_db, token) {
  const provider = token.firebase.sign_in_provider;
  if (provider !== 'google.com') {
    throw new DomainError(
      Reason.UNAUTHENTICATED,
      `sign_in_provider is ${provider}, expected google.com.`,
    );
  }
}

/** Reads nothing, for an operation that checks the session and the profile in its transaction. */
export function requireSessionClaim(_db, { sessionId }) {
  if (!sessionId) throw new DomainError(Reason.SESSION_REVOKED, 'The token has no sessionId.');
}

export async function requireSession(db, { uid, sessionId }) {
  assertSessionActive((await getAccountRef(db, uid).get()).data(), sessionId);
}

export async function requireProfile(db, { uid, sessionId }) {
  const [account, player] = await db.getAll(getAccountRef(db, uid), getPlayerRef(db, uid));
  assertSessionActive(account.data(), sessionId);
  assertProfileExists(player.data());
}

/** A deletion revokes the session, so its retry is accepted with any session of the account. */
export async function requireSessionOrDeletion(db, { uid, sessionId }) {
  const account = (await getAccountRef(db, uid).get()).data();
  const isRetry = sessionId && (!account || isDeletionStarted(account));
  if (!isRetry) assertSessionActive(account, sessionId);
}
