import { SECOND_MS } from '@gatuo/functions/domain';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { useServices } from '../services/ServicesContext';
import { queryKeys } from './queryKeys';

const SERVICES_POLL_INTERVAL_MS = 2 * SECOND_MS;

/** Rechecks whenever the app returns to the foreground, for example from the system settings. */
export function useLocationAccess() {
  const { location } = useServices();
  return useQuery({
    queryKey: queryKeys.locationAccess(),
    queryFn: () => location.getAccess(),
    networkMode: 'always',
    staleTime: 0,
    // Android's quick settings turn location on without the app leaving the foreground.
    refetchInterval: ({ state }) =>
      state.data?.hasServicesEnabled ? false : SERVICES_POLL_INTERVAL_MS,
  });
}

export function useRequestLocationPermission() {
  const { location } = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => location.requestPermission(),
    onSettled: () => queryClient.invalidateQueries({ queryKey: queryKeys.locationAccess() }),
  });
}
