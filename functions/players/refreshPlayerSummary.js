import { GENERATIONS } from '../domain/index.js';
import { readPlayerProgress } from '../stats/readPlayerProgress.js';
import { writePlayerSummary } from './writePlayerSummary.js';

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

/** Recounts the player's tops. The counts are stored so that scoring needs no query for them. */
export async function refreshPlayerSummary({ db }, playerId) {
  await db.runTransaction(async (transaction) => {
    const context = { db, transaction };
    const progress = await readPlayerProgress(context, playerId);
    if (!progress) return;
    writePlayerSummary(context, progress, await countTopsByGeneration(context, playerId));
  });
}
