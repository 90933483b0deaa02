import { getAndroidId, getIosIdForVendorAsync } from 'expo-application';
import { Platform } from 'react-native';

import { getDeviceId } from './deviceId';

const mockStoredItems = new Map();

jest.mock('expo-application', () => ({
  getAndroidId: jest.fn(),
  getIosIdForVendorAsync: jest.fn(),
}));
jest.mock('expo-crypto', () => ({ randomUUID: () => 'random-id' }));
jest.mock('expo-secure-store', () => ({
  getItemAsync: async (key) => mockStoredItems.get(key) ?? null,
  setItemAsync: async (key, value) => mockStoredItems.set(key, value),
}));

beforeEach(() => {
  mockStoredItems.clear();
  getAndroidId.mockReturnValue('android-id');
  getIosIdForVendorAsync.mockResolvedValue('vendor-id');
});

afterEach(() => jest.restoreAllMocks());

test.each([
  ['ios', 'vendor-id'],
  ['android', 'android-id'],
])('uses the platform id on %s', async (platform, expectedId) => {
  jest.replaceProperty(Platform, 'OS', platform);

  await expect(getDeviceId()).resolves.toBe(expectedId);
});

test('keeps the stored id when the platform id changes', async () => {
  await getDeviceId();
  getIosIdForVendorAsync.mockResolvedValue('new-vendor-id');

  await expect(getDeviceId()).resolves.toBe('vendor-id');
});

test('generates an id when the vendor id is null', async () => {
  getIosIdForVendorAsync.mockResolvedValue(null);

  await expect(getDeviceId()).resolves.toBe('random-id');
});
