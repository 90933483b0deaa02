import { i18n } from '../locales';

const DIRECTION_COUNT = 8;

export function formatDistance(distanceMeters) {
  const roundedMeters = Math.round(distanceMeters / 10) * 10;
  return roundedMeters < 1000 ? `${roundedMeters} m` : `${(roundedMeters / 1000).toFixed(1)} km`;
}

export function formatVenueDistance({ distanceMeters }) {
  return i18n.t('venue.distance', { distance: formatDistance(distanceMeters) });
}

export function formatDirection(bearingDegrees) {
  const directionIndex = Math.round((bearingDegrees / 360) * DIRECTION_COUNT) % DIRECTION_COUNT;
  return i18n.t(`nearby.directions.${directionIndex}`);
}
