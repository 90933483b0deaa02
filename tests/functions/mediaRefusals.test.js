import { randomUUID } from 'node:crypto';
import { after, describe, test } from 'node:test';
import { MAX_PHOTO_BYTES, Reason } from '../../functions/domain/index.js';
import { assertRefusal } from '../support/assertRefusal.js';
import { requestMedia } from '../support/testMedia.js';
import {
  closeTestClients,
  createGoogleClient,
  createTestClient,
  createTestSession,
} from '../support/testPlayers.js';

after(closeTestClients);

const INVALID_PATHS = {
  'a missing key': '',
  'a key that is not a UUID': 'photo',
  'an oversized key': 'a'.repeat(4000),
  'a key with "/"': `${randomUUID()}/a/b`,
  'a key with an encoded "/"': `${randomUUID()}%2Fa`,
  'an unknown size': `${randomUUID()}?size=huge`,
  'a repeated size': `${randomUUID()}?size=full&size=full`,
};

const [owner, googleClient, revokedClient] = await Promise.all([
  createTestSession(),
  createGoogleClient(),
  createTestSession(),
]);
await createTestSession({ email: revokedClient.email });
const malformedTokenClient = { auth: { currentUser: { getIdToken: async () => 'malformed' } } };

for (const method of ['PUT', 'DELETE']) {
  describe(`${method} authorization`, () => {
    for (const [description, client, expectedReason] of [
      ['a signed-out client', createTestClient(), Reason.UNAUTHENTICATED],
      ['a malformed ID token', malformedTokenClient, Reason.UNAUTHENTICATED],
      ['a token without a session', googleClient, Reason.SESSION_REVOKED],
      ['a revoked session', revokedClient, Reason.SESSION_REVOKED],
    ]) {
      test(`refuses ${description}`, () =>
        assertRefusal(requestMedia(client, method, randomUUID()), expectedReason));
    }
  });
}

for (const method of ['GET', 'PUT', 'DELETE']) {
  describe(`${method} input`, () => {
    for (const [description, path] of Object.entries(INVALID_PATHS)) {
      test(`refuses ${description}`, () =>
        assertRefusal(requestMedia(owner, method, path), Reason.INVALID_INPUT));
    }
  });
}

test('POST is refused', () =>
  assertRefusal(requestMedia(owner, 'POST', randomUUID()), Reason.INVALID_INPUT));

for (const [description, body, expectedReason] of [
  ['a missing body', undefined, Reason.INVALID_IMAGE],
  ['a text body', 'not an image', Reason.INVALID_IMAGE],
  ['an oversized body', Buffer.alloc(MAX_PHOTO_BYTES + 1), Reason.PHOTO_TOO_LARGE],
]) {
  test(`PUT refuses ${description}`, () =>
    assertRefusal(requestMedia(owner, 'PUT', randomUUID(), body), expectedReason));
}
