import { nativeApplicationVersion, nativeBuildVersion } from 'expo-application';
import { Linking } from 'react-native';

import { getDeviceId } from './deviceId';
import { location } from './location';
import { createMapboxMap } from './MapboxMap';
import { photoFiles } from './photoFiles';
import { pickPhoto } from './photoPicker';

/** The adapters that need a phone. */
export function createDeviceServices({ mapboxAccessToken }) {
  return {
    appVersion: `${nativeApplicationVersion} (${nativeBuildVersion})`,
    getDeviceId,
    location,
    photoFiles,
    pickPhoto,
    openAppSettings: () => Linking.openSettings(),
    MapView: createMapboxMap(mapboxAccessToken),
  };
}
