import { render } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

import { App } from '../App';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));
jest.mock('@sentry/react-native', () => ({}));
jest.mock('../App', () => ({ App: jest.fn(() => null) }));
jest.mock('../src/services/configuration', () => ({
  readConfiguration: () => ({ firebase: { projectId: 'project-id' }, google: {} }),
}));
jest.mock('../src/services/firebase', () => ({ createFirebaseClient: () => ({}) }));
jest.mock('../src/services/MapboxMap', () => ({ createMapboxMap: () => () => null }));
jest.mock('./standIns/AccountChooser', () => ({ AccountChooser: () => null, googleSignIn: {} }));
jest.mock('./standIns/browserFonts');
jest.mock('./standIns/browserLocation', () => ({}));
jest.mock('./standIns/emulatorClient', () => ({ createEmulatorClient: () => ({}) }));

function getRegisteredServices() {
  const [Root] = registerRootComponent.mock.lastCall;
  render(<Root />);
  return App.mock.lastCall[0].services;
}

let productionServices;

beforeAll(() => {
  require('../index');
  productionServices = getRegisteredServices();
});

afterEach(() => jest.restoreAllMocks());

test('the production entry provides every service that the browser preview provides', () => {
  globalThis.document = { head: { insertAdjacentHTML() {} } };
  const platformProperty = jest.replaceProperty(Platform, 'OS', 'web');
  require('./index');
  platformProperty.restore();

  const definedNames = Object.keys(productionServices).filter((name) => productionServices[name]);

  expect(definedNames.sort()).toEqual(Object.keys(getRegisteredServices()).sort());
});

test('the production entry serves media from the deployed function', () => {
  expect(productionServices.mediaStore.urlFor('key')).toBe(
    'https://asia-east1-project-id.cloudfunctions.net/media/key',
  );
});
