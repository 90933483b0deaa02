import { runCallerTransaction } from '../lib/runCallerTransaction.js';

export function setDiscoverable(caller, { isDiscoverable }) {
  return runCallerTransaction(caller, ({ db, transaction, playerId }) => {
    transaction.update(db.doc(`accounts/${playerId}`), {
      isDiscoverable,
      hasAnsweredDiscoverability: true,
    });
    if (!isDiscoverable) transaction.delete(db.doc(`playerLocations/${playerId}`));
  });
}
