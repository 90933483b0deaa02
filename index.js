import { FUNCTIONS_REGION } from '@gatuo/functions/domain';
import { registerRootComponent } from 'expo';

import { App } from './App';
import { createAuthPersistence } from './src/services/authPersistence';
import { readConfiguration } from './src/services/configuration';
import { createCrashReporter } from './src/services/crashReporter';
import { createDeviceServices } from './src/services/createDeviceServices';
import { createFirebaseMediaStore } from './src/services/createFirebaseMediaStore';
import { createFirebaseClient } from './src/services/firebase';
import { createGoogleSignIn } from './src/services/googleSignIn';

const configuration = readConfiguration();

const crashReporter = createCrashReporter({ dsn: configuration.sentryDsn });
const deviceServices = createDeviceServices(configuration);
const firebase = createFirebaseClient({
  options: configuration.firebase,
  persistence: createAuthPersistence(),
});

const services = {
  crashReporter,
  firebase,
  googleSignIn: createGoogleSignIn(configuration.google),
  mediaStore: createFirebaseMediaStore({
    firebase,
    functionsUrl: `https://${FUNCTIONS_REGION}-${configuration.firebase.projectId}.cloudfunctions.net`,
    photoFiles: deviceServices.photoFiles,
  }),
  ...deviceServices,
};

registerRootComponent(() => <App services={services} />);
