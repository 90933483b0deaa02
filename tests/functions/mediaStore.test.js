import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { after, describe, test } from 'node:test';
import sharp from 'sharp';
import { createFakeMediaStore } from '../../dev/fakeMediaStore.js';
import { MAX_PHOTO_BYTES, Reason } from '../../functions/domain/index.js';
import { fetchIdToken } from '../../src/api/request.js';
import { ClientReason } from '../../src/lib/errors.js';
import { createMediaStore } from '../../src/services/mediaStore.js';
import { createJpeg, downloadBytes, MEDIA_URL } from '../support/testMedia.js';
import { closeTestClients, createTestSession } from '../support/testPlayers.js';

after(closeTestClients);

const BYTES_BY_URI = {
  'file:///first.jpg': await createJpeg({ width: 64 }).toBuffer(),
  'file:///second.jpg': await createJpeg({ width: 32 }).toBuffer(),
  'file:///oversized.jpg': Buffer.alloc(MAX_PHOTO_BYTES + 1),
};
const readBytes = async (localUri) => new Uint8Array(BYTES_BY_URI[localUri]);
const readWidth = async (url) => (await sharp(await downloadBytes(url)).metadata()).width;

const { auth } = await createTestSession();
const createStore = (overrides) =>
  createMediaStore({
    baseUrl: MEDIA_URL,
    getIdToken: () => auth.currentUser.getIdToken(),
    readBytes,
    ...overrides,
  });
const STORES = { production: createStore(), fake: createFakeMediaStore({ readBytes }) };

async function uploadFirstFile(store) {
  const key = randomUUID();
  await store.upload(key, 'file:///first.jpg');
  return key;
}

for (const [name, store] of Object.entries(STORES)) {
  describe(`MediaStore contract: ${name}`, () => {
    test('urlFor serves an upload and its thumbnail', async () => {
      const key = await uploadFirstFile(store);
      assert.equal(await readWidth(store.urlFor(key)), 64);
      assert.equal(await readWidth(store.urlFor(key, { isThumbnail: true })), 64);
    });
    test('a retry keeps the first bytes', async () => {
      const key = await uploadFirstFile(store);
      await store.upload(key, 'file:///second.jpg');
      assert.equal(await readWidth(store.urlFor(key)), 64);
    });
    test('a removed key is not served and cannot be uploaded again', async () => {
      const key = await uploadFirstFile(store);
      await store.remove(key);
      await assert.rejects(readWidth(store.urlFor(key)));
      await assert.rejects(store.upload(key, 'file:///first.jpg'), {
        name: 'AppError',
        reason: Reason.MEDIA_NOT_FOUND,
      });
    });
    test('removing an unknown key succeeds', () =>
      assert.doesNotReject(store.remove(randomUUID())));
    test('an oversized file is refused', () =>
      assert.rejects(store.upload(randomUUID(), 'file:///oversized.jpg'), {
        reason: Reason.PHOTO_TOO_LARGE,
      }));
  });
}

for (const [description, handleRequest, reason, timeoutMs] of [
  ['a 5xx', (_request, response) => response.writeHead(503).end(), ClientReason.NETWORK_FAILED],
  ['a closed connection', (request) => request.socket.destroy(), ClientReason.NETWORK_FAILED],
  ['no response', () => {}, ClientReason.TIMEOUT, 50],
]) {
  test(`${description} is ${reason}`, async (context) => {
    const server = createServer(handleRequest).listen(0, '127.0.0.1');
    context.after(() => server.close().closeAllConnections());
    await once(server, 'listening');
    const store = createStore({ baseUrl: `http://127.0.0.1:${server.address().port}`, timeoutMs });
    await assert.rejects(uploadFirstFile(store), { reason });
  });
}

test('a token refresh without a connection is NETWORK_FAILED', async () => {
  const error = Object.assign(new Error('offline'), { code: 'auth/network-request-failed' });
  const currentUser = { getIdToken: () => Promise.reject(error) };
  const offlineAuth = { authStateReady: async () => {}, currentUser };
  const store = createStore({ getIdToken: () => fetchIdToken(offlineAuth) });
  await assert.rejects(uploadFirstFile(store), { reason: ClientReason.NETWORK_FAILED });
});
