import {
  DomainError,
  getDistanceMeters,
  getJoiningClosesAt,
  isBattleVisible,
  MAX_INVITEE_DISTANCE_METERS,
  POSITION_MAX_AGE_MS,
  Reason,
} from '../domain/index.js';
import { recordRateLimitedCall } from '../lib/enforceRateLimit.js';
import { getLocationRef } from '../lib/playerRefs.js';
import { readBlockedIds } from '../safety/blockDocuments.js';
import { assertActionAllowed, getInvitationRef, runBattleTransaction } from './battleDocuments.js';

/** One refusal for every cause, so that it does not reveal a block or a hidden player. */
async function assertInviteeNearby(context, battle, inviteeId) {
  const { db, transaction, nowMs } = context;
  const blockedIds = await readBlockedIds(context, inviteeId);
  const isBlocked = !isBattleVisible(battle, { playerId: inviteeId, blockedIds });
  const location = (await transaction.get(getLocationRef(db, inviteeId))).data();
  const isNearby =
    location?.locationUpdatedAt >= nowMs - POSITION_MAX_AGE_MS &&
    getDistanceMeters(
      { lat: battle.venueLat, lng: battle.venueLng },
      { lat: location.fuzzLat, lng: location.fuzzLng },
    ) <= MAX_INVITEE_DISTANCE_METERS;
  if (isBlocked || !isNearby) {
    throw new DomainError(
      Reason.PLAYER_NOT_NEARBY,
      `inviteeId has no current position within ${MAX_INVITEE_DISTANCE_METERS} m of the venue.`,
    );
  }
}

/** Changes nothing when the invitee has joined or was invited before, even after a decline. */
export function invitePlayer(caller, { battleId, inviteeId }) {
  return runBattleTransaction(caller, battleId, async (context, battle) => {
    const { db, transaction, playerId, nowMs } = context;
    const { participantIds, venueName, generation, type, startAt } = battle;
    const invitation = await transaction.get(getInvitationRef(db, battleId, inviteeId));
    const isRedundant = invitation.exists || participantIds.includes(inviteeId);
    if (isRedundant && participantIds.includes(playerId)) return;

    assertActionAllowed(context, 'INVITE', battle);
    await assertInviteeNearby(context, battle, inviteeId);
    await recordRateLimitedCall(context, 'invitePlayer');
    transaction.create(invitation.ref, {
      battleId,
      inviterId: playerId,
      inviteeId,
      status: 'PENDING',
      createdAt: nowMs,
      expiresAt: getJoiningClosesAt(battle),
      venueName,
      generation,
      type,
      startAt,
    });
  });
}

/** Changes nothing when the invitation is answered or deleted. */
export function declineInvitation({ db, playerId }, { battleId }) {
  return db.runTransaction(async (transaction) => {
    const invitation = await transaction.get(getInvitationRef(db, battleId, playerId));
    if (invitation.get('status') !== 'PENDING') return;
    transaction.update(invitation.ref, { status: 'DECLINED' });
  });
}
