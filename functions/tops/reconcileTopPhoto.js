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
    const isReferencedByTop = referencedBy === topRef.path;
    const isUnreferenced = referencedBy === null;

    if (top.get('photoKey') !== key) {
      const isOrphaned =
        isReferencedByTop || (isUnreferenced && !(await isMediaReferenced(context, media)));
      if (isOrphaned) writeTombstone(context, key);
    } else if (isUnreferenced) {
      writeReference(context, key, topRef.path);
    } else if (!isReferencedByTop) {
      // Two tops stored the key before either trigger ran, and the other one is its reference.
      transaction.update(topRef, { photoKey: null });
    }
  });
}
