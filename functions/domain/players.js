import { object } from 'yup';
import { COUNTY_CODES } from './counties.js';
import { booleanSchema, createEnumSchema, createNameSchema } from './fieldSchemas.js';
import { mediaKeySchema } from './media.js';
import { fromTaiwanTime, toTaiwanTime } from './time.js';

export const NICKNAME_MIN_LENGTH = 2;
export const NICKNAME_MAX_LENGTH = 16;

/** Two nicknames are the same when their keys are equal. */
export function getNicknameKey(nickname) {
  // JavaScript has no case folding; this round trip also maps ẞ and ß to ss.
  const caseFolded = nickname.normalize('NFKC').toLowerCase().toUpperCase().toLowerCase();
  return caseFolded
    .replace(/\p{Default_Ignorable_Code_Point}/gu, '')
    .normalize('NFKC')
    .replace(/\s+/g, ' ')
    .trim();
}

/** One calendar month later in Taiwan time, clamped to the month's last day. null for null. */
export function getNextCountyChangeAt(countyChangedAtMs) {
  if (countyChangedAtMs === null) return null;
  return fromTaiwanTime(toTaiwanTime(countyChangedAtMs).add(1, 'month'));
}

export function isCountyLocked(countyChangedAtMs, nowMs) {
  return countyChangedAtMs !== null && nowMs < getNextCountyChangeAt(countyChangedAtMs);
}

export const nicknameSchema = createNameSchema({
  minLength: NICKNAME_MIN_LENGTH,
  maxLength: NICKNAME_MAX_LENGTH,
});
export const countySchema = createEnumSchema(COUNTY_CODES);
export const profileSchema = object({ nickname: nicknameSchema, county: countySchema });

export const createPlayerProfileSchema = profileSchema.shape({
  avatarKey: mediaKeySchema.nullable(),
});
export const setDiscoverableSchema = object({ isDiscoverable: booleanSchema.required() });

export const profileEditSchema = object({ nickname: nicknameSchema });
// avatarKey must be present, so that omitting it cannot delete the avatar.
export const updatePlayerProfileSchema = profileEditSchema.shape({
  avatarKey: mediaKeySchema.nullable().defined(),
});
export const changeCountySchema = object({ county: countySchema });
export const deletePlayerAccountSchema = object({});
