import { useQuery } from '@tanstack/react-query';

import { watchPlayer } from '../api/playersApi';
import { fetchHeadToHead, fetchHistoryPage, watchBadges, watchPlayerStats } from '../api/statsApi';
import { fetchCollectionPreview, fetchTopsPage } from '../api/topsApi';
import { useIsVisible } from '../hooks/useIsVisible';
import { useServices } from '../services/ServicesContext';
import { PERSISTED_QUERY_OPTIONS } from './cachePersistence';
import { queryKeys } from './queryKeys';
import { useSession } from './SessionContext';
import { useLiveQuery } from './useLiveQuery';
import { usePagedQuery } from './usePagedQuery';

export { PREVIEW_TOP_COUNT } from '../api/topsApi';

export function useIsOwnPlayer(playerId) {
  return useSession().playerId === playerId;
}

/** The signed-in player's data is always live and persisted; another's is live while visible. */
function usePlayerListener(playerId, queryKey, watch) {
  const isOwn = useIsOwnPlayer(playerId);
  const isVisible = useIsVisible();
  return useLiveQuery({
    queryKey,
    subscribe: (firebase, observer) => watch(firebase, playerId, observer),
    isEnabled: isOwn || isVisible,
    ...(isOwn && PERSISTED_QUERY_OPTIONS),
  });
}

/** `data` is null only when the server has confirmed that there is no such player. */
export function usePlayer(playerId) {
  return usePlayerListener(playerId, queryKeys.player(playerId), watchPlayer);
}

export function useOwnPlayer() {
  return usePlayer(useSession().playerId);
}

/** `data` has one entry for each generation that the player has played. */
export function usePlayerStats(playerId) {
  return usePlayerListener(playerId, queryKeys.stats(playerId), watchPlayerStats);
}

export function useBadges(playerId) {
  return usePlayerListener(playerId, queryKeys.badges(playerId), watchBadges);
}

export function useHistory(playerId) {
  const { firebase } = useServices();
  return usePagedQuery({
    queryKey: queryKeys.history(playerId),
    fetchPage: (cursor) => fetchHistoryPage(firebase, playerId, cursor),
    enabled: useIsVisible(),
    ...(useIsOwnPlayer(playerId) && PERSISTED_QUERY_OPTIONS),
  });
}

export function useHeadToHead(opponentId) {
  const { firebase } = useServices();
  const { playerId } = useSession();
  return useQuery({
    queryKey: queryKeys.headToHead(opponentId),
    queryFn: () => fetchHeadToHead(firebase, playerId, opponentId),
  });
}

export function useCollectionPreview(playerId) {
  const { firebase } = useServices();
  return useQuery({
    queryKey: queryKeys.collectionPreview(playerId),
    queryFn: () => fetchCollectionPreview(firebase, playerId),
  });
}

export function usePlayerTops(playerId) {
  const { firebase } = useServices();
  return usePagedQuery({
    queryKey: queryKeys.playerTops(playerId),
    fetchPage: (cursor) => fetchTopsPage(firebase, playerId, cursor),
  });
}
