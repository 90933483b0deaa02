import { createHash } from 'node:crypto';
import { exchangeCodeAsync } from 'expo-auth-session';
import { openAuthSessionAsync } from 'expo-web-browser';

import { createGoogleSignIn } from './googleSignIn';

jest.mock('expo-application', () => ({ applicationId: 'tw.gatuo.app' }));
jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock('expo-auth-session', () => ({
  ...jest.requireActual('expo-auth-session'),
  exchangeCodeAsync: jest.fn(),
}));
jest.mock('expo-crypto', () => {
  const crypto = require('node:crypto');
  return {
    ...jest.requireActual('expo-crypto'),
    getRandomValues: (bytes) => crypto.randomFillSync(bytes),
    digestStringAsync: async (algorithm, text, { encoding }) =>
      crypto.createHash(algorithm).update(text).digest(encoding),
  };
});

const { requestIdToken } = createGoogleSignIn({
  iosClientId: 'ios-client',
  androidClientId: 'android-client',
});

function mockRedirect(parameters) {
  openAuthSessionAsync.mockImplementation(async (authorizationUrl, redirectUri) => {
    const state = new URL(authorizationUrl).searchParams.get('state');
    return {
      type: 'success',
      url: `${redirectUri}?${new URLSearchParams({ state, ...parameters })}`,
    };
  });
}

beforeEach(() => {
  mockRedirect({ code: 'authorization-code' });
  exchangeCodeAsync.mockResolvedValue({ idToken: 'id-token' });
});

test('exchanges the authorization code for an ID token', async () => {
  await expect(requestIdToken()).resolves.toBe('id-token');

  expect(exchangeCodeAsync).toHaveBeenCalledWith(
    expect.objectContaining({
      clientId: 'ios-client',
      code: 'authorization-code',
      redirectUri: 'tw.gatuo.app:/oauthredirect',
    }),
    expect.objectContaining({ tokenEndpoint: 'https://oauth2.googleapis.com/token' }),
  );
});

test('sends the PKCE verifier that matches the challenge', async () => {
  await requestIdToken();

  const [authorizationUrl] = openAuthSessionAsync.mock.lastCall;
  const [{ extraParams }] = exchangeCodeAsync.mock.lastCall;
  const expectedChallenge = createHash('sha256')
    .update(extraParams.code_verifier)
    .digest('base64url');
  expect(new URL(authorizationUrl).searchParams.get('code_challenge')).toBe(expectedChallenge);
});

test.each(['cancel', 'dismiss'])('resolves to null on a browser result of %s', async (type) => {
  openAuthSessionAsync.mockResolvedValue({ type });

  await expect(requestIdToken()).resolves.toBeNull();
});

test('resolves to null when consent is denied', async () => {
  mockRedirect({ error: 'access_denied' });

  await expect(requestIdToken()).resolves.toBeNull();
});

test('rejects a redirect whose state does not match', async () => {
  mockRedirect({ code: 'authorization-code', state: 'other-state' });

  await expect(requestIdToken()).rejects.toMatchObject({ code: 'state_mismatch' });
});

test('rejects when the code exchange fails', async () => {
  exchangeCodeAsync.mockRejectedValue(new Error('Network request failed'));

  await expect(requestIdToken()).rejects.toThrow('Network request failed');
});

test('rejects a token response without an ID token', async () => {
  exchangeCodeAsync.mockResolvedValue({ accessToken: 'access-token' });

  await expect(requestIdToken()).rejects.toThrow('id_token');
});
