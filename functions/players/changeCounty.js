import { DomainError, getNextCountyChangeAt, isCountyLocked, Reason } from '../domain/index.js';
import { runCallerTransaction } from '../lib/runCallerTransaction.js';
import { readCallerProgress, writeProfileChanges } from './profileDocuments.js';

/** Returns the player with its `id`. The current `county` changes nothing and starts no lock. */
export function changeCounty(caller, { county }) {
  return runCallerTransaction(caller, async (context) => {
    const { playerId, nowMs } = context;
    const progress = await readCallerProgress(context);
    const { player } = progress;
    if (county === player.county) return { id: playerId, ...player };

    if (isCountyLocked(player.countyChangedAt, nowMs)) {
      const nextChangeAt = getNextCountyChangeAt(player.countyChangedAt);
      throw new DomainError(Reason.COUNTY_LOCKED, `county is locked until ${nextChangeAt}.`, {
        nextChangeAt,
      });
    }
    return writeProfileChanges(context, progress, { county, countyChangedAt: nowMs });
  });
}
