import { formatDirection, formatDistance } from './formatDistance';

test.each([
  [648, '650 m'],
  [996, '1.0 km'],
  [1840, '1.8 km'],
])('formatDistance shows %d metres as %s', (distanceMeters, expectedText) => {
  expect(formatDistance(distanceMeters)).toBe(expectedText);
});

test.each([
  [350, '北方'],
  [90, '東方'],
  [225, '西南方'],
])('formatDirection shows %d degrees as %s', (bearingDegrees, expectedText) => {
  expect(formatDirection(bearingDegrees)).toBe(expectedText);
});
