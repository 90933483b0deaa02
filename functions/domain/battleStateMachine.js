// From              Event                                     To
// OPEN              the host starts                           STARTED
// OPEN              the host cancels or the venue is hidden   CANCELLED
// OPEN, STARTED     the host's account is deleted             CANCELLED
// OPEN, STARTED     deadlineAt passes                         EXPIRED
// STARTED           the host submits results                  AWAITING_CONFIRM
// AWAITING_CONFIRM  all matches confirmed, or deadlineAt      COMPLETED
// AWAITING_CONFIRM  any match is disputed                     DISPUTED
//
// A get*Refusal function returns why an action is unavailable, or null. A get*Changes function
// returns the fields that a transition writes.
import { MIN_BATTLE_PLAYERS } from './battles.js';
import { Reason } from './errors.js';
import { DAY_MS, HOUR_MS } from './time.js';

export const ACTIVE_BATTLE_STATES = Object.freeze(['OPEN', 'STARTED', 'AWAITING_CONFIRM']);
export const EXPIRABLE_BATTLE_STATES = Object.freeze(['OPEN', 'STARTED']);

export const START_TIMEOUT_MS = HOUR_MS;
export const RESULTS_TIMEOUT_MS = DAY_MS;
export const CONFIRMATION_TIMEOUT_MS = DAY_MS;

/** The stored state lags until the expiry job runs. */
export function getEffectiveState({ state, deadlineAt }, nowMs) {
  return EXPIRABLE_BATTLE_STATES.includes(state) && nowMs >= deadlineAt ? 'EXPIRED' : state;
}

export function isAutoConfirmDue({ state, deadlineAt }, nowMs) {
  return state === 'AWAITING_CONFIRM' && nowMs >= deadlineAt;
}

/** Defined for an OPEN battle. */
export function getJoiningClosesAt({ type, startAt, deadlineAt }) {
  return type === 'SCHEDULED' ? startAt : deadlineAt;
}

// Each check returns a reason when it fails.
const createStateCheck =
  (expectedState, reason) =>
  (battle, { nowMs }) => {
    const state = getEffectiveState(battle, nowMs);
    return state !== expectedState && (state === 'EXPIRED' ? Reason.BATTLE_EXPIRED : reason);
  };
const checkOpen = createStateCheck('OPEN', Reason.BATTLE_NOT_OPEN);
const checkStarted = createStateCheck('STARTED', Reason.BATTLE_NOT_STARTED);
const checkHost = ({ hostId }, { playerId }) => playerId !== hostId && Reason.NOT_HOST;
const checkNotHost = ({ hostId }, { playerId }) => playerId === hostId && Reason.HOST_CANNOT_LEAVE;
const checkParticipant = ({ participantIds }, { playerId }) =>
  !participantIds.includes(playerId) && Reason.NOT_PARTICIPANT;
const checkNotParticipant = ({ participantIds }, { playerId }) =>
  participantIds.includes(playerId) && Reason.ALREADY_JOINED;
const checkJoiningOpen = (battle, { nowMs }) =>
  nowMs >= getJoiningClosesAt(battle) && Reason.JOINING_CLOSED;
const checkCapacity = ({ participantIds, maxPlayers }) =>
  participantIds.length >= maxPlayers && Reason.BATTLE_FULL;
const checkEnoughPlayers = ({ participantIds }) =>
  participantIds.length < MIN_BATTLE_PLAYERS && Reason.NOT_ENOUGH_PLAYERS;

const CHECKS_BY_ACTION = {
  JOIN: [checkNotParticipant, checkOpen, checkJoiningOpen, checkCapacity],
  LEAVE: [checkParticipant, checkNotHost, checkOpen],
  START: [checkHost, checkOpen, checkEnoughPlayers],
  CANCEL: [checkHost, checkOpen],
  SUBMIT: [checkHost, checkStarted],
  INVITE: [checkParticipant, checkOpen, checkJoiningOpen, checkCapacity],
};

/** `action` is a key of CHECKS_BY_ACTION and `caller` is `{ playerId, nowMs }`. */
export function getBattleRefusal(action, battle, caller) {
  return CHECKS_BY_ACTION[action].map((check) => check(battle, caller)).find(Boolean) ?? null;
}

/** The host's opponent, or the loser when the host did not play. Never the host. */
export function getMatchConfirmerId({ hostId }, { winnerId, loserId }) {
  return loserId === hostId ? winnerId : loserId;
}

export function getMatchesAwaitingPlayer(battle, playerId) {
  if (battle.state !== 'AWAITING_CONFIRM') return [];
  return battle.matchResults.filter(
    (match) => match.state === 'PENDING' && getMatchConfirmerId(battle, match) === playerId,
  );
}

export function getOpeningChanges({ hostId, type, startAt: scheduledStartAt }, nowMs) {
  const startAt = type === 'SCHEDULED' ? scheduledStartAt : nowMs;
  return {
    state: 'OPEN',
    participantIds: [hostId],
    createdAt: nowMs,
    startAt,
    deadlineAt: startAt + START_TIMEOUT_MS,
    startedAt: null,
    resultsSubmittedAt: null,
    endedAt: null,
    cancelReason: null,
    matchResults: [],
    outcomes: null,
    rematchBattleId: null,
  };
}

export function getStartChanges(nowMs) {
  return { state: 'STARTED', startedAt: nowMs, deadlineAt: nowMs + RESULTS_TIMEOUT_MS };
}

const getEndChanges = (state, endedAt) => ({ state, endedAt, deadlineAt: null });

export function getCancelChanges(cancelReason, nowMs) {
  return { ...getEndChanges('CANCELLED', nowMs), cancelReason };
}

export function getExpiryChanges({ deadlineAt }) {
  return getEndChanges('EXPIRED', deadlineAt);
}

export function getSubmitChanges(matches, nowMs) {
  return {
    state: 'AWAITING_CONFIRM',
    resultsSubmittedAt: nowMs,
    deadlineAt: nowMs + CONFIRMATION_TIMEOUT_MS,
    matchResults: matches.map(({ winnerId, loserId }, matchIndex) => ({
      id: String(matchIndex),
      winnerId,
      loserId,
      state: 'PENDING',
      confirmedBy: null,
    })),
  };
}

function updateMatch({ matchResults }, matchResultId, fields) {
  return matchResults.map((match) =>
    match.id === matchResultId ? { ...match, ...fields } : match,
  );
}

export function getConfirmChanges(battle, matchResultId, { playerId, nowMs }) {
  const matchResults = updateMatch(battle, matchResultId, {
    state: 'CONFIRMED',
    confirmedBy: playerId,
  });
  const isComplete = matchResults.every(({ state }) => state === 'CONFIRMED');
  return { matchResults, ...(isComplete && getEndChanges('COMPLETED', nowMs)) };
}

export function getAutoConfirmChanges({ matchResults }, nowMs) {
  return {
    matchResults: matchResults.map((match) => ({ ...match, state: 'CONFIRMED' })),
    ...getEndChanges('COMPLETED', nowMs),
  };
}

export function getDisputeChanges(battle, matchResultId, nowMs) {
  return {
    matchResults: updateMatch(battle, matchResultId, { state: 'DISPUTED' }),
    ...getEndChanges('DISPUTED', nowMs),
  };
}
