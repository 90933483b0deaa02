import { createFirebaseMediaStore } from './createFirebaseMediaStore';

const functionsUrl = 'https://functions.example.com';
const photoBytes = new Uint8Array([1, 2, 3]);
const photoFiles = { readBytes: jest.fn(async () => photoBytes) };

// Like Firebase Auth after a restart: currentUser is null until authStateReady resolves.
function createStore(storedUser) {
  const auth = {
    currentUser: null,
    async authStateReady() {
      auth.currentUser = await storedUser;
    },
  };
  return createFirebaseMediaStore({ firebase: { auth }, functionsUrl, photoFiles });
}

beforeEach(() => {
  jest.spyOn(globalThis, 'fetch').mockResolvedValue({ ok: true, text: async () => '' });
});

test('uploads the local file to the media function with the ID token of the restored user', async () => {
  await createStore({ getIdToken: async () => 'id-token' }).upload('key', 'file:///photo.jpg');

  expect(photoFiles.readBytes).toHaveBeenCalledWith('file:///photo.jpg');
  expect(fetch).toHaveBeenCalledWith(
    `${functionsUrl}/media/key`,
    expect.objectContaining({
      method: 'PUT',
      body: photoBytes,
      headers: expect.objectContaining({ Authorization: 'Bearer id-token' }),
    }),
  );
});

test('requests a current ID token for each request', async () => {
  const getIdToken = jest.fn().mockResolvedValueOnce('first').mockResolvedValueOnce('second');
  const store = createStore({ getIdToken });

  await store.remove('key');
  await store.remove('key');

  expect(fetch.mock.lastCall[1].headers.Authorization).toBe('Bearer second');
});

test('rejects with NETWORK_FAILED when the ID token cannot be refreshed', async () => {
  const getIdToken = jest.fn().mockRejectedValue({ code: 'auth/network-request-failed' });

  await expect(createStore({ getIdToken }).remove('key')).rejects.toMatchObject({
    reason: 'NETWORK_FAILED',
  });
});
