// Each action first returns if its effect is already stored, so that a retry succeeds.
import { getStartChanges } from '../domain/index.js';
import { assertActionAllowed, runBattleTransaction } from './battleDocuments.js';
import { cancelBattles, closeBattles } from './closeBattles.js';
import { removeParticipant, addParticipant } from './participants.js';

export function joinBattle(caller, { battleId }) {
  return runBattleTransaction(caller, battleId, async (context, battle) => {
    if (battle.participantIds.includes(caller.playerId)) return;
    await addParticipant(context, battle);
  });
}

export function leaveBattle(caller, { battleId }) {
  return runBattleTransaction(caller, battleId, (context, battle) => {
    if (!battle.participantIds.includes(caller.playerId)) return;
    assertActionAllowed(context, 'LEAVE', battle);
    removeParticipant(context, battle, caller.playerId);
  });
}

export function startBattle(caller, { battleId }) {
  return runBattleTransaction(caller, battleId, async (context, battle) => {
    if (battle.hostId === caller.playerId && battle.startedAt !== null) return;
    assertActionAllowed(context, 'START', battle);
    await closeBattles(context, [battle], getStartChanges(caller.nowMs));
  });
}

export function cancelBattle(caller, { battleId }) {
  return runBattleTransaction(caller, battleId, async (context, battle) => {
    if (battle.hostId === caller.playerId && battle.state === 'CANCELLED') return;
    assertActionAllowed(context, 'CANCEL', battle);
    await cancelBattles(context, [battle], 'HOST');
  });
}
