import { Linking } from 'react-native';

import { getDeviceId } from './deviceId';
import { location } from './location';
import { createMapboxMap } from './MapboxMap';

/** The adapters that need a phone. */
export function createDeviceServices({ mapboxAccessToken }) {
  return {
    getDeviceId,
    location,
    openAppSettings: () => Linking.openSettings(),
    MapView: createMapboxMap(mapboxAccessToken),
  };
}
