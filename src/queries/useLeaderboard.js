import { SECOND_MS } from '@gatuo/functions/domain';
import { keepPreviousData, skipToken, useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { fetchRank, LEADERBOARD_PAGE_SIZE, watchLeaderboard } from '../api/leaderboardApi';
import { useIsVisible } from '../hooks/useIsVisible';
import { useServices } from '../services/ServicesContext';
import { PERSISTED_QUERY_OPTIONS } from './cachePersistence';
import { queryKeys } from './queryKeys';
import { useLiveQuery } from './useLiveQuery';

const RANK_REFRESH_INTERVAL_MS = 30 * SECOND_MS;

/**
 * The live rows of one `board`; remount the caller for another. One listener covers all loaded
 * rows, so ranks stay consistent, and its limit doubles, so scrolling reads each row at most twice.
 */
export function useLeaderboard(board, { isPersisted }) {
  const [rowLimit, setRowLimit] = useState(LEADERBOARD_PAGE_SIZE);
  const leaderboard = useLiveQuery({
    queryKey: queryKeys.leaderboard(board, rowLimit),
    subscribe: (firebase, observer) => watchLeaderboard(firebase, { board, rowLimit }, observer),
    isEnabled: useIsVisible(),
    placeholderData: keepPreviousData,
    ...(isPersisted && rowLimit === LEADERBOARD_PAGE_SIZE && PERSISTED_QUERY_OPTIONS),
  });
  const isFull = leaderboard.data?.length === rowLimit;
  return {
    ...leaderboard,
    loadMore: () => isFull && setRowLimit(rowLimit * 2),
    nextPage: isFull || leaderboard.isPlaceholderData ? leaderboard : null,
  };
}

/** The rank of the genStats document `stats` in `county`, or nationally if that is null. */
export function useRank(stats, county) {
  const { firebase } = useServices();
  const board = { generation: stats?.generation, county };
  return useQuery({
    queryKey: queryKeys.rank(board, stats),
    queryFn: stats ? () => fetchRank(firebase, { board, stats }) : skipToken,
    enabled: useIsVisible(),
    // A count cannot be listened to, and other players' results change it.
    refetchInterval: RANK_REFRESH_INTERVAL_MS,
  }).data;
}
