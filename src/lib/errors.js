import { Reason } from '@gatuo/functions/domain';

/** Failures that originate on the device. The server's refusals are in `Reason`. */
export const ClientReason = Object.freeze({
  OFFLINE: 'OFFLINE',
  NETWORK_FAILED: 'NETWORK_FAILED',
  TIMEOUT: 'TIMEOUT',
  PERMISSION_DENIED: 'PERMISSION_DENIED',
  POSITION_UNAVAILABLE: 'POSITION_UNAVAILABLE',
  CAMERA_DENIED: 'CAMERA_DENIED',
  TOP_DELETED: 'TOP_DELETED',
  TOP_NOT_SYNCED: 'TOP_NOT_SYNCED',
  UNKNOWN: 'UNKNOWN',
});

/** An expected failure. The UI translates `reason` and never shows `message`. */
export class AppError extends Error {
  constructor(reason, message, details = {}) {
    super(message);
    this.name = 'AppError';
    this.reason = reason;
    this.details = details;
  }
}

export function isConnectionError(error) {
  const { OFFLINE, NETWORK_FAILED, TIMEOUT } = ClientReason;
  return [OFFLINE, NETWORK_FAILED, TIMEOUT].includes(error.reason);
}

export function isSessionError(error) {
  return [Reason.SESSION_REVOKED, Reason.UNAUTHENTICATED].includes(error.reason);
}
