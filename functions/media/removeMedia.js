import { getMediaRef, writeTombstone } from './mediaDocuments.js';
import { assertMediaAvailable } from './mediaReferences.js';

/** Removing an unknown or removed key succeeds, so that a retry is harmless. */
export async function removeMedia({ db, playerId }, { key }) {
  await db.runTransaction(async (transaction) => {
    const media = await transaction.get(getMediaRef(db, key));
    if (!media.get('ownerId')) return;
    await assertMediaAvailable({ db, transaction, playerId }, key);
    writeTombstone({ db, transaction }, key);
  });
}
