import { object, string } from 'yup';

// A variable left blank in .env is an empty string, which counts as unset.
const optionalVariable = string()
  .trim()
  .transform((value) => value || undefined);
const requiredVariable = optionalVariable.required();

const configurationSchema = object({
  firebase: object({
    apiKey: requiredVariable.label('EXPO_PUBLIC_FIREBASE_API_KEY'),
    authDomain: requiredVariable.label('EXPO_PUBLIC_FIREBASE_AUTH_DOMAIN'),
    projectId: requiredVariable.label('EXPO_PUBLIC_FIREBASE_PROJECT_ID'),
    appId: requiredVariable.label('EXPO_PUBLIC_FIREBASE_APP_ID'),
  }),
  google: object({
    iosClientId: requiredVariable.label('EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID'),
    androidClientId: requiredVariable.label('EXPO_PUBLIC_GOOGLE_ANDROID_CLIENT_ID'),
  }),
  mapboxAccessToken: optionalVariable
    .matches(/^pk\./, '${path} must be a public token, which starts with "pk."')
    .label('EXPO_PUBLIC_MAPBOX_ACCESS_TOKEN'),
  sentryDsn: optionalVariable.url().label('EXPO_PUBLIC_SENTRY_DSN'),
});

/** Returns the build's settings, or throws an error that names each invalid variable. */
export function readConfiguration() {
  // Expo inlines only variables that are written out as process.env.EXPO_PUBLIC_*.
  const variables = {
    firebase: {
      apiKey: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
      authDomain: process.env.EXPO_PUBLIC_FIREBASE_AUTH_DOMAIN,
      projectId: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
      appId: process.env.EXPO_PUBLIC_FIREBASE_APP_ID,
    },
    google: {
      iosClientId: process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID,
      androidClientId: process.env.EXPO_PUBLIC_GOOGLE_ANDROID_CLIENT_ID,
    },
    mapboxAccessToken: process.env.EXPO_PUBLIC_MAPBOX_ACCESS_TOKEN,
    sentryDsn: process.env.EXPO_PUBLIC_SENTRY_DSN,
  };
  try {
    return configurationSchema.validateSync(variables, { abortEarly: false });
  } catch (error) {
    throw new Error(`Invalid configuration (see .env.example): ${error.errors.join('; ')}`);
  }
}
