export const EARTH_RADIUS_METERS = 6371008.8;

export const toRadians = (degrees) => (degrees * Math.PI) / 180;
export const toDegrees = (radians) => (radians * 180) / Math.PI;

const getBoundedArcsine = (sine) => Math.asin(Math.max(-1, Math.min(1, sine)));

/** Haversine distance between two `{ lat, lng }` positions. */
export function getDistanceMeters(from, to) {
  const haversine =
    Math.sin(toRadians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(toRadians(from.lat)) *
      Math.cos(toRadians(to.lat)) *
      Math.sin(toRadians(to.lng - from.lng) / 2) ** 2;
  return 2 * EARTH_RADIUS_METERS * getBoundedArcsine(Math.sqrt(haversine));
}

/** Initial great-circle bearing in [0, 360), clockwise from north. */
export function getBearingDegrees(from, to) {
  const fromLat = toRadians(from.lat);
  const toLat = toRadians(to.lat);
  const lngDelta = toRadians(to.lng - from.lng);
  const east = Math.sin(lngDelta) * Math.cos(toLat);
  const north =
    Math.cos(fromLat) * Math.sin(toLat) - Math.sin(fromLat) * Math.cos(toLat) * Math.cos(lngDelta);
  return (toDegrees(Math.atan2(east, north)) + 360) % 360;
}

export function getDestination(from, distanceMeters, bearingDegrees) {
  const angle = distanceMeters / EARTH_RADIUS_METERS;
  const bearing = toRadians(bearingDegrees);
  const fromLat = toRadians(from.lat);
  const toLat = getBoundedArcsine(
    Math.sin(fromLat) * Math.cos(angle) + Math.cos(fromLat) * Math.sin(angle) * Math.cos(bearing),
  );
  const lngDelta = Math.atan2(
    Math.sin(bearing) * Math.sin(angle) * Math.cos(fromLat),
    Math.cos(angle) - Math.sin(fromLat) * Math.sin(toLat),
  );
  return { lat: toDegrees(toLat), lng: ((from.lng + toDegrees(lngDelta) + 540) % 360) - 180 };
}

/** The smallest latitude and longitude ranges that contain a circle. They do not wrap at ±180°. */
export function getBoundingBox(center, radiusMeters) {
  const angle = radiusMeters / EARTH_RADIUS_METERS;
  const latDelta = toDegrees(angle);
  const lngDeltaSine = Math.sin(angle) / Math.cos(toRadians(center.lat));
  const containsPole = lngDeltaSine >= 1;
  const lngDelta = containsPole ? 360 : toDegrees(Math.asin(lngDeltaSine));
  return {
    minLat: center.lat - latDelta,
    maxLat: center.lat + latDelta,
    minLng: center.lng - lngDelta,
    maxLng: center.lng + lngDelta,
  };
}
