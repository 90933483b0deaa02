import { EXPIRABLE_BATTLE_STATES, getEffectiveState, getExpiryChanges } from '../domain/index.js';
import { processConcurrently } from '../lib/processInBatches.js';
import { runBattleTransaction } from './battleDocuments.js';
import { closeBattles } from './closeBattles.js';

export async function expireBattles({ db, nowMs }) {
  const expireBattle = ({ id }) =>
    runBattleTransaction({ db, nowMs }, id, async (context, battle) => {
      // The host or another run may have changed the state since the query ran.
      if (getEffectiveState(battle, nowMs) === battle.state) return;
      await closeBattles(context, [battle], getExpiryChanges(battle));
    });

  const query = db
    .collection('battles')
    .where('state', 'in', EXPIRABLE_BATTLE_STATES)
    .where('deadlineAt', '<=', nowMs)
    .orderBy('deadlineAt');
  await processConcurrently(query, expireBattle);
}
