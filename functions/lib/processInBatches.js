import { error as logError } from 'firebase-functions/logger';

export const BATCH_SIZE = 200;

/**
 * Calls `processBatch(snapshots)` for each page of `query`.
 * The cursor guarantees termination even when a processed document still matches `query`.
 */
export async function processInBatches(query, processBatch) {
  let page = await query.limit(BATCH_SIZE).get();
  while (!page.empty) {
    await processBatch(page.docs);
    if (page.size < BATCH_SIZE) break;
    page = await query.startAfter(page.docs.at(-1)).limit(BATCH_SIZE).get();
  }
}

/** Calls `processDocument(snapshot)` for each document of `query`, a page at a time. */
export function processConcurrently(query, processDocument) {
  return processInBatches(query, (snapshots) => Promise.all(snapshots.map(processDocument)));
}

/**
 * Calls `processDocument(snapshot)` for each document of `query` in order. A failure is logged and
 * skipped, so that one document cannot block the later ones in every run of a job.
 */
export function processSequentially(query, processDocument) {
  return processInBatches(query, async (snapshots) => {
    for (const snapshot of snapshots) {
      // The log omits the document id, which can be a uid or the key of an unpublished photo.
      await processDocument(snapshot).catch((error) =>
        logError(`A document of ${snapshot.ref.parent.id} failed; the next run retries it.`, error),
      );
    }
  });
}
