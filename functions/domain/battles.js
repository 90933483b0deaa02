import { array, object } from 'yup';
import { Reason } from './errors.js';
import { createEnumSchema, documentIdSchema, numberSchema } from './fieldSchemas.js';
import { GENERATIONS } from './generations.js';
import { DAY_MS, MINUTE_MS } from './time.js';

export const BATTLE_TYPES = Object.freeze(['INSTANT', 'SCHEDULED']);
export const MIN_BATTLE_PLAYERS = 2;
export const MAX_BATTLE_PLAYERS = 8;
export const MAX_MATCHES_PER_BATTLE = 28;
export const MAX_OPEN_BATTLES_PER_HOST = 5;
export const MAX_LISTED_VENUE_BATTLES = 30;
export const MAX_INVITEE_DISTANCE_METERS = 10000;
export const MIN_SCHEDULE_LEAD_MS = 15 * MINUTE_MS;
export const MAX_SCHEDULE_LEAD_MS = 14 * DAY_MS;

/** Returns why a scheduled battle cannot start at `startAt`, or null. */
export function getStartTimeRefusal(startAt, nowMs) {
  if (startAt - nowMs < MIN_SCHEDULE_LEAD_MS) return Reason.START_TOO_SOON;
  if (startAt - nowMs > MAX_SCHEDULE_LEAD_MS) return Reason.START_TOO_LATE;
  return null;
}

export function areMatchResultsValid({ participantIds }, matchResults) {
  return (
    matchResults.length >= 1 &&
    matchResults.length <= MAX_MATCHES_PER_BATTLE &&
    matchResults.every(
      ({ winnerId, loserId }) =>
        winnerId !== loserId &&
        participantIds.includes(winnerId) &&
        participantIds.includes(loserId),
    )
  );
}

export const battleActionSchema = object({ battleId: documentIdSchema });

export const createBattleSchema = battleActionSchema.shape({
  venueId: documentIdSchema,
  type: createEnumSchema(BATTLE_TYPES),
  generation: createEnumSchema(GENERATIONS),
  maxPlayers: numberSchema.required().integer().min(MIN_BATTLE_PLAYERS).max(MAX_BATTLE_PLAYERS),
  startAt: numberSchema
    .integer()
    .nullable()
    .default(null)
    .when('type', { is: 'SCHEDULED', then: (schema) => schema.required() }),
  previousBattleId: documentIdSchema.nullable().default(null),
});

const matchSchema = object({ winnerId: documentIdSchema, loserId: documentIdSchema });

export const submitMatchResultsSchema = battleActionSchema.shape({
  matchResults: array(matchSchema).required(),
});
export const matchResultActionSchema = battleActionSchema.shape({
  matchResultId: documentIdSchema,
});
export const invitePlayerSchema = battleActionSchema.shape({ inviteeId: documentIdSchema });
export const listVenueBattlesSchema = object({ venueId: documentIdSchema });
