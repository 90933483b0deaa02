import { FieldValue } from 'firebase-admin/firestore';
import { getPairDayKey } from '../domain/index.js';
import { createHashedId } from '../lib/createHashedId.js';

/** The id is a hash, so that a counter does not name players after they are deleted. */
const getPairDayRef = (db, pairDayKey) => db.doc(`pairDays/${createHashedId(pairDayKey)}`);

/** Maps the pair-day key of each pair in `battle` to its number of matches already scored. */
export async function readPairDayCounts({ db, transaction }, battle) {
  const keys = [
    ...new Set(battle.matchResults.map((match) => getPairDayKey(match, battle.resultsSubmittedAt))),
  ];
  const counters = await transaction.getAll(...keys.map((key) => getPairDayRef(db, key)));
  return Object.fromEntries(
    keys.map((key, keyIndex) => [key, counters[keyIndex].get('scoredCount') ?? 0]),
  );
}

export function incrementPairDayCount({ db, transaction }, matchRecord) {
  transaction.set(
    getPairDayRef(db, getPairDayKey(matchRecord, matchRecord.playedAt)),
    { scoredCount: FieldValue.increment(1) },
    { merge: true },
  );
}
