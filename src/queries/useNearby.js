import { MINUTE_MS, SECOND_MS } from '@gatuo/functions/domain';
import { useQuery } from '@tanstack/react-query';

import { searchNearby } from '../api/nearbyApi';
import { resolvePosition } from '../lib/resolvePosition';
import { useServices } from '../services/ServicesContext';
import { PERSISTED_QUERY_OPTIONS } from './cachePersistence';
import { queryKeys } from './queryKeys';

// Keeps fast tab switching below the server's limit of searches per minute.
const MIN_SEARCH_INTERVAL_MS = 5 * SECOND_MS;

/** Searches on becoming enabled and then every minute. Disabled, it returns the last result. */
export function useNearby({ isEnabled }) {
  const { firebase, location } = useServices();
  return useQuery({
    queryKey: queryKeys.nearby(),
    queryFn: async () => {
      const { position, isLastKnownPosition } = await resolvePosition(location);
      return { ...(await searchNearby(firebase, position)), isLastKnownPosition };
    },
    enabled: isEnabled,
    staleTime: MIN_SEARCH_INTERVAL_MS,
    refetchInterval: MINUTE_MS,
    ...PERSISTED_QUERY_OPTIONS,
  });
}
