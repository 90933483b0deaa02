// A block is stored twice: in the blocker's accounts.blockedPlayerIds, which the blocker reads, and
// in incomingBlocks/{blockedId}.blockerIds, which only the server and firestore.rules read.
import { FieldValue } from 'firebase-admin/firestore';
import { getAccountRef } from '../lib/playerRefs.js';

export const getIncomingBlocksRef = (db, playerId) => db.doc(`incomingBlocks/${playerId}`);

/** Returns the players whom `playerId` blocks or is blocked by. `transaction` is optional. */
export async function readBlockedIds({ db, transaction }, playerId) {
  const [account, incomingBlocks] = await (transaction ?? db).getAll(
    getAccountRef(db, playerId),
    getIncomingBlocksRef(db, playerId),
  );
  return [...(account.get('blockedPlayerIds') ?? []), ...(incomingBlocks.get('blockerIds') ?? [])];
}

export function writeBlock({ db, transaction }, { blockerId, blockedId }) {
  transaction.update(getAccountRef(db, blockerId), {
    blockedPlayerIds: FieldValue.arrayUnion(blockedId),
  });
  transaction.set(
    getIncomingBlocksRef(db, blockedId),
    { blockerIds: FieldValue.arrayUnion(blockerId) },
    { merge: true },
  );
}

/** Reads, then writes. Creates no document, since either account may be deleted. */
export async function deleteBlock({ db, transaction }, { blockerId, blockedId }) {
  const [account, incomingBlocks] = await transaction.getAll(
    getAccountRef(db, blockerId),
    getIncomingBlocksRef(db, blockedId),
  );
  if (account.exists) {
    transaction.update(account.ref, { blockedPlayerIds: FieldValue.arrayRemove(blockedId) });
  }
  if (incomingBlocks.exists) {
    transaction.update(incomingBlocks.ref, { blockerIds: FieldValue.arrayRemove(blockerId) });
  }
}
