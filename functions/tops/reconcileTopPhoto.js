import { getMediaRef, writeReference, writeTombstone } from '../media/mediaDocuments.js';
import { isMediaReferenced } from '../media/mediaReferences.js';

/**
 * Records that the top shows `key`, or deletes the photo if it no longer does. It reads the top's
 * current state, so the order of trigger events does not matter.
 */
export async function reconcileTopPhoto({ db }, { topId, key }) {
  const topRef = db.doc(`tops/${topId}`);
  await db.runTransaction(async (transaction) => {
    const context = { db, transaction };
    const [top, media] = await transaction.getAll(topRef, getMediaRef(db, key));
    const referencedBy = media.get('referencedBy');
    const isHeldByTop = referencedBy === topRef.path;
    const isUnclaimed = referencedBy === null;

    if (top.get('photoKey') !== key) {
      const isOrphaned = isHeldByTop || (isUnclaimed && !(await isMediaReferenced(context, media)));
      if (isOrphaned) writeTombstone(context, key);
    } else if (isUnclaimed) {
      writeReference(context, key, topRef.path);
    } else if (!isHeldByTop) {
      // Two tops took the key before either trigger ran, and the other one holds it.
      transaction.update(topRef, { photoKey: null });
    }
  });
}
