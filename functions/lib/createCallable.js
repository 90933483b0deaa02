import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { onCall } from 'firebase-functions/https';
import { DomainError, Reason } from '../domain/index.js';
import { requireProfile } from './authorization.js';
import { DEFAULT_FUNCTION_OPTIONS } from './functionOptions.js';
import { parseInput } from './parseInput.js';
import { toHttpsError } from './toHttpsError.js';

/**
 * Turns `operation(context, input)` into a callable. `context` is
 * `{ db, auth, playerId, sessionId, nowMs }`, and `options` are those of `onCall`.
 */
export function createCallable(operation, schema, authorize = requireProfile, options = {}) {
  return onCall({ ...DEFAULT_FUNCTION_OPTIONS, ...options }, async (request) => {
    try {
      if (!request.auth) {
        throw new DomainError(Reason.UNAUTHENTICATED, 'The request has no ID token.');
      }
      const db = getFirestore();
      const { uid: playerId, token } = request.auth;
      await authorize(db, token);
      const input = parseInput(schema, request.data);
      const { sessionId } = token;
      return await operation(
        { db, auth: getAuth(), playerId, sessionId, nowMs: Date.now() },
        input,
      );
    } catch (error) {
      throw error instanceof DomainError ? toHttpsError(error) : error;
    }
  });
}
