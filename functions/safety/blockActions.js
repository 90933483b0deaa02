import { getBattleRef, getOpenBattlesQuery, toBattle } from '../battles/battleDocuments.js';
import { removeParticipant } from '../battles/participants.js';
import { DomainError, MAX_BLOCKED_PLAYERS, Reason } from '../domain/index.js';
import { getAccountRef } from '../lib/playerRefs.js';
import { runCallerTransaction } from '../lib/runCallerTransaction.js';
import { assertOtherPlayer } from './assertOtherPlayer.js';
import { deleteBlock, writeBlock } from './blockDocuments.js';

/** Returns the pending invitations of either player that the other sent or whose battle they are in. */
async function readPendingInvitations({ db, transaction }, playerIds) {
  const { docs } = await transaction.get(
    db
      .collection('invitations')
      .where('inviteeId', 'in', playerIds)
      .where('status', '==', 'PENDING'),
  );
  const battles = await Promise.all(
    docs.map((invitation) => transaction.get(getBattleRef(db, invitation.get('battleId')))),
  );
  return docs.filter((invitation, index) => {
    const otherId = playerIds.find((id) => id !== invitation.get('inviteeId'));
    return [invitation.get('inviterId'), ...battles[index].get('participantIds')].includes(otherId);
  });
}

/** Changes nothing when `blockedId` is already blocked. */
export function blockPlayer(caller, { playerId: blockedId }) {
  return runCallerTransaction(caller, async (context) => {
    const { db, transaction, playerId: blockerId } = context;
    const { blockedPlayerIds } = (await transaction.get(getAccountRef(db, blockerId))).data();
    if (blockedPlayerIds.includes(blockedId)) return;
    await assertOtherPlayer(context, { targetId: blockedId, field: 'playerId' });
    if (blockedPlayerIds.length >= MAX_BLOCKED_PLAYERS) {
      throw new DomainError(
        Reason.BLOCK_LIMIT_REACHED,
        `blockedPlayerIds has reached the limit of ${MAX_BLOCKED_PLAYERS} entries.`,
      );
    }
    const [hostedBattles, invitations] = await Promise.all([
      transaction.get(getOpenBattlesQuery(context, 'hostId', blockerId)),
      readPendingInvitations(context, [blockerId, blockedId]),
    ]);

    writeBlock(context, { blockerId, blockedId });
    for (const { ref } of invitations) transaction.delete(ref);
    for (const battle of hostedBattles.docs.map(toBattle)) {
      if (battle.participantIds.includes(blockedId)) removeParticipant(context, battle, blockedId);
    }
  });
}

/** Changes nothing when `blockedId` is not blocked. */
export function unblockPlayer(caller, { playerId: blockedId }) {
  return runCallerTransaction(caller, (context) =>
    deleteBlock(context, { blockerId: caller.playerId, blockedId }),
  );
}
