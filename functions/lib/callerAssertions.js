// `account` and `player` are the caller's documents, or undefined when they do not exist.
import { DomainError, Reason } from '../domain/index.js';

export const isDeletionStarted = (account) => account?.deletionStartedAt !== undefined;

export function assertAccountExists(account) {
  if (!account || isDeletionStarted(account)) {
    throw new DomainError(Reason.SESSION_REVOKED, "The caller's account is deleted.");
  }
}

export function assertSessionActive(account, sessionId) {
  if (!sessionId || account?.activeSessionId !== sessionId) {
    throw new DomainError(
      Reason.SESSION_REVOKED,
      "The token's sessionId is not the active session.",
    );
  }
}

export function assertProfileExists(player) {
  if (!player) {
    throw new DomainError(Reason.PROFILE_REQUIRED, "The caller's profile does not exist.");
  }
}
