import { DomainError, Reason } from './errors.js';
import { DAY_MS, HOUR_MS, MINUTE_MS } from './time.js';

/** Sliding windows per player, by action. */
export const RATE_LIMITS = Object.freeze({
  searchNearby: [
    { maxCalls: 20, windowMs: MINUTE_MS },
    { maxCalls: 300, windowMs: HOUR_MS },
  ],
  listVenueBattles: [
    { maxCalls: 40, windowMs: MINUTE_MS },
    { maxCalls: 300, windowMs: HOUR_MS },
  ],
  uploadMedia: [{ maxCalls: 200, windowMs: DAY_MS }],
  createVenue: [{ maxCalls: 10, windowMs: DAY_MS }],
  createBattle: [{ maxCalls: 30, windowMs: DAY_MS }],
  invitePlayer: [{ maxCalls: 20, windowMs: DAY_MS }],
  updatePlayerProfile: [{ maxCalls: 10, windowMs: DAY_MS }],
  reportContent: [{ maxCalls: 20, windowMs: DAY_MS }],
});

/**
 * Returns the ascending `callTimes` with `nowMs` added and expired entries removed.
 * Throws RATE_LIMITED, with `retryAt`, when a window of `action` is full.
 */
export function addCallTime(action, callTimes, nowMs) {
  const limits = RATE_LIMITS[action];
  const retryAt = Math.max(
    ...limits.map(({ maxCalls, windowMs }) =>
      callTimes.length < maxCalls ? nowMs : callTimes[callTimes.length - maxCalls] + windowMs,
    ),
  );
  if (retryAt > nowMs) {
    throw new DomainError(Reason.RATE_LIMITED, `${action} is rate limited until ${retryAt}.`, {
      retryAt,
    });
  }
  const longestWindowMs = Math.max(...limits.map(({ windowMs }) => windowMs));
  return [...callTimes, nowMs]
    .filter((callTime) => callTime > nowMs - longestWindowMs)
    .sort((first, second) => first - second);
}
