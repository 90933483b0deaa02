import { getMatchesAwaitingPlayer, SECOND_MS } from '@gatuo/functions/domain';
import { createContext, useContext } from 'react';

import { useNow } from '../hooks/useNow';
import { useSession } from './SessionContext';
import { useActiveBattles } from './useBattle';
import { useReceivedInvitations } from './useInvitations';

const CLOCK_INTERVAL_MS = 30 * SECOND_MS;

const BattleTasksContext = createContext(null);

/** Listens, once for all screens, for results and invitations that need the player's response. */
export function BattleTasksProvider({ children }) {
  const { playerId } = useSession();
  const nowMs = useNow(CLOCK_INTERVAL_MS);
  const activeBattles = useActiveBattles().data ?? [];
  const invitations = useReceivedInvitations(nowMs);
  const awaitingBattles = activeBattles.filter(
    (battle) => getMatchesAwaitingPlayer(battle, playerId).length > 0,
  );
  const taskCount = awaitingBattles.length + invitations.length;
  return (
    <BattleTasksContext value={{ nowMs, activeBattles, awaitingBattles, invitations, taskCount }}>
      {children}
    </BattleTasksContext>
  );
}

export function useBattleTasks() {
  return useContext(BattleTasksContext);
}
