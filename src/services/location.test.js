import * as Location from 'expo-location';

import { location } from './location';

jest.mock('expo-location', () => ({
  Accuracy: { Balanced: 3, High: 4 },
  getForegroundPermissionsAsync: jest.fn(),
  hasServicesEnabledAsync: jest.fn(async () => true),
  getCurrentPositionAsync: jest.fn(async () => ({ coords: { latitude: 25, longitude: 121 } })),
  getLastKnownPositionAsync: jest.fn(async () => null),
}));

test.each([
  [{ ios: { accuracy: 'full' } }, true],
  [{ ios: { accuracy: 'reduced' } }, false],
  [{ android: { accuracy: 'fine' } }, true],
  [{ android: { accuracy: 'coarse' } }, false],
])('the permission %j has isPrecise %s', async (details, expectedIsPrecise) => {
  Location.getForegroundPermissionsAsync.mockResolvedValue({ granted: true, ...details });
  await expect(location.getAccess()).resolves.toMatchObject({ isPrecise: expectedIsPrecise });
});

test('the current position is { lat, lng }', async () => {
  await expect(location.getCurrentPosition()).resolves.toEqual({ lat: 25, lng: 121 });
});

test('a missing last known position is null', async () => {
  await expect(location.getLastKnownPosition()).resolves.toBeNull();
});
