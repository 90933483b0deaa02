// Each band's marker radius over the outer radius. Neighbouring values differ by more than a
// marker's size, so markers of different bands cannot overlap.
const BAND_RADIUS_RATIOS = { UNDER_1_KM: 0.25, FROM_1_TO_3_KM: 0.55, FROM_3_TO_5_KM: 0.85 };
const MARKER_SIZE_RATIO = 0.22;
const MAX_MARKER_SIZE = 34;
const MARKER_GAP = 2;

export const RING_RADIUS_RATIOS = [0.4, 0.7];

export function getMarkerSize(radarRadius) {
  return Math.min(MAX_MARKER_SIZE, Math.floor(radarRadius * MARKER_SIZE_RATIO));
}

/** Groups `items` so that the bearings of the groups are at least `minSeparationDegrees` apart. */
function groupByBearing(items, minSeparationDegrees) {
  const groups = [];
  for (const item of [...items].sort((left, right) => left.bearingDegrees - right.bearingDegrees)) {
    const group = groups[groups.length - 1];
    if (group && item.bearingDegrees - group.bearingDegrees < minSeparationDegrees) {
      group.items.push(item);
    } else {
      groups.push({ bearingDegrees: item.bearingDegrees, items: [item] });
    }
  }

  // The last group can touch the first across north.
  const lastGroup = groups[groups.length - 1];
  if (
    groups.length > 1 &&
    groups[0].bearingDegrees + 360 - lastGroup.bearingDegrees < minSeparationDegrees
  ) {
    groups[0].items.push(...groups.pop().items);
  }
  return groups;
}

/** Returns non-overlapping markers `{ key, x, y, bearingDegrees, items }`, relative to the centre. */
export function layOutRadarMarkers(items, radarRadius) {
  const minDistance = getMarkerSize(radarRadius) + MARKER_GAP;
  return Object.entries(BAND_RADIUS_RATIOS).flatMap(([distanceBucket, radiusRatio]) => {
    const bandRadius = radarRadius * radiusRatio;
    const minSeparationDegrees = (2 * Math.asin(minDistance / (2 * bandRadius)) * 180) / Math.PI;
    const bandItems = items.filter((item) => item.distanceBucket === distanceBucket);
    return groupByBearing(bandItems, minSeparationDegrees).map((group) => {
      const angle = (group.bearingDegrees * Math.PI) / 180;
      return {
        ...group,
        key: group.items[0].key,
        x: bandRadius * Math.sin(angle),
        y: -bandRadius * Math.cos(angle),
      };
    });
  });
}
