import pLimit from 'p-limit';

import { fetchAllTops } from '../../api/topsApi';
import { i18n } from '../../locales';
import { AppError, ClientReason } from '../../lib/errors';
import { getErrorMessage } from '../../lib/getErrorMessage';
import { showToast } from '../../store/toastStore';
import { handleRequestError } from '../handleRequestError';
import { queryKeys } from '../queryKeys';
import { applyTopEdit } from './applyTopEdit';
import { createEditQueue } from './createEditQueue';
import { sendTopEdit } from './sendTopEdit';

/** The server would omit a top whose CREATE it refused, and the pin would be lost without a message. */
function assertTopsSynced(topIds, { refusedEdits }) {
  const refusedEdit = refusedEdits.find(
    ({ type, topId }) => type === 'CREATE' && topIds.includes(topId),
  );
  if (refusedEdit) {
    throw new AppError(ClientReason.TOP_NOT_SYNCED, `tops/${refusedEdit.topId} was refused`);
  }
}

/**
 * Connects the edit queue to the server and to the cached collection. An account has one device,
 * so its tops change only through this queue and need no listener.
 */
export function createTopSync({ services, queryClient, session: { playerId, sessionId } }) {
  // A fetch that overlapped a write could replace the cache with the state before that write.
  const runExclusively = pLimit(1);

  function applyToCache(edit) {
    const queryKey = queryKeys.ownTops();
    const updatedAt = queryClient.getQueryState(queryKey)?.dataUpdatedAt;
    queryClient.setQueryData(queryKey, (tops) => tops && applyTopEdit(tops, edit), { updatedAt });
  }

  const queue = createEditQueue({
    playerId,
    sendEdit: (edit) =>
      runExclusively(async () => {
        if (edit.type === 'PIN') assertTopsSynced(edit.topIds, queue.store.getState());
        await sendTopEdit(services, sessionId, edit);
        applyToCache(edit);
      }),
    removePhoto: services.photoFiles.remove,
    onError: (error, { isRefused }) => {
      handleRequestError(services, sessionId, error);
      if (!isRefused) return;
      showToast({
        tone: 'warning',
        title: i18n.t('refusedEdits.toast'),
        message: getErrorMessage(error),
      });
    },
  });

  return {
    queue,
    fetchTops: () => runExclusively(() => fetchAllTops(services.firebase, playerId)),
  };
}
