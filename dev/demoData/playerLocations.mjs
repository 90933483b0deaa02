import { fuzzPosition } from '@gatuo/functions/domain';

import { storePlayerLocation } from '../../functions/nearby/storePlayerLocation.js';
import { DEMO_PLAYERS } from './playerTable.mjs';
import { createSeededRandom } from './random.mjs';

export async function seedPlayerLocations({ db, nowMs }) {
  const getRandom = createSeededRandom(2);
  await Promise.all(
    DEMO_PLAYERS.map(async ({ id, position }) => {
      // storePlayerLocation keeps a stored offset, so this one makes the result deterministic.
      await db.doc(`playerLocations/${id}`).set(fuzzPosition(position, undefined, getRandom));
      await storePlayerLocation({ db, playerId: id, nowMs }, position);
    }),
  );
}

/** Updates only existing positions: a test login that signed out or opted out stays hidden. */
export async function refreshPlayerLocations({ db, nowMs }) {
  const locationRefs = DEMO_PLAYERS.map(({ id }) => db.doc(`playerLocations/${id}`));
  await db.runTransaction(async (transaction) => {
    const locations = await transaction.getAll(...locationRefs);
    for (const { ref } of locations.filter((location) => location.exists)) {
      transaction.update(ref, { locationUpdatedAt: nowMs });
    }
  });
}
