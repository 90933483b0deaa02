import { isDeepStrictEqual } from 'node:util';
import {
  areMatchResultsValid,
  DomainError,
  getSubmitChanges,
  MAX_MATCHES_PER_BATTLE,
  Reason,
} from '../domain/index.js';
import { assertActionAllowed, runBattleTransaction, updateBattle } from './battleDocuments.js';

const toPairs = (matches) => matches.map(({ winnerId, loserId }) => [winnerId, loserId]);

/** A retry with the same `matchResults` succeeds. Submitted results cannot be changed. */
export function submitMatchResults(caller, { battleId, matchResults }) {
  return runBattleTransaction(caller, battleId, (context, battle) => {
    if (battle.hostId === caller.playerId && battle.resultsSubmittedAt !== null) {
      if (isDeepStrictEqual(toPairs(battle.matchResults), toPairs(matchResults))) return;
      throw new DomainError(
        Reason.RESULT_ALREADY_SETTLED,
        `battles/${battleId} already has different matchResults.`,
      );
    }
    assertActionAllowed(context, 'SUBMIT', battle);
    if (!areMatchResultsValid(battle, matchResults)) {
      throw new DomainError(
        Reason.INVALID_MATCH_RESULTS,
        `matchResults must have 1 to ${MAX_MATCHES_PER_BATTLE} matches, each of two participants.`,
      );
    }
    updateBattle(context, battle, getSubmitChanges(matchResults, caller.nowMs));
  });
}
