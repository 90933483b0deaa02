import { createHash } from 'node:crypto';
import { exchangeCodeAsync, TokenError } from 'expo-auth-session';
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

afterEach(() => jest.useRealTimers());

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

test('rejects with NETWORK_FAILED when the token endpoint is unreachable', async () => {
  exchangeCodeAsync.mockRejectedValue(new Error('Network request failed'));

  await expect(requestIdToken()).rejects.toMatchObject({ reason: 'NETWORK_FAILED' });
});

test('rejects with TIMEOUT when the code exchange stalls', async () => {
  jest.useFakeTimers();
  exchangeCodeAsync.mockReturnValue(new Promise(() => {}));

  const errorPromise = requestIdToken().catch((error) => error);
  await jest.runAllTimersAsync();

  await expect(errorPromise).resolves.toMatchObject({ reason: 'TIMEOUT' });
});

test('rejects with the TokenError when Google refuses the code', async () => {
  const error = new TokenError({ error: 'invalid_grant' });
  exchangeCodeAsync.mockRejectedValue(error);

  await expect(requestIdToken()).rejects.toBe(error);
});

test('rejects a token response without an ID token', async () => {
  exchangeCodeAsync.mockResolvedValue({ accessToken: 'access-token' });

  await expect(requestIdToken()).rejects.toThrow('id_token');
});
