import { getBoundingBox } from '../domain/index.js';

/** Restricts `query` to the documents whose `latField` and `lngField` are inside `box`. */
function filterByBox({ query, latField, lngField }, box) {
  return query
    .where(latField, '>=', box.minLat)
    .where(latField, '<=', box.maxLat)
    .where(lngField, '>=', box.minLng)
    .where(lngField, '<=', box.maxLng);
}

export async function countInBoxes(source, boxes) {
  const snapshots = await Promise.all(boxes.map((box) => filterByBox(source, box).count().get()));
  return snapshots.reduce((total, snapshot) => total + snapshot.data().count, 0);
}

/** Returns `{ id, ...fields }` for at most `limit` documents per box. */
export async function readInBoxes(source, boxes, limit) {
  const snapshots = await Promise.all(
    boxes.map((box) => filterByBox(source, box).limit(limit).get()),
  );
  return snapshots.flatMap(({ docs }) => docs.map((doc) => ({ ...doc.data(), id: doc.id })));
}

/** Four boxes that cover the parts of the outer circle outside the inner circle's bounding box. */
export function getSideBoxes(center, innerRadius, outerRadius) {
  const inner = getBoundingBox(center, innerRadius);
  const outer = getBoundingBox(center, outerRadius);
  // The added metres absorb the error of computing the half chord on a plane.
  const chord = getBoundingBox(center, Math.sqrt(outerRadius ** 2 - innerRadius ** 2) + 5);
  return [
    { ...chord, minLat: inner.maxLat, maxLat: outer.maxLat },
    { ...chord, minLat: outer.minLat, maxLat: inner.minLat },
    { ...chord, minLng: inner.maxLng, maxLng: outer.maxLng },
    { ...chord, minLng: outer.minLng, maxLng: inner.minLng },
  ];
}
