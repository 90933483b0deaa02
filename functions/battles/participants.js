import { readBlockedIds } from '../safety/blockDocuments.js';
import {
  assertActionAllowed,
  assertBattleVisible,
  getInvitationRef,
  getInvitationsQuery,
  updateBattle,
} from './battleDocuments.js';

async function readInvitationsOf({ db, transaction }, battle, inviteeIds) {
  if (inviteeIds.length === 0) return [];
  const { docs } = await transaction.get(getInvitationsQuery(db, battle.id));
  return docs.filter((invitation) => inviteeIds.includes(invitation.get('inviteeId')));
}

/**
 * Adds the caller to `battle` if they may join, accepts their invitation and returns the battle.
 * Reads, then writes.
 */
export async function addParticipant(context, battle) {
  const { db, transaction, playerId } = context;
  const [blockedIds, ownInvitation] = await Promise.all([
    readBlockedIds(context, playerId),
    transaction.get(getInvitationRef(db, battle.id, playerId)),
  ]);
  assertBattleVisible(battle, { playerId, blockedIds });
  assertActionAllowed(context, 'JOIN', battle);

  // A block now hides the battle from these invitees, who could neither accept nor decline.
  for (const { ref } of await readInvitationsOf(context, battle, blockedIds)) {
    transaction.delete(ref);
  }
  if (ownInvitation.exists) transaction.update(ownInvitation.ref, { status: 'ACCEPTED' });
  const participantIds = [...battle.participantIds, playerId];
  updateBattle(context, battle, { participantIds });
  return { ...battle, participantIds };
}

export function removeParticipant(context, battle, playerId) {
  const participantIds = battle.participantIds.filter((id) => id !== playerId);
  updateBattle(context, battle, { participantIds });
}
