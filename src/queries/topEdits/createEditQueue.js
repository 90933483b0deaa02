import AsyncStorage from '@react-native-async-storage/async-storage';
import { createStore } from 'zustand';

import { ClientReason, isConnectionError, isSessionError } from '../../lib/errors';

export const RETRY_DELAY_MS = 5000;

export function getQueueStorageKey(playerId) {
  return `gatuo.topEdits.v1.${playerId}`;
}

/**
 * A durable, ordered queue of one account's edits, separate from the query cache so that it
 * outlasts a sign-out. An edit leaves storage only after `sendEdit` has succeeded, so `sendEdit`
 * must be idempotent. A refused edit moves to `refusedEdits` and later edits continue.
 */
export function createEditQueue({ playerId, sendEdit, onRemoved, onError }) {
  const storageKey = getQueueStorageKey(playerId);
  const store = createStore(() => ({ edits: [], refusedEdits: [] }));
  const loading = AsyncStorage.getItem(storageKey).then((json) => {
    if (json) store.setState(JSON.parse(json));
  });
  let isRunning = false;
  let isSending = false;
  let retryTimer = null;

  async function updateState(getChanges) {
    await loading;
    store.setState(getChanges);
    await AsyncStorage.setItem(storageKey, JSON.stringify(store.getState()));
  }

  function excludeEdit(edits, { id }) {
    return edits.filter((edit) => edit.id !== id);
  }

  /** Returns false if the queue must wait before it tries `edit` again. */
  async function processEdit(edit) {
    try {
      await sendEdit(edit);
    } catch (error) {
      const isRefused = !isConnectionError(error) && !isSessionError(error);
      if (isRefused) {
        await updateState(({ edits, refusedEdits }) => ({
          edits: excludeEdit(edits, edit),
          refusedEdits: [
            ...refusedEdits,
            { ...edit, reason: error.reason ?? ClientReason.UNKNOWN },
          ],
        }));
      }
      onError(error, { isRefused });
      return isRefused;
    }
    await updateState(({ edits }) => ({ edits: excludeEdit(edits, edit) }));
    await onRemoved(edit);
    return true;
  }

  async function sendEdits() {
    await loading;
    if (isSending) return;
    clearTimeout(retryTimer);
    isSending = true;
    try {
      let canContinue = true;
      while (canContinue && isRunning && store.getState().edits.length > 0) {
        canContinue = await processEdit(store.getState().edits[0]);
      }
      if (!canContinue && isRunning) retryTimer = setTimeout(sendEdits, RETRY_DELAY_MS);
    } finally {
      isSending = false;
    }
  }

  return {
    store,
    loading,

    /** Resolves once `edit` is stored. An `edit` with the id of a refused one retries it. */
    async enqueue(edit) {
      await updateState(({ edits, refusedEdits }) => ({
        edits: [...excludeEdit(edits, edit), edit],
        refusedEdits: excludeEdit(refusedEdits, edit),
      }));
      sendEdits();
    },

    async discardRefusedEdit(edit) {
      await updateState(({ refusedEdits }) => ({ refusedEdits: excludeEdit(refusedEdits, edit) }));
      await onRemoved(edit);
    },

    async removeAllEdits() {
      await loading;
      const { edits, refusedEdits } = store.getState();
      store.setState({ edits: [], refusedEdits: [] });
      await AsyncStorage.removeItem(storageKey);
      await Promise.all([...edits, ...refusedEdits].map(onRemoved));
    },

    start() {
      isRunning = true;
      sendEdits();
    },

    stop() {
      isRunning = false;
      clearTimeout(retryTimer);
    },
  };
}
