import { DAY_MS, SECOND_MS } from '@gatuo/functions/domain';
import { keepPreviousData, useQuery, useQueryClient } from '@tanstack/react-query';

import {
  fetchParticipants,
  listVenueBattles,
  watchActiveBattles,
  watchBattle,
  watchEndedBattles,
} from '../api/battlesApi';
import { useIsVisible } from '../hooks/useIsVisible';
import { useServices } from '../services/ServicesContext';
import { PERSISTED_QUERY_OPTIONS } from './cachePersistence';
import { queryKeys } from './queryKeys';
import { useSession } from './SessionContext';
import { useLiveQuery } from './useLiveQuery';

const VENUE_BATTLES_REFRESH_INTERVAL_MS = 30 * SECOND_MS;

/** One of the player's own active battles also opens offline, so a host can keep recording. */
export function useBattle(battleId) {
  const queryClient = useQueryClient();
  return useLiveQuery({
    queryKey: queryKeys.battle(battleId),
    subscribe: (firebase, observer) => watchBattle(firebase, battleId, observer),
    isEnabled: useIsVisible(),
    placeholderData: () =>
      queryClient.getQueryData(queryKeys.activeBattles())?.find(({ id }) => id === battleId),
  });
}

/** `data` maps each participant's id to the player, or to null for a deleted one. */
export function useParticipants({ id, participantIds, generation, state, deadlineAt }) {
  const { firebase } = useServices();
  return useQuery({
    queryKey: queryKeys.participants(id, participantIds),
    queryFn: () => fetchParticipants(firebase, { participantIds, generation }),
    placeholderData: keepPreviousData,
    // Offline after a restart, the host needs the names to record results.
    ...(state === 'STARTED' && {
      gcTime: DAY_MS,
      meta: { isPersisted: true, expiresAt: deadlineAt },
    }),
  });
}

/** Other players' battles cannot be listened to, so a venue's are polled while it is visible. */
export function useVenueBattles(venueId) {
  const { firebase } = useServices();
  return useQuery({
    queryKey: queryKeys.venueBattles(venueId),
    queryFn: async () => (await listVenueBattles(firebase, { venueId })).battles,
    enabled: useIsVisible(),
    staleTime: 0,
    refetchInterval: VENUE_BATTLES_REFRESH_INTERVAL_MS,
  });
}

export function useActiveBattles() {
  const { playerId } = useSession();
  return useLiveQuery({
    queryKey: queryKeys.activeBattles(),
    subscribe: (firebase, observer) => watchActiveBattles(firebase, playerId, observer),
    ...PERSISTED_QUERY_OPTIONS,
  });
}

export function useEndedBattles() {
  const { playerId } = useSession();
  return useLiveQuery({
    queryKey: queryKeys.endedBattles(),
    subscribe: (firebase, observer) => watchEndedBattles(firebase, playerId, observer),
    isEnabled: useIsVisible(),
  });
}
