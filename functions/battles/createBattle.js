import {
  ACTIVE_BATTLE_STATES,
  DomainError,
  getBattleRefusal,
  getEffectiveState,
  getOpeningChanges,
  getStartTimeRefusal,
  MAX_OPEN_BATTLES_PER_HOST,
  Reason,
} from '../domain/index.js';
import { recordRateLimitedCall } from '../lib/enforceRateLimit.js';
import { runCallerTransaction } from '../lib/runCallerTransaction.js';
import { readActiveVenue } from '../venues/venueDocuments.js';
import {
  getBattleRef,
  getOpenBattlesQuery,
  readBattle,
  toBattle,
  updateBattle,
} from './battleDocuments.js';
import { addParticipant } from './participants.js';

const isActive = (battle, nowMs) => ACTIVE_BATTLE_STATES.includes(getEffectiveState(battle, nowMs));

async function readPreviousBattle(context, previousBattleId) {
  const battle = await readBattle(context, previousBattleId);
  if (!battle.participantIds.includes(context.playerId)) {
    throw new DomainError(
      Reason.NOT_PARTICIPANT,
      `playerId is not a participant of previousBattleId=${previousBattleId}.`,
    );
  }
  if (isActive(battle, context.nowMs)) {
    throw new DomainError(
      Reason.INVALID_INPUT,
      `previousBattleId=${previousBattleId} has state=${battle.state}, expected an ended battle.`,
      { field: 'previousBattleId', type: 'ended' },
    );
  }
  return battle;
}

/** Returns the existing rematch with the caller in it, or null when there is none to join. */
async function joinRematch(context, { rematchBattleId }) {
  if (!rematchBattleId) return null;
  const rematch = await readBattle(context, rematchBattleId);
  const refusal = getBattleRefusal('JOIN', rematch, context);
  if (!refusal) return addParticipant(context, rematch);
  return refusal === Reason.ALREADY_JOINED && isActive(rematch, context.nowMs) ? rematch : null;
}

function assertStartTimeAllowed({ nowMs }, { type, startAt }) {
  const reason = type === 'SCHEDULED' && getStartTimeRefusal(startAt, nowMs);
  if (reason) {
    throw new DomainError(
      reason,
      `startAt=${startAt} is outside the scheduling window at nowMs=${nowMs}.`,
    );
  }
}

async function assertBelowOpenLimit(context) {
  const { size } = await context.transaction.get(
    getOpenBattlesQuery(context, 'hostId', context.playerId),
  );
  if (size >= MAX_OPEN_BATTLES_PER_HOST) {
    throw new DomainError(
      Reason.OPEN_BATTLE_LIMIT_REACHED,
      `The host has ${size} open battles, and the limit is ${MAX_OPEN_BATTLES_PER_HOST}.`,
    );
  }
}

async function openBattle(context, input) {
  const { db, transaction, playerId: hostId, nowMs } = context;
  const { battleId, venueId, type, generation, maxPlayers, startAt } = input;
  assertStartTimeAllowed(context, input);
  const venue = await readActiveVenue(context, venueId);
  await assertBelowOpenLimit(context);
  await recordRateLimitedCall(context, 'createBattle');

  const battle = {
    venueId,
    venueName: venue.name,
    venueLat: venue.lat,
    venueLng: venue.lng,
    hostId,
    type,
    generation,
    maxPlayers,
    ...getOpeningChanges({ hostId, type, startAt }, nowMs),
  };
  transaction.create(getBattleRef(db, battleId), battle);
  return { id: battleId, ...battle };
}

/**
 * Returns the battle with its `id`. A retry by the host returns it and is not rate limited. With
 * `previousBattleId`, the result can be another participant's rematch, whose id is not `battleId`.
 */
export function createBattle(caller, input) {
  const { battleId, previousBattleId } = input;

  return runCallerTransaction(caller, async (context) => {
    const { db, transaction, playerId } = context;
    const storedBattle = await transaction.get(getBattleRef(db, battleId));
    if (storedBattle.get('hostId') === playerId) return toBattle(storedBattle);
    if (storedBattle.exists) {
      throw new DomainError(Reason.INVALID_INPUT, `${storedBattle.ref.path} already exists.`, {
        field: 'battleId',
        type: 'unique',
      });
    }
    if (!previousBattleId) return openBattle(context, input);

    const previousBattle = await readPreviousBattle(context, previousBattleId);
    const rematch = await joinRematch(context, previousBattle);
    if (rematch) return rematch;
    const battle = await openBattle(context, input);
    updateBattle(context, previousBattle, { rematchBattleId: battleId });
    return battle;
  });
}
