import AsyncStorage from '@react-native-async-storage/async-storage';
import { getReactNativePersistence } from 'firebase/auth';

/** Keeps the player signed in across restarts. Only Firebase's React Native build supports it. */
export function createAuthPersistence() {
  return getReactNativePersistence(AsyncStorage);
}
