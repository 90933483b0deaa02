import { MINUTE_MS } from '../domain/index.js';
import { getAccountRef } from '../lib/playerRefs.js';
import { processSequentially } from '../lib/processInBatches.js';
import { deletePlayerData } from './deletePlayerData.js';
import { startAccountDeletion } from './startAccountDeletion.js';

/** The callable's timeout. A deletion that started longer ago was interrupted. */
export const DELETION_TIMEOUT_MS = 5 * MINUTE_MS;

/** Succeeds for an account that is partly or completely deleted. */
export async function deletePlayerAccount({ db, auth, playerId, nowMs }) {
  await startAccountDeletion({ db, playerId, nowMs });
  await deletePlayerData({ db, playerId, nowMs });
  await auth.deleteUser(playerId).catch((error) => {
    if (error.code !== 'auth/user-not-found') throw error;
  });
  // Last, because the marked account is the record of an unfinished deletion.
  await getAccountRef(db, playerId).delete();
}

export async function finishAccountDeletions({ db, auth, nowMs }) {
  const query = db
    .collection('accounts')
    .where('deletionStartedAt', '<=', nowMs - DELETION_TIMEOUT_MS);
  await processSequentially(query, ({ id }) =>
    deletePlayerAccount({ db, auth, playerId: id, nowMs }),
  );
}
