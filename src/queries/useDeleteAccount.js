import { useCallback } from 'react';

import { deletePlayerAccount } from '../api/playersApi';
import { useServices } from '../services/ServicesContext';
import { removeMatchDrafts } from '../store/matchDraftStore';
import { useSession } from './SessionContext';
import { signOutLocally } from './signOutLocally';
import { useTopSync } from './topEdits/TopSyncProvider';
import { useOnlineMutation } from './useOnlineMutation';

export const ACCOUNT_DELETED = 'ACCOUNT_DELETED';

/** Returns a function that signs out and also removes the edits and drafts that a sign-out keeps. */
export function useForgetDeletedAccount() {
  const { firebase } = useServices();
  const { queue } = useTopSync();
  const { playerId } = useSession();
  return useCallback(() => {
    removeMatchDrafts(playerId);
    return Promise.all([signOutLocally(firebase, ACCOUNT_DELETED), queue.removeAllEdits()]);
  }, [firebase, playerId, queue]);
}

export function useDeleteAccount() {
  const forgetDeletedAccount = useForgetDeletedAccount();
  return useOnlineMutation(deletePlayerAccount, { onSuccess: forgetDeletedAccount });
}
