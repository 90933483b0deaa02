import { assertAccountExists } from './callerAssertions.js';
import { getAccountRef } from './playerRefs.js';

/**
 * Calls `operation(context)` in a transaction; `context` is `caller` plus `transaction`. For a
 * client's request, which has a `sessionId`, it reads the account first, so that a request
 * authorised before an account deletion cannot create documents after it.
 */
export function runCallerTransaction(caller, operation) {
  const { db, playerId, sessionId } = caller;
  return db.runTransaction(async (transaction) => {
    if (sessionId) assertAccountExists((await transaction.get(getAccountRef(db, playerId))).data());
    return operation({ ...caller, transaction });
  });
}
