import { Reason } from '@gatuo/functions/domain';
import { useQueryClient } from '@tanstack/react-query';

import {
  changeCounty,
  createPlayerProfile,
  setDiscoverable,
  updatePlayerProfile,
  watchAccount,
} from '../api/playersApi';
import { PERSISTED_QUERY_OPTIONS } from './cachePersistence';
import { queryKeys } from './queryKeys';
import { useSession } from './SessionContext';
import { useLiveQuery } from './useLiveQuery';
import { useOnlineMutation } from './useOnlineMutation';
import { usePhotoMutation } from './usePhotoMutation';

export function useAccount() {
  const { playerId } = useSession();
  return useLiveQuery({
    queryKey: queryKeys.account(),
    subscribe: (firebase, observer) => watchAccount(firebase, playerId, observer),
    ...PERSISTED_QUERY_OPTIONS,
  });
}

export function useCreateProfile() {
  const queryClient = useQueryClient();
  return usePhotoMutation(createPlayerProfile, {
    keyField: 'avatarKey',
    inlineReasons: [Reason.NICKNAME_TAKEN],
    onSuccess: (player) => queryClient.setQueryData(queryKeys.player(player.id), player),
  });
}

export function useUpdateProfile() {
  return usePhotoMutation(updatePlayerProfile, {
    keyField: 'avatarKey',
    inlineReasons: [Reason.NICKNAME_TAKEN],
  });
}

export function useChangeCounty() {
  return useOnlineMutation(changeCounty);
}

export function useSetDiscoverable({ onSaved } = {}) {
  const queryClient = useQueryClient();
  return useOnlineMutation(setDiscoverable, {
    onSuccess: () => {
      // The next search publishes the position.
      queryClient.invalidateQueries({ queryKey: queryKeys.nearby() });
      onSaved?.();
    },
  });
}
