import { AppError, isSessionError } from '../lib/errors';
import { isCurrentSession } from '../store/sessionStore';
import { signOutLocally } from './signOutLocally';

/** Signs out when the server refuses the session, and reports unexpected errors. */
export function handleRequestError({ firebase, crashReporter }, sessionId, error) {
  // A late refusal of an earlier session must not sign out the current one.
  if (isSessionError(error) && isCurrentSession(sessionId)) signOutLocally(firebase, error.reason);
  if (!(error instanceof AppError)) crashReporter.reportError(error);
}
