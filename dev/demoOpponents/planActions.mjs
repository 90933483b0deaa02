import {
  getBattleRefusal,
  getDistanceMeters,
  getMatchesAwaitingPlayer,
} from '@gatuo/functions/domain';

import { DEMO_BATTLE_ID_PREFIX } from '../demoData/battleTable.mjs';
import { createDeterministicUuid } from '../demoData/random.mjs';

export const ACTION_DELAY_MS = 3000;
export const RESULT_DELAY_MS = 10_000;

const JOIN_CANDIDATE_COUNT = 12;

function createAction(playerId, functionName, input, delayMs = ACTION_DELAY_MS) {
  return { playerId, functionName, input, delayMs };
}

function isOpponent({ opponents }, playerId) {
  return opponents.some(({ id }) => id === playerId);
}

function getUserIds(context, battle) {
  return battle.participantIds.filter((playerId) => !isOpponent(context, playerId));
}

/** The opponents nearest to the venue, shuffled by battle id so that the pairs vary. */
function getJoinCandidateIds({ opponents }, battle) {
  const getVenueDistance = ({ position }) =>
    getDistanceMeters(position, { lat: battle.venueLat, lng: battle.venueLng });
  const getSortKey = (playerId) => createDeterministicUuid(`${battle.id}:${playerId}`);
  return opponents
    .toSorted((first, second) => getVenueDistance(first) - getVenueDistance(second))
    .slice(0, JOIN_CANDIDATE_COUNT)
    .map(({ id }) => id)
    .sort((first, second) => getSortKey(first).localeCompare(getSortKey(second)));
}

/** A rematch counts as an invitation to the players of the previous battle. */
function getInviteeIds({ pendingInvitations, rematchedBattles }, { id }) {
  const inviteeIds = pendingInvitations
    .filter(({ battleId }) => battleId === id)
    .map(({ inviteeId }) => inviteeId);
  const previousBattle = rematchedBattles.find(({ rematchBattleId }) => rematchBattleId === id);
  return [...inviteeIds, ...(previousBattle?.participantIds ?? [])];
}

function planJoins(context, battle) {
  const inviteeIds = getInviteeIds(context, battle);
  const playerIds = inviteeIds.filter((inviteeId) => isOpponent(context, inviteeId));

  // An invitee's slot is reserved, and a room for more than two keeps one free for an invitation.
  const reservedIds = new Set([...battle.participantIds, ...inviteeIds]);
  const hasFreeSlot = reservedIds.size < Math.max(2, battle.maxPlayers - 1);
  const isCreatedByUser =
    !isOpponent(context, battle.hostId) && !battle.id.startsWith(DEMO_BATTLE_ID_PREFIX);
  if (isCreatedByUser && hasFreeSlot) {
    const candidateIds = getJoinCandidateIds(context, battle);
    playerIds.push(...candidateIds.filter((id) => !reservedIds.has(id)).slice(0, 1));
  }
  return playerIds
    .filter((playerId) => !getBattleRefusal('JOIN', battle, { playerId, nowMs: context.nowMs }))
    .map((playerId) => createAction(playerId, 'joinBattle', { battleId: battle.id }));
}

/** An instant battle's `startAt` is its creation time, so only a scheduled one waits. */
function planStart(context, { id, hostId, startAt }) {
  const shouldStart = isOpponent(context, hostId) && startAt <= context.nowMs;
  return shouldStart ? [createAction(hostId, 'startBattle', { battleId: id })] : [];
}

/** Each user wins one match against the host, so each has a result to confirm. */
function planResults(context, battle) {
  const { id: battleId, hostId } = battle;
  if (!isOpponent(context, hostId)) return [];
  const matchResults = getUserIds(context, battle).map((winnerId) => ({
    winnerId,
    loserId: hostId,
  }));
  return [createAction(hostId, 'submitMatchResults', { battleId, matchResults }, RESULT_DELAY_MS)];
}

function planConfirmations(context, battle) {
  return battle.participantIds
    .filter((playerId) => isOpponent(context, playerId))
    .flatMap((playerId) =>
      getMatchesAwaitingPlayer(battle, playerId).map(({ id }) =>
        createAction(playerId, 'confirmMatchResult', { battleId: battle.id, matchResultId: id }),
      ),
    );
}

export const PLANNERS_BY_STATE = {
  OPEN: [planJoins, planStart],
  STARTED: [planResults],
  AWAITING_CONFIRM: [planConfirmations],
};

/**
 * Returns the calls that opponents make next in `battle`: none unless a user (any player who is
 * not an opponent) takes part.
 * `context` is `{ opponents, pendingInvitations, rematchedBattles, nowMs }`.
 */
export function planActions(context, battle) {
  if (getUserIds(context, battle).length === 0 || battle.deadlineAt <= context.nowMs) return [];
  return PLANNERS_BY_STATE[battle.state].flatMap((planStep) => planStep(context, battle));
}
