import { Reason } from '@gatuo/functions/domain';

import { fetchSession } from '../../api/sessionApi';
import { createTop, deleteTop, setPinnedTops, updateTop } from '../../api/topsApi';
import { AppError, ClientReason } from '../../lib/errors';
import { isCurrentSession } from '../../store/sessionStore';

const WRITERS = {
  CREATE: (firebase, { top }) => createTop(firebase, top),
  UPDATE: (firebase, { topId, changes }) => updateTop(firebase, topId, changes),
  DELETE: (firebase, { topId }) => deleteTop(firebase, topId),
  PIN: (firebase, { topIds }) => setPinnedTops(firebase, { topIds }),
};

function createSessionError(sessionId) {
  return new AppError(Reason.SESSION_REVOKED, `Session ${sessionId} has ended`);
}

/** Uploads the edit's photo, if any, and then writes the edit as the owner of `sessionId`. */
export async function sendTopEdit({ firebase, mediaStore, photoFiles }, sessionId, edit) {
  // Checked before each request: another account may sign in while an earlier one is pending.
  if (!isCurrentSession(sessionId)) throw createSessionError(sessionId);
  if (edit.newPhotoKey) {
    await mediaStore.upload(edit.newPhotoKey, photoFiles.getUri(edit.newPhotoKey));
    if (!isCurrentSession(sessionId)) throw createSessionError(sessionId);
  }

  try {
    await WRITERS[edit.type](firebase, edit);
  } catch (error) {
    if (error.reason !== ClientReason.PERMISSION_DENIED) throw error;
    // The rules give one error for a bad edit and for an ended session, which must keep the edit.
    const hasSessionEnded =
      !isCurrentSession(sessionId) || (await fetchSession(firebase, sessionId))?.revoked !== false;
    throw hasSessionEnded ? createSessionError(sessionId) : error;
  }
}
