import {
  getBoundingBox,
  getDistanceMeters,
  MAX_NEARBY_RESULTS,
  NEARBY_RADIUS_METERS,
} from '../domain/index.js';
import { countInBoxes, getSideBoxes, readInBoxes } from './boxQueries.js';
import { findRadiusWithinLimit } from './findRadiusWithinLimit.js';

// A circle covers π/4 of its bounding box, so 280 documents hold about 220 results.
export const BOX_READ_LIMIT = 280;
export const SIDE_READ_LIMIT = 100;

/**
 * Returns the documents of `source` (`{ query, latField, lngField, excludedIds? }`) nearest to
 * `center`, in ascending `distanceMeters`. A dense area narrows the radius, and nothing inside that
 * radius is omitted. If the radius ends at a cluster that exceeds the read limits, the members that
 * were read fill the result.
 */
export async function findNearest(source, center) {
  const box = await readWithinLimit(source, {
    getBoxes: (candidateRadius) => [getBoundingBox(center, candidateRadius)],
    minRadius: 0,
    maxRadius: NEARBY_RADIUS_METERS,
    limit: BOX_READ_LIMIT,
  });
  let candidates = sortByDistance(source, center, box.documents);
  let { radius } = box;

  // A cluster in a corner of the box can use up the limit while the circle is not yet full.
  const requiredRadius = candidates[MAX_NEARBY_RESULTS - 1]?.distanceMeters ?? NEARBY_RADIUS_METERS;
  if (radius < requiredRadius) {
    const sides = await readWithinLimit(source, {
      getBoxes: (candidateRadius) => getSideBoxes(center, box.radius, candidateRadius),
      minRadius: box.radius,
      maxRadius: requiredRadius,
      limit: SIDE_READ_LIMIT,
    });
    candidates = sortByDistance(source, center, [...box.documents, ...sides.documents]);
    radius = sides.radius;
  }

  return {
    results: candidates.slice(0, MAX_NEARBY_RESULTS),
    isTruncated: radius < NEARBY_RADIUS_METERS || candidates.length > MAX_NEARBY_RESULTS,
  };
}

async function readWithinLimit(source, { getBoxes, minRadius, maxRadius, limit }) {
  const countDocuments = (radius) => countInBoxes(source, getBoxes(radius));
  const radius = await findRadiusWithinLimit({ countDocuments, minRadius, maxRadius, limit });
  return { radius, documents: await readInBoxes(source, getBoxes(radius), limit) };
}

function sortByDistance({ latField, lngField, excludedIds = [] }, center, documents) {
  // Side boxes can overlap.
  const documentsById = new Map(documents.map((document) => [document.id, document]));
  for (const id of excludedIds) documentsById.delete(id);
  return [...documentsById.values()]
    .map((document) => ({
      ...document,
      distanceMeters: getDistanceMeters(center, {
        lat: document[latField],
        lng: document[lngField],
      }),
    }))
    .filter(({ distanceMeters }) => distanceMeters <= NEARBY_RADIUS_METERS)
    .sort((first, second) => first.distanceMeters - second.distanceMeters);
}
