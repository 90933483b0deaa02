import { Linking } from 'react-native';

import { createDeviceServices } from './createDeviceServices';
import { createMapboxMap } from './MapboxMap';

jest.mock('expo-application', () => ({
  nativeApplicationVersion: '1.2.0',
  nativeBuildVersion: '34',
}));
jest.mock('./MapboxMap', () => ({ createMapboxMap: jest.fn(() => 'MapboxMap') }));

test('formats the native version and build number', () => {
  expect(createDeviceServices({}).appVersion).toBe('1.2.0 (34)');
});

test('creates the map with the access token', () => {
  const { MapView } = createDeviceServices({ mapboxAccessToken: 'pk.token' });

  expect(createMapboxMap).toHaveBeenCalledWith('pk.token');
  expect(MapView).toBe('MapboxMap');
});

test('opens the system settings of the app', () => {
  createDeviceServices({}).openAppSettings();

  expect(Linking.openSettings).toHaveBeenCalled();
});
