import { fuzzPosition } from '@gatuo/functions/domain';

import { getLocationRef, getPlayerRef } from '../../functions/lib/playerRefs.js';
import { createLocationDocument } from '../../functions/nearby/createLocationDocument.js';
import { DEMO_PLAYERS } from './playerTable.mjs';
import { createSeededRandom } from './random.mjs';

export async function seedPlayerLocation({ db, nowMs }, playerId, fuzzedPosition) {
  const player = (await getPlayerRef(db, playerId).get()).data();
  await getLocationRef(db, playerId).set(createLocationDocument(player, fuzzedPosition, nowMs));
}

export async function seedPlayerLocations({ db, nowMs }) {
  const getRandom = createSeededRandom(2);
  await Promise.all(
    DEMO_PLAYERS.map(({ id, position }) =>
      seedPlayerLocation({ db, nowMs }, id, fuzzPosition(position, undefined, getRandom)),
    ),
  );
}

/** Updates only existing positions: a test login that signed out or opted out stays hidden. */
export async function refreshPlayerLocations({ db, nowMs }) {
  const locationRefs = DEMO_PLAYERS.map(({ id }) => getLocationRef(db, id));
  await db.runTransaction(async (transaction) => {
    const locations = await transaction.getAll(...locationRefs);
    for (const { ref } of locations.filter((location) => location.exists)) {
      transaction.update(ref, { locationUpdatedAt: nowMs });
    }
  });
}
