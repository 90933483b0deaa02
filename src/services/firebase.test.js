import AsyncStorage from '@react-native-async-storage/async-storage';
import { deleteApp, getApp } from 'firebase/app';

import { createAuthPersistence } from './authPersistence';
import { createFirebaseClient } from './firebase';

const options = { apiKey: 'api-key', projectId: 'demo-unit', appId: 'app-id' };
let client;

beforeEach(async () => {
  client = createFirebaseClient({ options, persistence: createAuthPersistence() });
  await client.auth.authStateReady();
});

afterEach(() => deleteApp(getApp()));

test('creates Firestore for the configured project', () => {
  expect(client.db.app.options.projectId).toBe('demo-unit');
});

test('calls functions in asia-east1', () => {
  expect(client.functions.region).toBe('asia-east1');
});

test('reads the persisted user from AsyncStorage', () => {
  expect(AsyncStorage.getItem).toHaveBeenCalledWith(expect.stringContaining('authUser:api-key'));
});
