import { ACCOUNT_DELETED, Reason } from '@gatuo/functions/domain';
import { useIsMutating } from '@tanstack/react-query';
import { useEffect } from 'react';

import { watchAuthUserId, watchSession } from '../api/sessionApi';
import { useServices } from '../services/ServicesContext';
import { queryKeys } from './queryKeys';
import { useSession } from './SessionContext';
import { signOutLocally } from './signOutLocally';
import { useClearDeletedAccountData } from './useClearDeletedAccountData';
import { useLiveQuery } from './useLiveQuery';
import { SESSION_ENDING_MUTATION_KEY } from './useSignOut';

/** Signs out with a notice when the session is revoked or Firebase Auth loses the user. */
export function useSessionGuard() {
  const { firebase } = useServices();
  const { playerId, sessionId } = useSession();
  const isEndingOwnSession = useIsMutating({ mutationKey: SESSION_ENDING_MUTATION_KEY }) > 0;

  const { data: sessionDocument } = useLiveQuery({
    queryKey: queryKeys.session(sessionId),
    subscribe: (client, observer) => watchSession(client, sessionId, observer),
    isEnabled: !isEndingOwnSession,
  });

  // Only account deletion removes a session document.
  const isAccountDeleted =
    sessionDocument === null || sessionDocument?.revokedReason === ACCOUNT_DELETED;
  const isRevoked = sessionDocument?.revoked === true;
  const clearDeletedAccountData = useClearDeletedAccountData();
  useEffect(() => {
    if (isAccountDeleted) clearDeletedAccountData();
    else if (isRevoked) signOutLocally(firebase, Reason.SESSION_REVOKED);
  }, [firebase, clearDeletedAccountData, isAccountDeleted, isRevoked]);

  useEffect(
    () =>
      watchAuthUserId(firebase, (authUserId) => {
        if (authUserId !== playerId) signOutLocally(firebase, Reason.UNAUTHENTICATED);
      }),
    [firebase, playerId],
  );
}
