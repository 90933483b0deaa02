import { MINUTE_MS } from '@gatuo/functions/domain';
import * as Location from 'expo-location';
import { Linking, Platform } from 'react-native';

const LAST_KNOWN_POSITION_MAX_AGE_MS = 30 * MINUTE_MS;

function toPosition({ coords }) {
  return { lat: coords.latitude, lng: coords.longitude };
}

export const location = {
  async getAccess() {
    const [permission, hasServicesEnabled] = await Promise.all([
      Location.getForegroundPermissionsAsync(),
      Location.hasServicesEnabledAsync(),
    ]);
    return {
      hasServicesEnabled,
      isGranted: permission.granted,
      canAskAgain: permission.canAskAgain,
      isPrecise:
        permission.ios?.accuracy !== 'reduced' && permission.android?.accuracy !== 'coarse',
    };
  },

  async requestPermission() {
    await Location.requestForegroundPermissionsAsync();
  },

  async getCurrentPosition({ isHighAccuracy = false } = {}) {
    const accuracy = isHighAccuracy ? Location.Accuracy.High : Location.Accuracy.Balanced;
    // Android's dialog would otherwise reappear on every automatic refresh.
    return toPosition(
      await Location.getCurrentPositionAsync({ accuracy, mayShowUserSettingsDialog: false }),
    );
  },

  async getLastKnownPosition() {
    const lastKnownLocation = await Location.getLastKnownPositionAsync({
      maxAge: LAST_KNOWN_POSITION_MAX_AGE_MS,
    });
    return lastKnownLocation && toPosition(lastKnownLocation);
  },

  /** iOS has no link to its Location Services switch, so the app's own page is the nearest. */
  openServiceSettings() {
    return Platform.OS === 'android'
      ? Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS')
      : Linking.openSettings();
  },
};
