import { ACCOUNT_DELETED } from '@gatuo/functions/domain';
import { useCallback } from 'react';

import { useServices } from '../services/ServicesContext';
import { removeMatchDrafts } from '../store/matchDraftStore';
import { isCurrentSession } from '../store/sessionStore';
import { useSession } from './SessionContext';
import { signOutLocally } from './signOutLocally';
import { useTopSync } from './topEdits/TopSyncProvider';

/** Returns a function that signs out and also removes the edits and drafts that a sign-out keeps. */
export function useClearDeletedAccountData() {
  const { firebase } = useServices();
  const { queue } = useTopSync();
  const { playerId, sessionId } = useSession();
  return useCallback(async () => {
    removeMatchDrafts(playerId);
    // The session's listener signs out first, so the response can arrive under another account.
    if (isCurrentSession(sessionId)) signOutLocally(firebase, ACCOUNT_DELETED);
    await queue.removeAllEdits();
  }, [firebase, playerId, queue, sessionId]);
}
