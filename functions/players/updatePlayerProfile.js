import { recordRateLimitedCall } from '../lib/enforceRateLimit.js';
import { runCallerTransaction } from '../lib/runCallerTransaction.js';
import { writeReference, writeTombstone } from '../media/mediaDocuments.js';
import { assertMediaAvailable } from '../media/mediaReferences.js';
import { getNicknameRef } from './getNicknameRef.js';
import {
  assertNicknameAvailable,
  readCallerProgress,
  writeProfileChanges,
} from './profileDocuments.js';

/** Returns the player with its `id`. A retry changes nothing and is not rate limited. */
export function updatePlayerProfile(caller, { nickname, avatarKey }) {
  return runCallerTransaction(caller, async (context) => {
    const { db, transaction, playerId } = context;
    const progress = await readCallerProgress(context);
    const { player } = progress;
    const isAvatarChanged = avatarKey !== player.avatarKey;
    if (nickname === player.nickname && !isAvatarChanged) return { id: playerId, ...player };

    const nicknameRef = getNicknameRef(db, nickname);
    const previousNicknameRef = getNicknameRef(db, player.nickname);
    const isReservationChanged = !nicknameRef.isEqual(previousNicknameRef);
    if (isReservationChanged) assertNicknameAvailable(await transaction.get(nicknameRef));
    if (isAvatarChanged && avatarKey) await assertMediaAvailable(context, avatarKey);
    await recordRateLimitedCall(context, 'updatePlayerProfile');

    if (isReservationChanged) {
      transaction.delete(previousNicknameRef);
      transaction.create(nicknameRef, { playerId });
    }
    if (isAvatarChanged && avatarKey) writeReference(context, avatarKey, `players/${playerId}`);
    if (isAvatarChanged && player.avatarKey) writeTombstone(context, player.avatarKey);
    return writeProfileChanges(context, progress, { nickname, avatarKey });
  });
}
