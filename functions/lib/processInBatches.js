export const BATCH_SIZE = 200;

/**
 * Calls `processBatch(snapshots)` for each page of `query` and returns the document count.
 * The cursor guarantees termination even when a processed document still matches `query`.
 */
export async function processInBatches(query, processBatch) {
  let documentCount = 0;
  let page = await query.limit(BATCH_SIZE).get();
  while (!page.empty) {
    await processBatch(page.docs);
    documentCount += page.size;
    if (page.size < BATCH_SIZE) break;
    page = await query.startAfter(page.docs.at(-1)).limit(BATCH_SIZE).get();
  }
  return documentCount;
}
