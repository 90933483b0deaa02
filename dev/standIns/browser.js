import { randomUUID } from 'expo-crypto';
import { browserLocalPersistence } from 'firebase/auth';

import { version } from '../../package.json';
import { registerBrowserFonts } from './browserFonts';
import { browserLocation, simulateSettingsVisit } from './browserLocation';
import { BrowserMap } from './BrowserMap';
import { browserPhotoFiles, pickBrowserPhoto } from './browserPhotos';

registerBrowserFonts();

// A phone draws no focus ring over a text field's own border.
document.head.insertAdjacentHTML('beforeend', '<style>input, textarea { outline: none }</style>');

async function getDeviceId() {
  localStorage.deviceId ??= randomUUID();
  return localStorage.deviceId;
}

export const authPersistence = browserLocalPersistence;

export const deviceServices = {
  appVersion: version,
  getDeviceId,
  location: browserLocation,
  photoFiles: browserPhotoFiles,
  pickPhoto: pickBrowserPhoto,
  openAppSettings: simulateSettingsVisit,
  MapView: BrowserMap,
};
