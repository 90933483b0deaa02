import { signOutOfFirebase } from '../api/sessionApi';
import { clearSession, getCurrentPlayerId } from '../store/sessionStore';
import { removePersistedCache } from './cachePersistence';

/** Removes the session and its cache. `signOutReason` selects the sign-in screen's notice. */
export async function signOutLocally(firebase, signOutReason = null) {
  const playerId = getCurrentPlayerId();
  if (!playerId) return;
  clearSession(signOutReason);
  await Promise.all([removePersistedCache(playerId), signOutOfFirebase(firebase)]);
}
