import { getFirestore } from 'firebase-admin/firestore';
import { onDocumentWritten } from 'firebase-functions/firestore';
import { DEFAULT_FUNCTION_OPTIONS } from './functionOptions.js';

/**
 * Calls `handleWrite({ db }, { id, before, after })` for each write to `collectionName`. Events can
 * repeat and arrive out of order, so `handleWrite` must be idempotent.
 */
export function createWriteTrigger(collectionName, handleWrite) {
  const options = { ...DEFAULT_FUNCTION_OPTIONS, document: `${collectionName}/{id}`, retry: true };
  return onDocumentWritten(options, ({ params, data }) =>
    handleWrite(
      { db: getFirestore() },
      { id: params.id, before: data.before.data(), after: data.after.data() },
    ),
  );
}
