import { addCallTime } from '../domain/index.js';
import { runCallerTransaction } from './runCallerTransaction.js';

/**
 * Records one call of `action`, a key of RATE_LIMITS, or throws RATE_LIMITED. It reads and then
 * writes, and the call counts only if `transaction` commits.
 */
export async function recordRateLimitedCall({ db, transaction, playerId, nowMs }, action) {
  const rateLimitRef = db.doc(`rateLimits/${playerId}_${action}`);
  const snapshot = await transaction.get(rateLimitRef);
  const callTimes = addCallTime(action, snapshot.get('callTimes') ?? [], nowMs);
  transaction.set(rateLimitRef, { playerId, callTimes });
}

/** Runs `recordRateLimitedCall` in a transaction of its own. */
export async function enforceRateLimit(caller, action) {
  await runCallerTransaction(caller, (context) => recordRateLimitedCall(context, action));
}
