import { object } from 'yup';
import {
  createEnumSchema,
  createNameSchema,
  documentIdSchema,
  latitudeSchema,
  longitudeSchema,
} from './fieldSchemas.js';
import { mediaKeySchema } from './media.js';

export const VENUE_NAME_MAX_LENGTH = 40;
export const MAX_VENUE_DISTANCE_METERS = 5000;
export const DUPLICATE_VENUE_RADIUS_METERS = 50;

export const VERDICTS = Object.freeze(['NORMAL', 'CANT_FIND', 'NOT_EXIST']);
export const MIN_NOT_EXIST_COUNT_TO_HIDE = 3;
const MIN_NEGATIVE_COUNT_TO_WARN = 2;

export function shouldHideVenue({ NORMAL, CANT_FIND, NOT_EXIST }) {
  return NOT_EXIST >= MIN_NOT_EXIST_COUNT_TO_HIDE && NOT_EXIST > NORMAL + CANT_FIND;
}

/** True when at least a third of the reviews, and at least two, did not find the venue. */
export function shouldWarnAboutVenue({ NORMAL, CANT_FIND, NOT_EXIST }) {
  const negativeCount = CANT_FIND + NOT_EXIST;
  return negativeCount >= MIN_NEGATIVE_COUNT_TO_WARN && 3 * negativeCount >= NORMAL + negativeCount;
}

/** Returns `reviewCounts` with one player's verdict replaced. Either verdict may be undefined. */
export function replaceVerdict(reviewCounts, previousVerdict, nextVerdict) {
  return Object.fromEntries(
    VERDICTS.map((verdict) => [
      verdict,
      reviewCounts[verdict] - Number(verdict === previousVerdict) + Number(verdict === nextVerdict),
    ]),
  );
}

export const venueFormSchema = object({
  name: createNameSchema({ minLength: 1, maxLength: VENUE_NAME_MAX_LENGTH }),
});

export const createVenueSchema = venueFormSchema.shape({
  venueId: documentIdSchema,
  lat: latitudeSchema,
  lng: longitudeSchema,
  playerLat: latitudeSchema,
  playerLng: longitudeSchema,
  photoKey: mediaKeySchema.nullable().default(null),
});

export const reviewVenueSchema = object({
  venueId: documentIdSchema,
  verdict: createEnumSchema(VERDICTS),
});
