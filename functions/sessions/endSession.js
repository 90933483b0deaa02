import { getAccountRef, getLocationRef } from '../lib/playerRefs.js';

export async function endSession({ db, playerId, sessionId }) {
  const accountRef = getAccountRef(db, playerId);
  await db.runTransaction(async (transaction) => {
    const account = await transaction.get(accountRef);
    // Another device may have claimed the account since the caller was authorised.
    if (account.get('activeSessionId') !== sessionId) return;
    transaction.update(accountRef, { activeSessionId: null, activeDeviceId: null });
    transaction.update(db.doc(`sessions/${sessionId}`), { revoked: true });
    transaction.delete(getLocationRef(db, playerId));
  });
}
