import { DomainError, Reason } from '../domain/index.js';
import { assertProfileExists } from '../lib/callerAssertions.js';
import { getLocationRef, getPlayerRef } from '../lib/playerRefs.js';
import { readPlayerProgress } from '../stats/readPlayerProgress.js';
import { getLeaderboardFields, getStatsRef } from '../stats/statsDocuments.js';

/** Returns the result of `readPlayerProgress` for the caller, or throws PROFILE_REQUIRED. */
export async function readCallerProgress(context) {
  const progress = await readPlayerProgress(context, context.playerId);
  assertProfileExists(progress?.player);
  return progress;
}

/** Throws NICKNAME_TAKEN if the `nicknames` snapshot `reservation` exists. */
export function assertNicknameAvailable(reservation) {
  if (reservation.exists) {
    throw new DomainError(Reason.NICKNAME_TAKEN, 'nickname belongs to another player.');
  }
}

/** Writes `changes` to the profile and to its copies, and returns the player with its `id`. */
export function writeProfileChanges({ db, transaction }, progress, changes) {
  const { playerId, hasLocation, statsList } = progress;
  const player = { ...progress.player, ...changes };
  transaction.update(getPlayerRef(db, playerId), changes);
  for (const { generation } of statsList) {
    transaction.update(getStatsRef(db, playerId, generation), getLeaderboardFields(player));
  }
  if (hasLocation) {
    const { nickname, avatarKey } = player;
    transaction.update(getLocationRef(db, playerId), { nickname, avatarKey });
  }
  return { id: playerId, ...player };
}
