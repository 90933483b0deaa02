import { addCallTime } from '../domain/index.js';
import { runCallerTransaction } from './runCallerTransaction.js';

export const getRateLimitRef = (db, playerId, action) => db.doc(`rateLimits/${playerId}_${action}`);

/**
 * Records one call of `action`, a key of RATE_LIMITS, in the snapshot `rateLimit`, or throws
 * RATE_LIMITED. The call counts only if `transaction` commits.
 */
export function writeRateLimitedCall({ transaction, playerId, nowMs }, action, rateLimit) {
  const callTimes = addCallTime(action, rateLimit.get('callTimes') ?? [], nowMs);
  transaction.set(rateLimit.ref, { playerId, callTimes });
}

/** Reads the rate limit of `action`, then calls `writeRateLimitedCall`. */
export async function recordRateLimitedCall(context, action) {
  const { db, transaction, playerId } = context;
  const rateLimit = await transaction.get(getRateLimitRef(db, playerId, action));
  writeRateLimitedCall(context, action, rateLimit);
}

/** Runs `recordRateLimitedCall` in a transaction of its own. */
export async function enforceRateLimit(caller, action) {
  await runCallerTransaction(caller, (context) => recordRateLimitedCall(context, action));
}
