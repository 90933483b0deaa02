import { keepPreviousData, skipToken, useQuery, useQueryClient } from '@tanstack/react-query';

import { fetchPlayersById } from '../api/playersApi';
import { blockPlayer, reportContent, unblockPlayer } from '../api/safetyApi';
import { useServices } from '../services/ServicesContext';
import { updateNearbyResult } from './nearbyCache';
import { queryKeys } from './queryKeys';
import { useOnlineMutation } from './useOnlineMutation';
import { useAccount } from './useProfile';

export function useIsBlocked(playerId) {
  return useAccount().data?.blockedPlayerIds.includes(playerId) ?? false;
}

export function useBlockedPlayers() {
  const { firebase } = useServices();
  const account = useAccount();
  const playerIds = account.data?.blockedPlayerIds;
  const players = useQuery({
    queryKey: queryKeys.blockedPlayers(playerIds),
    queryFn: playerIds
      ? async () => Object.values(await fetchPlayersById(firebase, playerIds)).filter(Boolean)
      : skipToken,
    placeholderData: keepPreviousData,
  });
  return playerIds ? players : { ...account, data: undefined };
}

export function useBlockPlayer() {
  const queryClient = useQueryClient();
  return useOnlineMutation(blockPlayer, {
    onSuccess: (_output, { playerId }) =>
      updateNearbyResult(queryClient, ({ players }) => ({
        players: players.filter(({ id }) => id !== playerId),
      })),
  });
}

export function useUnblockPlayer() {
  const queryClient = useQueryClient();
  return useOnlineMutation(unblockPlayer, {
    onSuccess: () => {
      queryClient.invalidateQueries({ queryKey: queryKeys.nearby() });
    },
  });
}

export function useReportContent() {
  return useOnlineMutation(reportContent);
}
