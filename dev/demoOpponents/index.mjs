import { DEMO_PLAYERS } from '../demoData/playerTable.mjs';
import { TEST_LOGINS } from '../demoData/testLogins.mjs';
import { planActions, PLANNERS_BY_STATE } from './planActions.mjs';
import { signInOpponent } from './signInOpponent.mjs';

export const RETRY_DELAY_MS = 15_000;

/** Excludes the test logins, whose sessions belong to the person who tries the app. */
export const DEMO_OPPONENTS = DEMO_PLAYERS.filter(
  (player) => !TEST_LOGINS.some(({ id }) => id === player.id),
);

async function readDocuments(query) {
  return (await query.get()).docs.map((snapshot) => ({ id: snapshot.id, ...snapshot.data() }));
}

/**
 * Returns `runDueActions(nowMs)`, to be polled. An action runs once it has stayed planned for its
 * delay; a failed one is logged and retried after RETRY_DELAY_MS.
 */
export function createDemoOpponents({
  auth,
  db,
  host,
  opponents = DEMO_OPPONENTS,
  isBattleWatched = () => true,
}) {
  const callersByPlayerId = new Map();
  let scheduledActions = new Map();

  async function readPlannedActions(nowMs) {
    const [battles, pendingInvitations, rematchedBattles] = await Promise.all([
      readDocuments(db.collection('battles').where('state', 'in', Object.keys(PLANNERS_BY_STATE))),
      readDocuments(db.collection('invitations').where('status', '==', 'PENDING')),
      readDocuments(db.collection('battles').where('rematchBattleId', '!=', null)),
    ]);
    const context = { opponents, pendingInvitations, rematchedBattles, nowMs };
    return battles.filter(isBattleWatched).flatMap((battle) => planActions(context, battle));
  }

  async function runAction({ playerId, functionName, input }) {
    try {
      if (!callersByPlayerId.has(playerId)) {
        callersByPlayerId.set(playerId, await signInOpponent({ auth, db, host }, playerId));
      }
      await callersByPlayerId.get(playerId)(functionName, input);
    } catch (error) {
      // The session may be the cause, so the retry signs in again.
      callersByPlayerId.delete(playerId);
      console.error(
        `${functionName} failed for playerId=${playerId}, battleId=${input.battleId}: ${error.message}`,
      );
    }
  }

  async function runDueActions(nowMs) {
    const actions = await readPlannedActions(nowMs);
    scheduledActions = new Map(
      actions.map((action) => {
        const key = JSON.stringify(action);
        return [key, scheduledActions.get(key) ?? { action, dueAt: nowMs + action.delayMs }];
      }),
    );
    for (const entry of [...scheduledActions.values()].filter(({ dueAt }) => dueAt <= nowMs)) {
      entry.dueAt = nowMs + RETRY_DELAY_MS;
      await runAction(entry.action);
    }
  }

  return { runDueActions };
}
