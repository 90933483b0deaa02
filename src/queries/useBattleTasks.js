import { getMatchesAwaitingPlayer, SECOND_MS } from '@gatuo/functions/domain';

import { useNow } from '../hooks/useNow';
import { useSession } from './SessionContext';
import { useActiveBattles } from './useBattle';
import { useReceivedInvitations } from './useInvitations';

const CLOCK_INTERVAL_MS = 30 * SECOND_MS;

/** What waits for the player's answer. There are no push notifications, so the app must show it. */
export function useBattleTasks() {
  const { playerId } = useSession();
  const nowMs = useNow(CLOCK_INTERVAL_MS);
  const activeBattles = useActiveBattles().data ?? [];
  const invitations = useReceivedInvitations(nowMs);
  const awaitingBattles = activeBattles.filter(
    (battle) => getMatchesAwaitingPlayer(battle, playerId).length > 0,
  );
  return {
    nowMs,
    activeBattles,
    awaitingBattles,
    invitations,
    taskCount: awaitingBattles.length + invitations.length,
  };
}
