/** Runs the Expo CLI without an account or a network connection. */
export const EXPO_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  // Prevents the download of React Native DevTools.
  EXPO_UNSTABLE_HEADLESS: '1',
};
