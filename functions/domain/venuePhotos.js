import { object } from 'yup';
import { documentIdSchema } from './fieldSchemas.js';
import { mediaKeySchema } from './media.js';

/** Counts approved and pending photos. */
export const MAX_VENUE_PHOTOS = 12;
/** Counts one player's photos of one venue in every status. */
export const MAX_VENUE_PHOTOS_PER_PLAYER = 3;

const MIN_SHORT_EDGE_PIXELS = 320;
const MAX_ASPECT_RATIO = 3;
// Of 255 levels: above the sensor noise of a covered lens, below the contrast of a night scene.
const MIN_STANDARD_DEVIATION = 5;

/**
 * Returns why a decoded photo is rejected, or null. `standardDeviation` is that of its most varied
 * colour channel.
 */
export function getPhotoRejectionReason({ width, height, standardDeviation }) {
  const shortEdgePixels = Math.min(width, height);
  // First, because the upload scales a panorama down until its short edge is too small as well.
  if (Math.max(width, height) > MAX_ASPECT_RATIO * shortEdgePixels) return 'ASPECT_RATIO';
  if (shortEdgePixels < MIN_SHORT_EDGE_PIXELS) return 'TOO_SMALL';
  return standardDeviation < MIN_STANDARD_DEVIATION ? 'BLANK' : null;
}

export const addVenuePhotoSchema = object({
  venueId: documentIdSchema,
  photoKey: mediaKeySchema.required(),
});

export const removeVenuePhotoSchema = object({ photoKey: mediaKeySchema.required() });
