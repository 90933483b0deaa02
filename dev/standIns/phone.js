import { createAuthPersistence } from '../../src/services/authPersistence';
import { createDeviceServices } from '../../src/services/createDeviceServices';

export const authPersistence = createAuthPersistence();

export const deviceServices = createDeviceServices({
  mapboxAccessToken: process.env.EXPO_PUBLIC_MAPBOX_ACCESS_TOKEN,
});
