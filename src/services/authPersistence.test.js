import AsyncStorage from '@react-native-async-storage/async-storage';
import { deleteApp, getApp, initializeApp } from 'firebase/app';
import { initializeAuth, signOut } from 'firebase/auth';

import { createAuthPersistence } from './authPersistence';

const STORAGE_KEY = 'firebase:authUser:api-key:[DEFAULT]';
const STORED_USER = {
  uid: 'player-id',
  emailVerified: true,
  isAnonymous: false,
  stsTokenManager: { refreshToken: 'refresh-token', accessToken: 'id-token', expirationTime: 0 },
};

// Firebase leaves its request timeout pending after a failed fetch.
jest.useFakeTimers();

let auth;

beforeEach(async () => {
  jest.spyOn(globalThis, 'fetch').mockRejectedValue(new TypeError('Network request failed'));
  await AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(STORED_USER));
  auth = initializeAuth(initializeApp({ apiKey: 'api-key' }), {
    persistence: createAuthPersistence(),
  });
  await auth.authStateReady();
});

afterEach(() => deleteApp(getApp()));

test('restores the stored user without a connection', () => {
  expect(auth.currentUser.uid).toBe('player-id');
});

test('removes the stored user on sign-out', async () => {
  await signOut(auth);

  await expect(AsyncStorage.getItem(STORAGE_KEY)).resolves.toBeNull();
});
