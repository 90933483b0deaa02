import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

import { App } from '../App';
import { createFirebaseMediaStore } from '../src/services/createFirebaseMediaStore';
import { AccountChooser, googleSignIn } from './standIns/AccountChooser';
import { createEmulatorClient, EMULATOR_FUNCTIONS_URL } from './standIns/emulatorClient';

// Each branch loads modules that fail on the other platform. Metro resolves both, and mapbox-gl
// is a development dependency only so that @rnmapbox/maps resolves for the browser.
const { authPersistence, deviceServices } =
  Platform.OS === 'web' ? require('./standIns/browser') : require('./standIns/phone');

const firebase = createEmulatorClient(authPersistence);

const services = {
  crashReporter: { reportError: (error) => console.error(error) },
  firebase,
  googleSignIn,
  mediaStore: createFirebaseMediaStore({
    firebase,
    functionsUrl: EMULATOR_FUNCTIONS_URL,
    photoFiles: deviceServices.photoFiles,
  }),
  ...deviceServices,
};

registerRootComponent(() => (
  <>
    <App services={services} />
    <AccountChooser />
  </>
));
