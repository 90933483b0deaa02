import { registerRootComponent } from 'expo';

import { App } from './App';
import { createAuthPersistence } from './src/services/authPersistence';
import { readConfiguration } from './src/services/configuration';
import { createCrashReporter } from './src/services/crashReporter';
import { createDeviceServices } from './src/services/createDeviceServices';
import { createFirebaseClient } from './src/services/firebase';
import { createGoogleSignIn } from './src/services/googleSignIn';

const configuration = readConfiguration();

const services = {
  crashReporter: createCrashReporter({ dsn: configuration.sentryDsn }),
  firebase: createFirebaseClient({
    options: configuration.firebase,
    persistence: createAuthPersistence(),
  }),
  googleSignIn: createGoogleSignIn(configuration.google),
  ...createDeviceServices(configuration),
};

registerRootComponent(() => <App services={services} />);
