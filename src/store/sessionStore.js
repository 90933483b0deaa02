import { createPersistedStore } from './createPersistedStore';

const SIGNED_OUT_STATE = {
  session: null,
  hasProfile: false,
  hasReadSafetyNote: false,
  signOutReason: null,
};

/**
 * Duplicates the state of Firebase Auth and the profile, because both need the network at start and
 * the first screen must not wait for it.
 */
export const useSessionStore = createPersistedStore('session', SIGNED_OUT_STATE);

/** `session` is `{ playerId, sessionId }`. */
export function storeSession(session) {
  useSessionStore.setState({ ...SIGNED_OUT_STATE, session });
}

export function markProfileCreated() {
  useSessionStore.setState({ hasProfile: true });
}

export function markSafetyNoteRead() {
  useSessionStore.setState({ hasReadSafetyNote: true });
}

/** `signOutReason` selects the notice on the sign-in screen; null shows none. */
export function clearSession(signOutReason) {
  useSessionStore.setState({ ...SIGNED_OUT_STATE, signOutReason });
}

export function isCurrentSession(sessionId) {
  return useSessionStore.getState().session?.sessionId === sessionId;
}

export function getCurrentPlayerId() {
  return useSessionStore.getState().session?.playerId;
}
