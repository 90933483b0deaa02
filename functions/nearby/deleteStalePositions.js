import { POSITION_MAX_AGE_MS } from '../domain/index.js';
import { processInBatches } from '../lib/processInBatches.js';

export async function deleteStalePositions({ db, nowMs }) {
  const oldestAllowedMs = nowMs - POSITION_MAX_AGE_MS;
  const query = db.collection('playerLocations').where('locationUpdatedAt', '<', oldestAllowedMs);

  await processInBatches(query, (snapshots) =>
    db.runTransaction(async (transaction) => {
      // Read again, because a player may have searched since the query ran.
      const locations = await transaction.getAll(...snapshots.map(({ ref }) => ref));
      locations
        .filter((location) => location.get('locationUpdatedAt') < oldestAllowedMs)
        .forEach(({ ref }) => transaction.delete(ref));
    }),
  );
}
