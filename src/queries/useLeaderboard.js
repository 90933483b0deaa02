import { SECOND_MS } from '@gatuo/functions/domain';
import { keepPreviousData, skipToken, useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { fetchRank, LEADERBOARD_PAGE_SIZE, watchLeaderboard } from '../api/leaderboardApi';
import { useIsVisible } from '../hooks/useIsVisible';
import { useServices } from '../services/ServicesContext';
import { PERSISTED_QUERY_OPTIONS } from './cachePersistence';
import { queryKeys } from './queryKeys';
import { useLiveQuery } from './useLiveQuery';
import { useIsOwnPlayer } from './usePlayer';

// Beyond this a player sees only their own row, whose rank is counted.
const MAX_ROW_LIMIT = 1000;
const RANK_REFRESH_INTERVAL_MS = 30 * SECOND_MS;

/**
 * The live rows of one `scope`; remount the caller for another. One listener covers all loaded
 * rows, so ranks stay consistent. Its limit doubles, so scrolling reads under twice the final limit.
 */
export function useLeaderboard(scope, { isPersisted }) {
  const [rowLimit, setRowLimit] = useState(LEADERBOARD_PAGE_SIZE);
  const leaderboard = useLiveQuery({
    queryKey: queryKeys.leaderboard(scope, rowLimit),
    subscribe: (firebase, observer) => watchLeaderboard(firebase, { scope, rowLimit }, observer),
    isEnabled: useIsVisible(),
    placeholderData: keepPreviousData,
    ...(isPersisted && rowLimit === LEADERBOARD_PAGE_SIZE && PERSISTED_QUERY_OPTIONS),
  });
  const hasMore = leaderboard.data?.length === rowLimit && rowLimit < MAX_ROW_LIMIT;
  return {
    ...leaderboard,
    loadMore: () => hasMore && setRowLimit(Math.min(rowLimit * 2, MAX_ROW_LIMIT)),
    nextPage: hasMore || leaderboard.isPlaceholderData ? leaderboard : null,
  };
}

/** The rank of the genStats document `stats` in `county`, or nationally if that is null. */
export function useRank(stats, county) {
  const { firebase } = useServices();
  const scope = { generation: stats?.generation, county };
  return useQuery({
    queryKey: queryKeys.rank(scope, stats?.playerId),
    queryFn: stats ? () => fetchRank(firebase, { scope, stats }) : skipToken,
    enabled: useIsVisible(),
    // A count cannot be listened to, and other players' results change it.
    refetchInterval: RANK_REFRESH_INTERVAL_MS,
    ...(useIsOwnPlayer(stats?.playerId) && PERSISTED_QUERY_OPTIONS),
  }).data;
}
