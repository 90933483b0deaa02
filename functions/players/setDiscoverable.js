import { getAccountRef, getLocationRef } from '../lib/playerRefs.js';
import { runCallerTransaction } from '../lib/runCallerTransaction.js';

export function setDiscoverable(caller, { isDiscoverable }) {
  return runCallerTransaction(caller, ({ db, transaction, playerId }) => {
    transaction.update(getAccountRef(db, playerId), {
      isDiscoverable,
      hasAnsweredDiscoverability: true,
    });
    if (!isDiscoverable) transaction.delete(getLocationRef(db, playerId));
  });
}
