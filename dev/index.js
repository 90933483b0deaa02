import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

import { App } from '../App';
import { AccountChooser, googleSignIn } from './standIns/AccountChooser';
import { createEmulatorClient } from './standIns/emulatorClient';

// Each branch imports modules that fail to load on the other platform.
const { authPersistence, deviceServices } =
  Platform.OS === 'web' ? require('./standIns/browser') : require('./standIns/phone');

const services = {
  crashReporter: { reportError: (error) => console.error(error) },
  firebase: createEmulatorClient(authPersistence),
  googleSignIn,
  ...deviceServices,
};

registerRootComponent(() => (
  <>
    <App services={services} />
    <AccountChooser />
  </>
));
