import { getAndroidId, getIosIdForVendorAsync } from 'expo-application';
import { randomUUID } from 'expo-crypto';
import { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY, getItemAsync, setItemAsync } from 'expo-secure-store';
import { Platform } from 'react-native';

const STORAGE_KEY = 'deviceId';
// A backup restored to another phone must not carry this phone's id.
const STORAGE_OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** Resolves to an id that is stable for this device: the platform's id, stored at first use. */
export async function getDeviceId() {
  const storedDeviceId = await getItemAsync(STORAGE_KEY, STORAGE_OPTIONS);
  if (storedDeviceId) {
    return storedDeviceId;
  }
  const platformId = Platform.OS === 'android' ? getAndroidId() : await getIosIdForVendorAsync();
  // iOS documents that the vendor id can be null.
  const deviceId = platformId ?? randomUUID();
  await setItemAsync(STORAGE_KEY, deviceId, STORAGE_OPTIONS);
  return deviceId;
}
