import { addCallTime } from '../domain/index.js';

/** Records one call of `action`, a key of RATE_LIMITS, or throws RATE_LIMITED. */
export async function enforceRateLimit({ db, playerId, nowMs }, action) {
  const rateLimitRef = db.doc(`rateLimits/${playerId}_${action}`);
  await db.runTransaction(async (transaction) => {
    const snapshot = await transaction.get(rateLimitRef);
    const callTimes = addCallTime(action, snapshot.get('callTimes') ?? [], nowMs);
    transaction.set(rateLimitRef, { playerId, callTimes });
  });
}
