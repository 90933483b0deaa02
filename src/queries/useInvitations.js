import {
  declineInvitation,
  invitePlayer,
  watchReceivedInvitations,
  watchSentInvitations,
} from '../api/invitationsApi';
import { queryKeys } from './queryKeys';
import { useSession } from './SessionContext';
import { useLiveQuery } from './useLiveQuery';
import { useOnlineMutation } from './useOnlineMutation';

/** The unanswered invitations that can still be accepted at `nowMs`. */
export function useReceivedInvitations(nowMs) {
  const { playerId } = useSession();
  const { data = [] } = useLiveQuery({
    queryKey: queryKeys.receivedInvitations(),
    subscribe: (firebase, observer) => watchReceivedInvitations(firebase, playerId, observer),
  });
  return data.filter(({ expiresAt }) => expiresAt > nowMs);
}

export function useSentInvitations(battleId) {
  const { playerId } = useSession();
  const { data = [] } = useLiveQuery({
    queryKey: queryKeys.sentInvitations(battleId),
    subscribe: (firebase, observer) =>
      watchSentInvitations(firebase, { playerId, battleId }, observer),
  });
  return data;
}

export function useInvitePlayer() {
  return useOnlineMutation(invitePlayer);
}

export function useDeclineInvitation() {
  return useOnlineMutation(declineInvitation);
}
