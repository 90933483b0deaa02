import { fuzzPosition } from '../domain/index.js';

/**
 * Stores the fuzzed `position` of a discoverable player. The transaction reads the account, so a
 * search in flight cannot restore a position after an opt-out, a deletion or, when `sessionId` is
 * given, the end of that session.
 */
export async function storePlayerLocation({ db, playerId, sessionId, nowMs }, position) {
  const locationRef = db.doc(`playerLocations/${playerId}`);
  await db.runTransaction(async (transaction) => {
    const snapshots = await transaction.getAll(
      db.doc(`accounts/${playerId}`),
      db.doc(`players/${playerId}`),
      locationRef,
    );
    const [account, player, previousLocation] = snapshots.map((snapshot) => snapshot.data());
    if (!account?.isDiscoverable || !player) return;
    if (sessionId && account.activeSessionId !== sessionId) return;

    transaction.set(locationRef, {
      ...fuzzPosition(position, previousLocation),
      locationUpdatedAt: nowMs,
      nickname: player.nickname,
      avatarKey: player.avatarKey,
      generations: player.generations,
    });
  });
}
