import Supercluster from 'supercluster';

import { getInitial } from '../../../lib/getInitial';
import {
  createCircleArea,
  createMapScene,
  createPoint,
  getPointPosition,
} from '../../../lib/mapScene';
import { colors, createTint } from '../../../theme';
import { hasOpenBattle } from '../nearbyItems';

const CLUSTER_RADIUS_POINTS = 28;
// Items that are still clustered here share a position, and are listed instead of zoomed to.
const MAX_CLUSTER_ZOOM = 20;
const MAX_EXPANSION_ZOOM = 16;
const WORLD_BOUNDS = [-180, -85, 180, 85];
// Drawn around a player, so that the pin reads as an area at every zoom.
const UNCERTAINTY_RADIUS_METERS = 600;
const DISC_SIZE = 28;
const PIN_SIZE = 36;
const SELECTED_SCALE = 1.35;

export function createClusterIndex(items) {
  return new Supercluster({
    radius: CLUSTER_RADIUS_POINTS,
    maxZoom: MAX_CLUSTER_ZOOM,
    map: ({ item }) => ({ hasBattle: hasOpenBattle(item) }),
    reduce: (cluster, { hasBattle }) => {
      cluster.hasBattle ||= hasBattle;
    },
  }).load(items.map((item) => createPoint(item.position, { item })));
}

function createItemMarker(item, isSelected) {
  const scale = isSelected ? SELECTED_SCALE : 1;
  if (item.kind === 'VENUE') {
    const icon = hasOpenBattle(item) ? 'venueWithBattle' : 'venue';
    return createPoint(item.position, {
      id: item.key,
      label: item.name,
      icon,
      size: PIN_SIZE * scale,
    });
  }
  return createPoint(item.position, {
    id: item.key,
    label: item.nickname,
    text: getInitial(item.nickname),
    size: DISC_SIZE * scale,
    color: item.color,
    fillColor: createTint(item.color),
    borderWidth: 1.5,
  });
}

function createClusterMarker(cluster) {
  const { cluster_id: clusterId, point_count: itemCount, hasBattle } = cluster.properties;
  return createPoint(getPointPosition(cluster), {
    id: `cluster:${clusterId}`,
    label: `+${itemCount}`,
    text: `+${itemCount}`,
    clusterId,
    size: DISC_SIZE,
    color: hasBattle ? colors.venue : colors.foreground,
    fillColor: colors.surfaceRaised,
    borderWidth: 1.5,
  });
}

export function createNearbyScene({ center, clusterIndex, zoom, selectedKey }) {
  const features = clusterIndex.getClusters(WORLD_BOUNDS, zoom);
  const areas = features
    .map(({ properties }) => properties.item)
    .filter((item) => item?.kind === 'PLAYER')
    .map(({ position, color }) =>
      createCircleArea(position, UNCERTAINTY_RADIUS_METERS, { color, opacity: 0.12 }),
    );
  const markers = features.map((feature) => {
    const { item } = feature.properties;
    return item ? createItemMarker(item, item.key === selectedKey) : createClusterMarker(feature);
  });
  return createMapScene({ center, areas, markers });
}

/** Returns `{ camera }` that splits the cluster `marker`, or `{ items }` if zooming cannot. */
export function expandCluster(clusterIndex, marker) {
  const { clusterId } = marker.properties;
  const zoom = clusterIndex.getClusterExpansionZoom(clusterId);
  // Half a level more keeps rounding from landing just below the level that splits it.
  if (zoom <= MAX_EXPANSION_ZOOM)
    return { camera: { ...getPointPosition(marker), zoom: zoom + 0.5 } };
  return {
    items: clusterIndex.getLeaves(clusterId, Infinity).map(({ properties }) => properties.item),
  };
}
