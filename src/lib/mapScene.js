import { getDestination, NEARBY_RADIUS_METERS } from '@gatuo/functions/domain';

import { i18n } from '../locales';
import { colors, createTint } from '../theme';

/*
 * A scene is everything that a map draws, as three GeoJSON collections:
 *   areas        polygons with { color, opacity, hasOutline }
 *   annotations  discs that cannot be pressed
 *   markers      discs and pins that can be pressed, each with an `id`
 * A disc has { size, color, fillColor, borderWidth, text }; a pin has { size, icon }.
 */

const EARTH_CIRCUMFERENCE_METERS = 40_075_016;
const TILE_SIZE = 512;
const RADIUS_MARGIN_RATIO = 1.09;

export function toCoordinates({ lat, lng }) {
  return [lng, lat];
}

function createCollection(features) {
  return { type: 'FeatureCollection', features };
}

export function createPoint(position, properties) {
  return {
    type: 'Feature',
    properties,
    geometry: { type: 'Point', coordinates: toCoordinates(position) },
  };
}

export function getPointPosition({ geometry: { coordinates } }) {
  return { lat: coordinates[1], lng: coordinates[0] };
}

export function createCircleArea(center, radiusMeters, properties, vertexCount = 24) {
  // GeoJSON rings are closed and counter-clockwise.
  const ring = Array.from({ length: vertexCount }, (_, vertexIndex) =>
    toCoordinates(getDestination(center, radiusMeters, 360 - (vertexIndex * 360) / vertexCount)),
  );
  return {
    type: 'Feature',
    properties: { hasOutline: false, ...properties },
    geometry: { type: 'Polygon', coordinates: [[...ring, ring[0]]] },
  };
}

/** Returns a scene of the viewer at `center` and the 5 km circle, with `areas` and `markers` added. */
export function createMapScene({ center, areas = [], markers }) {
  const searchArea = createCircleArea(
    center,
    NEARBY_RADIUS_METERS,
    { color: colors.accent, opacity: 0.04, hasOutline: true },
    96,
  );
  const viewer = createPoint(center, {
    size: 14,
    color: createTint(colors.accent, 0.6),
    fillColor: colors.foreground,
    borderWidth: 5,
    text: '',
  });
  const radiusLabel = createPoint(getDestination(center, NEARBY_RADIUS_METERS, 0), {
    size: 40,
    color: colors.accent,
    fillColor: colors.background,
    borderWidth: 0,
    text: i18n.t('nearby.ringLabel', { kilometers: NEARBY_RADIUS_METERS / 1000 }),
  });
  return {
    areas: createCollection([searchArea, ...areas]),
    annotations: createCollection([radiusLabel, viewer]),
    markers: createCollection(markers),
  };
}

/** The Web Mercator ground resolution of one point on screen. */
export function getMetersPerPoint({ lat, zoom }) {
  return (EARTH_CIRCUMFERENCE_METERS * Math.cos((lat * Math.PI) / 180)) / (TILE_SIZE * 2 ** zoom);
}

/** Returns the camera that fits the 5 km circle into a map of `width` by `height`. */
export function createFittedCamera(center, { width, height }) {
  const metersPerPoint = (2 * NEARBY_RADIUS_METERS * RADIUS_MARGIN_RATIO) / Math.min(width, height);
  return {
    ...center,
    zoom: Math.log2(getMetersPerPoint({ lat: center.lat, zoom: 0 }) / metersPerPoint),
  };
}
