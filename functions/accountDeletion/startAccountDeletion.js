import { ACCOUNT_DELETED } from '../domain/index.js';
import { getAccountRef, getLocationRef, getPlayerRef } from '../lib/playerRefs.js';
import { getNicknameRef } from '../players/getNicknameRef.js';

/**
 * Marks the account, revokes its session and deletes the profile in one commit. After it, nothing
 * creates a document of the player: their own requests read the account, and scoring, triggers,
 * blocks, reports and invitations read the profile or the position.
 */
export function startAccountDeletion({ db, playerId, nowMs }) {
  return db.runTransaction(async (transaction) => {
    const [account, player] = await transaction.getAll(
      getAccountRef(db, playerId),
      getPlayerRef(db, playerId),
    );
    if (!account.exists) return;
    const { activeSessionId, deletionStartedAt = nowMs } = account.data();
    transaction.update(account.ref, {
      deletionStartedAt,
      activeSessionId: null,
      activeDeviceId: null,
    });
    if (activeSessionId) {
      transaction.update(db.doc(`sessions/${activeSessionId}`), {
        revoked: true,
        revokedReason: ACCOUNT_DELETED,
      });
    }
    if (player.exists) transaction.delete(getNicknameRef(db, player.get('nickname')));
    transaction.delete(player.ref);
    transaction.delete(getLocationRef(db, playerId));
  });
}
