import { HOUR_MS } from '@gatuo/functions/domain';
import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { PERSISTED_QUERY_OPTIONS } from './cachePersistence';
import { queryKeys } from './queryKeys';
import { applyPendingEdits } from './topEdits/applyTopEdit';
import { usePendingEdits, useTopSync } from './topEdits/TopSyncProvider';

const APP_STARTED_AT = Date.now();

/** The player's collection, newest first, including edits that have not reached the server. */
export function useOwnTops() {
  const { fetchTops } = useTopSync();
  const edits = usePendingEdits();
  const { data, dataUpdatedAt, error, isFetching, refetch } = useQuery({
    queryKey: queryKeys.ownTops(),
    queryFn: fetchTops,
    // A restored cache can lack the last edit before the app was killed.
    staleTime: ({ state }) => (state.dataUpdatedAt < APP_STARTED_AT ? 0 : HOUR_MS),
    ...PERSISTED_QUERY_OPTIONS,
  });
  const tops = useMemo(() => data && applyPendingEdits(data, edits), [data, edits]);
  return { data: tops, dataUpdatedAt, error, isFetching, refetch };
}
