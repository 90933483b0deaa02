import { DomainError, Reason } from '../domain/index.js';
import { getPlayerRef } from '../lib/playerRefs.js';

/** Throws unless `targetId`, the value of the input `field`, is a player other than the caller. */
export async function assertOtherPlayer({ db, transaction, playerId }, { targetId, field }) {
  if (targetId === playerId) {
    throw new DomainError(Reason.INVALID_INPUT, `${field} must not be the caller's id.`, {
      field,
      type: 'notSelf',
    });
  }
  const player = await transaction.get(getPlayerRef(db, targetId));
  if (!player.exists) {
    throw new DomainError(Reason.PLAYER_NOT_FOUND, `${field} is not the id of a player.`);
  }
}
