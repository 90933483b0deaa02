import { DISTANCE_BUCKETS } from '@gatuo/functions/domain';
import * as fc from 'fast-check';

import { getMarkerSize, layOutRadarMarkers } from './radarLayout';

const PROPERTY_OPTIONS = { seed: 20270111, numRuns: 150 };
const radarRadiusArbitrary = fc.integer({ min: 58, max: 220 });
const itemsArbitrary = fc
  .array(
    fc.record({
      distanceBucket: fc.constantFrom(...DISTANCE_BUCKETS),
      bearingDegrees: fc.integer({ min: 0, max: 359 }),
    }),
    { maxLength: 400, size: 'max' },
  )
  .map((items) => items.map((item, itemIndex) => ({ ...item, key: `item-${itemIndex}` })));

test('markers never overlap', () => {
  const property = fc.property(itemsArbitrary, radarRadiusArbitrary, (items, radarRadius) => {
    const markers = layOutRadarMarkers(items, radarRadius);
    const distances = markers.flatMap((marker, markerIndex) =>
      markers.slice(markerIndex + 1).map(({ x, y }) => Math.hypot(marker.x - x, marker.y - y)),
    );
    expect(Math.min(...distances)).toBeGreaterThanOrEqual(getMarkerSize(radarRadius));
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test('every item is in exactly one marker', () => {
  const property = fc.property(itemsArbitrary, radarRadiusArbitrary, (items, radarRadius) => {
    const markerItems = layOutRadarMarkers(items, radarRadius).flatMap((marker) => marker.items);
    expect(markerItems.map(({ key }) => key).sort()).toEqual(items.map(({ key }) => key).sort());
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test('an item to the east is drawn to the right of the centre, inside its band', () => {
  const item = { key: 'east', distanceBucket: 'FROM_1_TO_3_KM', bearingDegrees: 90 };
  const [{ x, y }] = layOutRadarMarkers([item], 100);
  expect(x).toBeCloseTo(55);
  expect(y).toBeCloseTo(0);
});

test('items on both sides of north merge', () => {
  const items = [358, 2].map((bearingDegrees) => ({
    bearingDegrees,
    distanceBucket: 'FROM_3_TO_5_KM',
  }));
  expect(layOutRadarMarkers(items, 160)).toHaveLength(1);
});
