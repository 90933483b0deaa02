import * as Sentry from '@sentry/react-native';

import { createCrashReporter } from './crashReporter';

jest.mock('@sentry/react-native', () => ({ init: jest.fn(), captureException: jest.fn() }));

const dsn = 'https://key@sentry.example.com/1';

function getSentryOptions() {
  createCrashReporter({ dsn });
  return Sentry.init.mock.lastCall[0];
}

test('does not call Sentry without a DSN', () => {
  createCrashReporter({}).reportError(new Error('Render failed'));

  expect(Sentry.init).not.toHaveBeenCalled();
  expect(Sentry.captureException).not.toHaveBeenCalled();
});

test('reports an error with a DSN', () => {
  const error = new Error('Render failed');

  createCrashReporter({ dsn }).reportError(error);

  expect(Sentry.captureException).toHaveBeenCalledWith(error);
});

test.each([
  ['coordinates', 'at 25.0331,121.5654', 'at [redacted],[redacted]'],
  ['an email address', 'for player@example.com', 'for [redacted]'],
  ['a token', 'Bearer eyJhbGc.eyJzdWI.c2ln', 'Bearer [redacted]'],
  ['a URL-encoded email address', 'for player%40example.com', 'for [redacted]'],
  ['a Mapbox token', 'token pk.eyJ1Ijoi.c2ln', 'token pk.[redacted]'],
  ['a Google access token', 'token ya29.a0Af-H6_S', 'token [redacted]'],
  ['a refresh token', 'token AMf-vBx_1', 'token [redacted]'],
  ['a media key', 'GET /media/3b241101-e2bb-4255-8caf-4136c566a962', 'GET /media/[redacted]'],
])('redacts %s in an exception message', (description, value, expectedValue) => {
  const event = getSentryOptions().beforeSend({ exception: { values: [{ value }] } });

  expect(event.exception.values[0].value).toBe(expectedValue);
});

test('redacts sensitive keys at any depth', () => {
  const contexts = { input: [{ lat: 25, playerLng: 121, idToken: 'secret', platform: 'ios' }] };

  expect(getSentryOptions().beforeSend({ contexts }).contexts.input).toEqual([
    { lat: '[redacted]', playerLng: '[redacted]', idToken: '[redacted]', platform: 'ios' },
  ]);
});

test('removes the user from an event', () => {
  const event = getSentryOptions().beforeSend({ user: { email: 'player@example.com' } });

  expect(event).not.toHaveProperty('user');
});

test('removes the properties of a thrown object', () => {
  const extra = { __serialized__: { details: { center: [121.5654, 25.0331] } } };

  expect(getSentryOptions().beforeSend({ extra })).not.toHaveProperty('extra');
});

test('redacts the native breadcrumbs of an event', () => {
  const breadcrumbs = [{ timestamp: 1.5, message: 'at 25.0331' }];

  expect(getSentryOptions().beforeSend({ breadcrumbs }).breadcrumbs).toEqual([
    { timestamp: 1.5, message: 'at [redacted]' },
  ]);
});

test('disables native request records', () => {
  expect(getSentryOptions()).toMatchObject({
    enableCaptureFailedRequests: false,
    enableNetworkBreadcrumbs: false,
  });
});

test('keeps the release and the stack trace', () => {
  const event = {
    release: 'tw.gatuo.app@1.0.0+1',
    exception: { values: [{ value: 'Render failed', stacktrace: { frames: [{ lineno: 1 }] } }] },
  };

  expect(getSentryOptions().beforeSend(event)).toEqual(event);
});

test('redacts the query string of a request breadcrumb', () => {
  const breadcrumb = { category: 'xhr', data: { url: 'https://example.com/token?key=secret' } };

  expect(getSentryOptions().beforeBreadcrumb(breadcrumb).data.url).toBe(
    'https://example.com/token[redacted]',
  );
});

test('drops console breadcrumbs', () => {
  expect(getSentryOptions().beforeBreadcrumb({ category: 'console' })).toBeNull();
});
