import { DomainError, Reason } from '../domain/index.js';

export const isDeletionStarted = (account) => account?.deletionStartedAt !== undefined;

async function assertAccountExists({ db, transaction, playerId }) {
  const account = await transaction.get(db.doc(`accounts/${playerId}`));
  if (!account.exists || isDeletionStarted(account.data())) {
    throw new DomainError(Reason.SESSION_REVOKED, "The caller's account is deleted.");
  }
}

/**
 * Calls `operation(context)` in a transaction; `context` is `caller` plus `transaction`. For a
 * client's request, which has a `sessionId`, it reads the account first, so that a request
 * authorised before an account deletion cannot create documents after it.
 */
export function runCallerTransaction(caller, operation) {
  return caller.db.runTransaction(async (transaction) => {
    const context = { ...caller, transaction };
    if (caller.sessionId) await assertAccountExists(context);
    return operation(context);
  });
}
