import { MINUTE_MS, SECOND_MS } from '@gatuo/functions/domain';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { createStore } from 'zustand';

import { ClientReason, isConnectionError, isSessionError } from '../../lib/errors';
import { removeSupersededChanges } from './removeSupersededChanges';

export const RETRY_DELAY_MS = 5 * SECOND_MS;
const MAX_RETRY_DELAY_MS = 2 * MINUTE_MS;

function excludeEdit(edits, { id }) {
  return edits.filter((edit) => edit.id !== id);
}

/** Adds the changes of `retriedEdit` that none of the queued `edits` replaces. */
function insertRetriedEdit(edits, retriedEdit) {
  const edit = edits.reduce(
    (remainingEdit, queuedEdit) =>
      remainingEdit && removeSupersededChanges(remainingEdit, queuedEdit),
    retriedEdit,
  );
  if (!edit) return edits;
  // A queued pin or update of the same top needs it to exist.
  return edit.type === 'CREATE' ? [edit, ...edits] : [...edits, edit];
}

function getPhotoKeys({ edits, refusedEdits }) {
  return [...edits, ...refusedEdits].map((edit) => edit.newPhotoKey).filter(Boolean);
}

/**
 * A durable, ordered queue of one account's edits, separate from the query cache so that it
 * outlasts a sign-out. An edit leaves storage only after `sendEdit` has succeeded, so `sendEdit`
 * must be idempotent. A refused edit moves to `refusedEdits` and later edits continue.
 * `removePhoto(key)` is called when no stored edit needs that local photo any more.
 */
export function createEditQueue({ playerId, sendEdit, removePhoto, onError }) {
  const storageKey = `gatuo.topEdits.v1.${playerId}`;
  const store = createStore(() => ({ edits: [], refusedEdits: [] }));
  const loadPromise = AsyncStorage.getItem(storageKey).then((json) => {
    if (json) store.setState(JSON.parse(json));
  });
  let isRunning = false;
  let isSending = false;
  let retryTimer = null;
  let retryDelayMs = RETRY_DELAY_MS;

  async function updateState(getChanges) {
    await loadPromise;
    const previousPhotoKeys = getPhotoKeys(store.getState());
    store.setState(getChanges);
    const state = store.getState();
    const isEmpty = state.edits.length === 0 && state.refusedEdits.length === 0;
    await (isEmpty
      ? AsyncStorage.removeItem(storageKey)
      : AsyncStorage.setItem(storageKey, JSON.stringify(state)));
    const photoKeys = getPhotoKeys(state);
    await Promise.all(
      previousPhotoKeys.filter((key) => !photoKeys.includes(key)).map((key) => removePhoto(key)),
    );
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
    retryDelayMs = RETRY_DELAY_MS;
    await updateState(({ edits, refusedEdits }) => ({
      edits: excludeEdit(edits, edit),
      refusedEdits: refusedEdits
        .map((refusedEdit) => removeSupersededChanges(refusedEdit, edit))
        .filter(Boolean),
    }));
    return true;
  }

  function scheduleRetry() {
    retryTimer = setTimeout(sendEdits, retryDelayMs);
    retryDelayMs = Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS);
  }

  async function sendEdits() {
    await loadPromise;
    if (isSending) return;
    clearTimeout(retryTimer);
    isSending = true;
    try {
      let canContinue = true;
      while (canContinue && isRunning && store.getState().edits.length > 0) {
        canContinue = await processEdit(store.getState().edits[0]);
      }
      if (!canContinue && isRunning) scheduleRetry();
    } finally {
      isSending = false;
    }
  }

  return {
    store,

    /** Resolves once `edit` is stored. */
    async enqueue(edit) {
      await updateState(({ edits }) => ({ edits: [...edits, edit] }));
      sendEdits();
    },

    async retryRefusedEdit(edit) {
      await updateState(({ edits, refusedEdits }) => ({
        edits: insertRetriedEdit(excludeEdit(edits, edit), edit),
        refusedEdits: excludeEdit(refusedEdits, edit),
      }));
      sendEdits();
    },

    discardRefusedEdit: (edit) =>
      updateState(({ refusedEdits }) => ({ refusedEdits: excludeEdit(refusedEdits, edit) })),

    removeAllEdits: () => updateState(() => ({ edits: [], refusedEdits: [] })),

    start() {
      isRunning = true;
      retryDelayMs = RETRY_DELAY_MS;
      sendEdits();
    },

    stop() {
      isRunning = false;
      clearTimeout(retryTimer);
    },
  };
}
