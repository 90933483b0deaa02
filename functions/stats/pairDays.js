import { createHash } from 'node:crypto';
import { FieldValue } from 'firebase-admin/firestore';
import { getPairDayKey } from '../domain/index.js';

/** The id is a hash, so that a counter does not name players after they are deleted. */
function getPairDayRef(db, pairDayKey) {
  return db.doc(`pairDays/${createHash('sha256').update(pairDayKey).digest('hex')}`);
}

/** Returns one key for each match that the pairs of `battle` have already had scored that day. */
export async function readScoredPairDayKeys({ db, transaction }, battle) {
  const keys = [
    ...new Set(battle.matchResults.map((match) => getPairDayKey(match, battle.resultsSubmittedAt))),
  ];
  const counters = await transaction.getAll(...keys.map((key) => getPairDayRef(db, key)));
  return keys.flatMap((key, keyIndex) =>
    Array(counters[keyIndex].get('scoredCount') ?? 0).fill(key),
  );
}

export function countScoredMatch({ db, transaction }, pairDayKey) {
  transaction.set(
    getPairDayRef(db, pairDayKey),
    { scoredCount: FieldValue.increment(1) },
    { merge: true },
  );
}
