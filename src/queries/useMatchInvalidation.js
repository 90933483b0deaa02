import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';

import { countMatches } from '../lib/countMatches';
import { queryKeys } from './queryKeys';
import { usePlayerStats } from './usePlayer';

/** Marks the fetched history, ranks and records as stale when the live stats of `playerId` gain a match. */
export function useMatchInvalidation(playerId) {
  const queryClient = useQueryClient();
  const statsList = usePlayerStats(playerId).data;
  const matchCount = statsList && countMatches(statsList);
  const previousCountRef = useRef(matchCount);

  useEffect(() => {
    if (matchCount > previousCountRef.current) {
      queryClient.invalidateQueries({ queryKey: queryKeys.matches() });
    }
    previousCountRef.current = matchCount;
  }, [matchCount, queryClient]);
}
