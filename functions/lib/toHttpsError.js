import { HttpsError } from 'firebase-functions/https';
import { Reason } from '../domain/index.js';

const DEFAULT_CODE = 'failed-precondition';
const CODES_BY_REASON = {
  [Reason.UNAUTHENTICATED]: 'unauthenticated',
  [Reason.SESSION_REVOKED]: 'unauthenticated',
  [Reason.INVALID_INPUT]: 'invalid-argument',
  [Reason.NICKNAME_TAKEN]: 'already-exists',
  [Reason.PROFILE_EXISTS]: 'already-exists',
  [Reason.RATE_LIMITED]: 'resource-exhausted',
  [Reason.NOT_OWNER]: 'permission-denied',
  [Reason.MEDIA_NOT_FOUND]: 'not-found',
  [Reason.VENUE_NOT_FOUND]: 'not-found',
  [Reason.BATTLE_NOT_FOUND]: 'not-found',
  [Reason.PLAYER_NOT_FOUND]: 'not-found',
  [Reason.NOT_HOST]: 'permission-denied',
  [Reason.NOT_PARTICIPANT]: 'permission-denied',
  [Reason.NOT_CONFIRMER]: 'permission-denied',
  [Reason.INVALID_MATCH_RESULTS]: 'invalid-argument',
  [Reason.PHOTO_TOO_LARGE]: 'invalid-argument',
  [Reason.INVALID_IMAGE]: 'invalid-argument',
  [Reason.IMAGE_TOO_MANY_PIXELS]: 'invalid-argument',
};

export function toHttpsError({ reason, message, details }) {
  return new HttpsError(CODES_BY_REASON[reason] ?? DEFAULT_CODE, message, { ...details, reason });
}
