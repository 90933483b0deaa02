import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  getBearingDegrees,
  getBoundingBox,
  getDestination,
  getDistanceBucket,
  getDistanceMeters,
} from './index.js';

const TAIPEI = { lat: 25.033, lng: 121.5654 };

test('one degree of latitude is 111,195 m', () => {
  assert.equal(Math.round(getDistanceMeters({ lat: 24, lng: 121 }, { lat: 25, lng: 121 })), 111195);
});

test('bearings run clockwise from north', () => {
  const targets = [
    { lat: 1, lng: 0 },
    { lat: 0, lng: 1 },
    { lat: -1, lng: 0 },
    { lat: 0, lng: -1 },
  ];
  assert.deepEqual(
    targets.map((target) => getBearingDegrees({ lat: 0, lng: 0 }, target)),
    [0, 90, 180, 270],
  );
});

test('getDestination is the inverse of distance and bearing', () => {
  const destination = getDestination(TAIPEI, 4321, 237);
  assert.equal(getDistanceMeters(TAIPEI, destination).toFixed(3), '4321.000');
  assert.equal(getBearingDegrees(TAIPEI, destination).toFixed(3), '237.000');
});

test('the bounding box contains its circle', () => {
  const { minLat, maxLat, minLng, maxLng } = getBoundingBox(TAIPEI, 5000);
  for (let bearing = 0; bearing < 360; bearing += 1) {
    const { lat, lng } = getDestination(TAIPEI, 4999.99, bearing);
    assert.ok(lat > minLat && lat < maxLat && lng > minLng && lng < maxLng, `bearing ${bearing}`);
  }
});

test('distance buckets change at 1 km and 3 km', () => {
  assert.deepEqual([999.9, 1000, 2999.9, 3000].map(getDistanceBucket), [
    'UNDER_1_KM',
    'FROM_1_TO_3_KM',
    'FROM_1_TO_3_KM',
    'FROM_3_TO_5_KM',
  ]);
});
