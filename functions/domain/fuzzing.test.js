import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { fuzzPosition, getDestination, getDistanceMeters, getGridCell } from './index.js';

const createRange = (min, max) => fc.double({ min, max, noNaN: true });
// fc.double favours values near 0, so integers supply evenly spread coordinates.
const createEvenRange = (min, max) =>
  fc.integer({ min: min * 1e6, max: max * 1e6 }).map((value) => value / 1e6);
const anyPosition = fc.record({
  lat: fc.oneof(createEvenRange(-90, 90), createRange(-90, 90)),
  lng: fc.oneof(createEvenRange(-180, 180), createRange(-180, 180)),
});
const nonPolarPosition = fc.record({
  lat: createEvenRange(-85, 85),
  lng: createEvenRange(-180, 180),
});
const bearing = createEvenRange(0, 360);
const randomValue = fc.integer({ min: 0, max: 999_999 }).map((value) => value / 1e6);

const assertProperty = (...args) =>
  fc.assert(fc.property(...args), { seed: 20270111, numRuns: 2000 });
const toPosition = ({ fuzzLat, fuzzLng }) => ({ lat: fuzzLat, lng: fuzzLng });

test('the fuzzed point is a valid position within 250 m of the cell centre', () => {
  assertProperty(anyPosition, randomValue, (position, random) => {
    const fuzzed = toPosition(fuzzPosition(position, undefined, () => random));
    assert.ok(Math.abs(fuzzed.lat) <= 90 && Math.abs(fuzzed.lng) <= 180);
    assert.ok(getDistanceMeters(getGridCell(position).center, fuzzed) <= 250.01);
  });
});

test('a position is within half a cell diagonal of its cell centre', () => {
  assertProperty(nonPolarPosition, (position) => {
    assert.ok(getDistanceMeters(position, getGridCell(position).center) <= 355);
  });
});

test('the fuzzed point depends on the position only through its cell', () => {
  assertProperty(
    nonPolarPosition,
    createEvenRange(0, 245),
    bearing,
    randomValue,
    (position, meters, degrees, random) => {
      const sameCellPosition = getDestination(getGridCell(position).center, meters, degrees);
      assert.deepEqual(
        fuzzPosition(sameCellPosition, undefined, () => random),
        fuzzPosition(position, undefined, () => random),
      );
    },
  );
});

test('the offset is kept while the player stays in the cell', () => {
  assertProperty(anyPosition, randomValue, randomValue, (position, firstRandom, secondRandom) => {
    const previous = fuzzPosition(position, undefined, () => firstRandom);
    assert.deepEqual(
      fuzzPosition(getGridCell(position).center, previous, () => secondRandom),
      previous,
    );
  });
});

test('the previous point has no effect in another cell', () => {
  assertProperty(nonPolarPosition, bearing, randomValue, (position, degrees, random) => {
    const previous = fuzzPosition(getDestination(position, 800, degrees), undefined, () => 0.5);
    assert.deepEqual(
      fuzzPosition(position, previous, () => random),
      fuzzPosition(position, undefined, () => random),
    );
  });
});

test('the offset follows the random source', () => {
  const position = { lat: 25.033, lng: 121.5654 };
  const fuzzed = toPosition(fuzzPosition(position, undefined, () => 0.25));
  assert.equal(Math.round(getDistanceMeters(getGridCell(position).center, fuzzed)), 125);
});
