import { readConfiguration } from './configuration';

const VALID_VARIABLES = {
  EXPO_PUBLIC_FIREBASE_API_KEY: 'api-key',
  EXPO_PUBLIC_FIREBASE_AUTH_DOMAIN: 'auth.example.com',
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: 'project-id',
  EXPO_PUBLIC_FIREBASE_APP_ID: 'app-id',
  EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID: 'ios-client',
  EXPO_PUBLIC_GOOGLE_ANDROID_CLIENT_ID: 'android-client',
  EXPO_PUBLIC_MAPBOX_ACCESS_TOKEN: 'pk.token',
  EXPO_PUBLIC_SENTRY_DSN: 'https://key@sentry.example.com/1',
};

function setVariables(overrides) {
  Object.assign(process.env, VALID_VARIABLES, overrides);
}

test('returns the trimmed settings grouped by service', () => {
  setVariables({ EXPO_PUBLIC_FIREBASE_API_KEY: ' api-key ' });

  expect(readConfiguration()).toEqual({
    firebase: {
      apiKey: 'api-key',
      authDomain: 'auth.example.com',
      projectId: 'project-id',
      appId: 'app-id',
    },
    google: { iosClientId: 'ios-client', androidClientId: 'android-client' },
    mapboxAccessToken: 'pk.token',
    sentryDsn: 'https://key@sentry.example.com/1',
  });
});

test('treats a blank optional variable as unset', () => {
  setVariables({ EXPO_PUBLIC_MAPBOX_ACCESS_TOKEN: '', EXPO_PUBLIC_SENTRY_DSN: ' ' });

  const { mapboxAccessToken, sentryDsn } = readConfiguration();

  expect([mapboxAccessToken, sentryDsn]).toEqual([undefined, undefined]);
});

test('names every missing variable', () => {
  setVariables({ EXPO_PUBLIC_FIREBASE_APP_ID: '' });
  delete process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID;

  expect(readConfiguration).toThrow('EXPO_PUBLIC_FIREBASE_APP_ID is a required field');
  expect(readConfiguration).toThrow('EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID is a required field');
});

test('rejects a secret Mapbox token', () => {
  setVariables({ EXPO_PUBLIC_MAPBOX_ACCESS_TOKEN: 'sk.token' });

  expect(readConfiguration).toThrow('EXPO_PUBLIC_MAPBOX_ACCESS_TOKEN must be a public token');
});
