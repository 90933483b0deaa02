import { object } from 'yup';
import { latitudeSchema, longitudeSchema } from './fieldSchemas.js';
import { MINUTE_MS } from './time.js';

export const NEARBY_RADIUS_METERS = 5000;
/** Applies to players and to venues separately. */
export const MAX_NEARBY_RESULTS = 200;
export const MAX_NEARBY_BATTLES = 150;
export const POSITION_MAX_AGE_MS = 30 * MINUTE_MS;

export const DISTANCE_BUCKETS = Object.freeze(['UNDER_1_KM', 'FROM_1_TO_3_KM', 'FROM_3_TO_5_KM']);

export function getDistanceBucket(distanceMeters) {
  const [nearBucket, middleBucket, farBucket] = DISTANCE_BUCKETS;
  if (distanceMeters < 1000) return nearBucket;
  return distanceMeters < 3000 ? middleBucket : farBucket;
}

export const searchNearbySchema = object({ lat: latitudeSchema, lng: longitudeSchema });
