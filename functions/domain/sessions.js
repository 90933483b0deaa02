import { object } from 'yup';
import { booleanSchema, documentIdSchema } from './fieldSchemas.js';

export const ClaimStatus = Object.freeze({
  CLAIMED: 'CLAIMED',
  ACTIVE_ON_OTHER_DEVICE: 'ACTIVE_ON_OTHER_DEVICE',
});

/** The `revokedReason` of a session that an account deletion revoked. */
export const ACCOUNT_DELETED = 'ACCOUNT_DELETED';

export const claimSessionSchema = object({
  deviceId: documentIdSchema,
  shouldRevokeActiveSession: booleanSchema.default(false),
});
export const endSessionSchema = object({});
