import { isAutoConfirmDue } from '../domain/index.js';
import { processSequentially } from '../lib/processInBatches.js';
import { runBattleTransaction } from './battleDocuments.js';
import { autoConfirmBattle } from './settleResults.js';

export async function autoConfirmResults({ db, nowMs }) {
  const query = db
    .collection('battles')
    .where('state', '==', 'AWAITING_CONFIRM')
    .where('deadlineAt', '<=', nowMs)
    .orderBy('deadlineAt');

  // Sequential, because streaks and the pair cap depend on the order of submission.
  await processSequentially(query, ({ id }) =>
    runBattleTransaction({ db, nowMs }, id, async (context, battle) => {
      // A player may have settled the battle since the query ran.
      if (isAutoConfirmDue(battle, nowMs)) await autoConfirmBattle(context, battle);
    }),
  );
}
