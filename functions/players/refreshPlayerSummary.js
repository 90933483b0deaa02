import { isDeepStrictEqual } from 'node:util';
import { GENERATIONS, rankGenerations } from '../domain/index.js';

async function countTopsByGeneration({ db, transaction }, playerId) {
  const ownedTops = db.collection('tops').where('ownerId', '==', playerId);
  const entries = await Promise.all(
    GENERATIONS.map(async (generation) => {
      const result = await transaction.get(ownedTops.where('generation', '==', generation).count());
      return [generation, result.data().count];
    }),
  );
  return Object.fromEntries(entries);
}

/** Recomputes the player's `generations` and `topCount`, and the copy that the radar shows. */
export async function refreshPlayerSummary({ db }, playerId) {
  await db.runTransaction(async (transaction) => {
    const [player, location] = await transaction.getAll(
      db.doc(`players/${playerId}`),
      db.doc(`playerLocations/${playerId}`),
    );
    if (!player.exists) return;

    const topCounts = await countTopsByGeneration({ db, transaction }, playerId);
    const topCount = Object.values(topCounts).reduce((total, count) => total + count);
    const generations = rankGenerations({ topCounts });

    const hasSameGenerations = isDeepStrictEqual(generations, player.get('generations'));
    if (hasSameGenerations && topCount === player.get('topCount')) return;
    transaction.update(player.ref, { generations, topCount });
    if (location.exists) transaction.update(location.ref, { generations });
  });
}
