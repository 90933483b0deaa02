import { processConcurrently } from '../lib/processInBatches.js';
import { deleteMediaFiles } from './mediaDocuments.js';
import { isMediaReferenced } from './mediaReferences.js';

/** Leaves no tombstone: no document showed the key, and a queued edit may upload it again. */
export async function deleteUnreferencedMedia({ db, nowMs }) {
  const deleteIfExpired = ({ ref }) =>
    db.runTransaction(async (transaction) => {
      // Read again, because the key may have been renewed or referenced since the query ran.
      const media = await transaction.get(ref);
      const isExpired = (media.get('expiresAt') ?? Infinity) < nowMs;
      if (!isExpired || (await isMediaReferenced({ db, transaction }, media))) return;
      deleteMediaFiles({ db, transaction }, ref.id);
      transaction.delete(ref);
    });

  await processConcurrently(db.collection('media').where('expiresAt', '<', nowMs), deleteIfExpired);
}
