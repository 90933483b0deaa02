import { httpsCallable } from 'firebase/functions';
import pTimeout from 'p-timeout';

import { AppError, ClientReason } from '../lib/errors.js';

const REQUEST_TIMEOUT_MS = 15_000;

// The callable SDK reports an unreachable server as `internal`.
const REASONS_BY_FIREBASE_CODE = {
  'auth/network-request-failed': ClientReason.NETWORK_FAILED,
  'auth/timeout': ClientReason.TIMEOUT,
  'functions/internal': ClientReason.NETWORK_FAILED,
  'functions/unavailable': ClientReason.NETWORK_FAILED,
  'functions/deadline-exceeded': ClientReason.TIMEOUT,
  unavailable: ClientReason.NETWORK_FAILED,
  'deadline-exceeded': ClientReason.TIMEOUT,
  'permission-denied': ClientReason.PERMISSION_DENIED,
};

/** Converts an expected Firebase failure to an `AppError` and returns any other error as it is. */
export function convertFirebaseError(error) {
  const reason = error.details?.reason ?? REASONS_BY_FIREBASE_CODE[error.code];
  return reason ? new AppError(reason, error.message, error.details) : error;
}

/** Awaits a Firebase request, which the SDK may otherwise leave pending on a stalled connection. */
export async function awaitRequest(request) {
  try {
    return await pTimeout(request, {
      milliseconds: REQUEST_TIMEOUT_MS,
      message: new AppError(ClientReason.TIMEOUT, `No response within ${REQUEST_TIMEOUT_MS} ms`),
    });
  } catch (error) {
    throw convertFirebaseError(error);
  }
}

/** Resolves to the signed-in user's current ID token, which is refreshed if it has expired. */
export function fetchIdToken(auth) {
  return awaitRequest(auth.authStateReady().then(() => auth.currentUser?.getIdToken()));
}

/** Returns `(firebase, input) => Promise<output>` for the Cloud Function `name`. */
export function createCallable(name) {
  return async ({ auth, functions }, input = {}) => {
    // After a failed refresh the SDK would call without a token, whose refusal ends the session.
    await fetchIdToken(auth);
    const response = await awaitRequest(httpsCallable(functions, name)(input));
    return response.data;
  };
}
