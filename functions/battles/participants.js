import { getInvitationRef, updateBattle } from './battleDocuments.js';

/** Adds the caller to `battle`, accepts their invitation and returns the battle. Reads, then writes. */
export async function addParticipant(context, battle) {
  const { db, transaction, playerId } = context;
  const invitation = await transaction.get(getInvitationRef(db, battle.id, playerId));
  if (invitation.exists) transaction.update(invitation.ref, { status: 'ACCEPTED' });
  const participantIds = [...battle.participantIds, playerId];
  updateBattle(context, battle, { participantIds });
  return { ...battle, participantIds };
}

export function removeParticipant(context, battle, playerId) {
  const participantIds = battle.participantIds.filter((id) => id !== playerId);
  updateBattle(context, battle, { participantIds });
}
