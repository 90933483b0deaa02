import { isDeepStrictEqual } from 'node:util';
import { getMatchCounts, rankGenerations } from '../domain/index.js';
import { getLocationRef, getPlayerRef } from '../lib/playerRefs.js';

/**
 * Writes the player's `generations` and top counts if they changed, and the copy that the radar
 * shows. `progress` is the result of `readPlayerProgress` with this transaction's changes applied.
 */
export function writePlayerSummary({ db, transaction }, progress, topCounts = {}) {
  const { playerId, player, hasLocation, statsList } = progress;
  const generations = rankGenerations({ matchCounts: getMatchCounts(statsList), topCounts });
  const topCount = Object.values(topCounts).reduce((total, count) => total + count, 0);
  const summary = { generations, topCount, topCounts };

  if (isDeepStrictEqual({ ...player, ...summary }, player)) return;
  transaction.update(getPlayerRef(db, playerId), summary);
  if (hasLocation) transaction.update(getLocationRef(db, playerId), { generations });
}
