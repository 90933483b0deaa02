import { SECOND_MS } from '@gatuo/functions/domain';
import { runTransaction } from 'firebase/firestore';

import { ClientReason } from '../lib/errors.js';
import { updateTop } from './topsApi.js';

jest.mock('firebase/firestore', () => ({ doc: jest.fn(), runTransaction: jest.fn() }));
jest.useFakeTimers();

const FIREBASE = { auth: { authStateReady: async () => {} } };

/** Runs an update whose read is answered after `readDelayMs`, and waits until then. */
async function runUpdate(readDelayMs) {
  const snapshot = { exists: () => true };
  const transaction = {
    get: () => new Promise((resolve) => setTimeout(resolve, readDelayMs, snapshot)),
    update: jest.fn(),
  };
  runTransaction.mockImplementation((_db, update) => update(transaction));
  const errorPromise = updateTop(FIREBASE, 'top-1', { name: '蒼藍疾風' }).catch((error) => error);
  await jest.advanceTimersByTimeAsync(readDelayMs);
  return { transaction, error: await errorPromise };
}

test('an update writes when its read is answered before the timeout', async () => {
  const { transaction } = await runUpdate(SECOND_MS);
  expect(transaction.update).toHaveBeenCalledTimes(1);
});

test('an update writes nothing when its read is answered after the timeout', async () => {
  const { transaction, error } = await runUpdate(60 * SECOND_MS);
  expect(error.reason).toBe(ClientReason.TIMEOUT);
  expect(transaction.update).not.toHaveBeenCalled();
});
