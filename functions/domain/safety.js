import { object } from 'yup';
import { createEnumSchema, documentIdSchema } from './fieldSchemas.js';

export const MAX_BLOCKED_PLAYERS = 200;
export const MIN_REPORTERS_TO_REJECT_PHOTO = 3;

/** The reasons of a report, by `targetType`. */
export const REPORT_REASONS = Object.freeze({
  PLAYER: Object.freeze(['HARASSMENT', 'INAPPROPRIATE_CONTENT', 'CHEATING', 'UNSAFE_BEHAVIOR']),
  VENUE_PHOTO: Object.freeze(['INAPPROPRIATE_CONTENT', 'PRIVACY', 'UNRELATED']),
});

/** `blockedIds` are the players whom `playerId` blocks or is blocked by. */
export function isBattleVisible({ participantIds }, { playerId, blockedIds }) {
  return participantIds.includes(playerId) || !participantIds.some((id) => blockedIds.includes(id));
}

export const blockActionSchema = object({ playerId: documentIdSchema });

export const reportContentSchema = object({
  targetType: createEnumSchema(Object.keys(REPORT_REASONS)),
  targetId: documentIdSchema,
  reason: createEnumSchema([...new Set(Object.values(REPORT_REASONS).flat())]).test(
    'oneOf',
    '${path} must be a reason of targetType',
    (reason, { parent: { targetType } }) =>
      Object.entries(REPORT_REASONS).every(
        ([type, reasons]) => type !== targetType || reasons.includes(reason),
      ),
  ),
});
