import {
  DomainError,
  getAutoConfirmChanges,
  getConfirmChanges,
  getDisputeChanges,
  getMatchConfirmerId,
  isAutoConfirmDue,
  Reason,
} from '../domain/index.js';
import { scoreBattle } from '../stats/index.js';
import { runBattleTransaction, updateBattle } from './battleDocuments.js';

function getCallerMatch({ playerId }, battle, matchResultId) {
  const match = battle.matchResults.find(({ id }) => id === matchResultId);
  if (!match) {
    throw new DomainError(
      Reason.INVALID_INPUT,
      `battles/${battle.id} has no matchResultId=${matchResultId}.`,
      { field: 'matchResultId', type: 'exists' },
    );
  }
  if (getMatchConfirmerId(battle, match) !== playerId) {
    throw new DomainError(
      Reason.NOT_CONFIRMER,
      `playerId is not the confirmer of matchResultId=${matchResultId}.`,
    );
  }
  return match;
}

function assertUnsettled({ nowMs }, battle, match) {
  const isAwaiting = battle.state === 'AWAITING_CONFIRM' && !isAutoConfirmDue(battle, nowMs);
  if (!isAwaiting || match.state !== 'PENDING') {
    throw new DomainError(
      Reason.RESULT_ALREADY_SETTLED,
      `matchResultId=${match.id} of battles/${battle.id} is settled at nowMs=${nowMs}.`,
    );
  }
}

/** Scores the battle in the transaction that completes it. */
async function writeConfirmation(context, battle, changes) {
  const outcomes = changes.state === 'COMPLETED' ? await scoreBattle(context, battle) : null;
  updateBattle(context, battle, { ...changes, outcomes });
}

export const autoConfirmBattle = (context, battle) =>
  writeConfirmation(context, battle, getAutoConfirmChanges(battle, context.nowMs));

/** Succeeds for a match that is already confirmed, by the caller or automatically. */
export function confirmMatchResult(caller, { battleId, matchResultId }) {
  return runBattleTransaction(caller, battleId, async (context, battle) => {
    const match = getCallerMatch(context, battle, matchResultId);
    if (match.state === 'CONFIRMED') return;
    if (isAutoConfirmDue(battle, caller.nowMs)) {
      await autoConfirmBattle(context, battle);
      return;
    }
    assertUnsettled(context, battle, match);
    await writeConfirmation(context, battle, getConfirmChanges(battle, matchResultId, caller));
  });
}

export function disputeMatchResult(caller, { battleId, matchResultId }) {
  return runBattleTransaction(caller, battleId, (context, battle) => {
    const match = getCallerMatch(context, battle, matchResultId);
    if (match.state === 'DISPUTED') return;
    assertUnsettled(context, battle, match);
    updateBattle(context, battle, getDisputeChanges(battle, matchResultId, caller.nowMs));
  });
}
