import { randomUUID } from 'expo-crypto';
import { browserLocalPersistence } from 'firebase/auth';

import { registerBrowserFonts } from './browserFonts';
import { browserLocation, simulateSettingsVisit } from './browserLocation';
import { BrowserMap } from './BrowserMap';

registerBrowserFonts();

async function getDeviceId() {
  localStorage.deviceId ??= randomUUID();
  return localStorage.deviceId;
}

export const authPersistence = browserLocalPersistence;

export const deviceServices = {
  getDeviceId,
  location: browserLocation,
  openAppSettings: simulateSettingsVisit,
  MapView: BrowserMap,
};
