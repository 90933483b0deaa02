import { Reason } from '@gatuo/functions/domain';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { QueryClient } from '@tanstack/react-query';

import { createFakeMediaStore } from '../../../dev/fakeMediaStore';
import { fetchSession } from '../../api/sessionApi';
import { createTop, deleteTop, setPinnedTops, updateTop } from '../../api/topsApi';
import { AppError, ClientReason } from '../../lib/errors';
import { storeSession } from '../../store/sessionStore';
import { RETRY_DELAY_MS } from './createEditQueue';
import { createTopSync } from './createTopSync';

jest.mock('../../api/sessionApi');
jest.mock('../../api/topsApi');
jest.useFakeTimers();

const SESSION = { playerId: 'player-1', sessionId: 'session-1' };
const PHOTO_KEY = '0b9e6d0c-5f0a-4c58-9d53-0d3c2f6f7a11';
const CREATE_EDIT = { id: 'edit-1', type: 'CREATE', topId: 'top-1', top: { id: 'top-1' } };
const PHOTO_EDIT = { ...CREATE_EDIT, newPhotoKey: PHOTO_KEY };
const DELETE_EDIT = { id: 'edit-2', type: 'DELETE', topId: 'top-2' };

function createMediaStore({ delayMs = 0, refusalReason = null } = {}) {
  const mediaStore = createFakeMediaStore({ readBytes: async () => new Uint8Array(1) });
  mediaStore.setDelay(delayMs);
  mediaStore.setRefusal(refusalReason);
  return mediaStore;
}

function createQueue(mediaStore) {
  const photoFiles = { getUri: (key) => `file:///${key}.jpg`, remove: jest.fn() };
  const services = { firebase: {}, mediaStore, photoFiles };
  const { queue } = createTopSync({ services, queryClient: new QueryClient(), session: SESSION });
  return { queue, photoFiles };
}

async function sendEdits(queue, edits, elapsedMs = 0) {
  for (const edit of edits) await queue.enqueue(edit);
  queue.start();
  await jest.advanceTimersByTimeAsync(elapsedMs);
}

beforeEach(async () => {
  jest.clearAllTimers();
  await AsyncStorage.clear();
  storeSession(SESSION);
});

test('a stored queue in format 1 is replayed', async () => {
  await AsyncStorage.setItem(
    'gatuo.topEdits.v1.player-1',
    '{"edits":[{"id":"a","type":"DELETE","topId":"top-9","name":"舊的"}],"refusedEdits":[]}',
  );
  await sendEdits(createQueue().queue, []);
  expect(deleteTop).toHaveBeenCalledWith({}, 'top-9');
});

test('a slow upload holds back the edits after it', async () => {
  const { queue } = createQueue(createMediaStore({ delayMs: 3000 }));
  await sendEdits(queue, [PHOTO_EDIT, DELETE_EDIT], 2000);
  expect(deleteTop).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(2000);
  expect(deleteTop).toHaveBeenCalledTimes(1);
});

test('a connection failure is retried', async () => {
  createTop.mockRejectedValueOnce(new AppError(ClientReason.NETWORK_FAILED, 'Unreachable'));
  const { queue } = createQueue();
  await sendEdits(queue, [CREATE_EDIT], RETRY_DELAY_MS);
  expect(createTop).toHaveBeenCalledTimes(2);
  expect(queue.store.getState()).toEqual({ edits: [], refusedEdits: [] });
});

test('the local photo is removed only after its top is saved', async () => {
  createTop.mockRejectedValueOnce(new AppError(ClientReason.TIMEOUT, 'No response'));
  const { queue, photoFiles } = createQueue(createMediaStore());
  await sendEdits(queue, [PHOTO_EDIT], 100);
  expect(photoFiles.remove).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(RETRY_DELAY_MS + 100);
  expect(photoFiles.remove).toHaveBeenCalledWith(PHOTO_KEY);
});

test('a refused upload keeps its edit with the reason', async () => {
  const { queue } = createQueue(createMediaStore({ refusalReason: Reason.RATE_LIMITED }));
  await sendEdits(queue, [PHOTO_EDIT], 100);
  expect(queue.store.getState().refusedEdits).toEqual([
    { ...PHOTO_EDIT, reason: Reason.RATE_LIMITED },
  ]);
});

test('a pin of a top whose creation was refused is kept for a retry', async () => {
  const { queue } = createQueue(createMediaStore({ refusalReason: Reason.RATE_LIMITED }));
  const pinEdit = { id: 'edit-3', type: 'PIN', topIds: ['top-1'] };
  await sendEdits(queue, [PHOTO_EDIT, pinEdit], 100);
  expect(setPinnedTops).not.toHaveBeenCalled();
  expect(queue.store.getState().refusedEdits).toContainEqual({
    ...pinEdit,
    reason: ClientReason.TOP_NOT_SYNCED,
  });
});

test('a retried creation is queued before a pin of its top', async () => {
  const pinEdit = { id: 'edit-3', type: 'PIN', topIds: ['top-1'] };
  const { queue } = createQueue();
  await queue.retryRefusedEdit(pinEdit);
  await queue.retryRefusedEdit(CREATE_EDIT);
  expect(queue.store.getState().edits).toEqual([CREATE_EDIT, pinEdit]);
});

test('a retried edit does not overwrite a newer edit that is still queued', async () => {
  const update = { type: 'UPDATE', topId: 'top-1' };
  const olderEdit = { ...update, id: 'a', createdAt: 1, changes: { name: '舊', partsText: '舊' } };
  const newerEdit = { ...update, id: 'b', createdAt: 2, changes: { partsText: '新' } };
  const { queue } = createQueue();
  await queue.enqueue(newerEdit);
  await queue.retryRefusedEdit(olderEdit);
  await sendEdits(queue, []);
  expect(updateTop.mock.calls.map(([, , changes]) => changes)).toEqual([
    { partsText: '新' },
    { name: '舊' },
  ]);
});

test('a write that the rules deny to a revoked session stays queued', async () => {
  createTop.mockRejectedValueOnce(new AppError(ClientReason.PERMISSION_DENIED, 'Denied'));
  fetchSession.mockResolvedValueOnce({ revoked: true });
  const { queue } = createQueue();
  await sendEdits(queue, [CREATE_EDIT]);
  expect(queue.store.getState()).toEqual({ edits: [CREATE_EDIT], refusedEdits: [] });
});

test('nothing is written after another account signs in during an upload', async () => {
  const { queue } = createQueue(createMediaStore({ delayMs: 3000 }));
  await sendEdits(queue, [PHOTO_EDIT], 1000);
  storeSession({ playerId: 'player-2', sessionId: 'session-2' });
  await jest.advanceTimersByTimeAsync(3000);
  expect(createTop).not.toHaveBeenCalled();
});
