import { DAY_MS } from '@gatuo/functions/domain';

import { createPlayerProfile } from '../../functions/players/createPlayerProfile.js';
import { setDiscoverable } from '../../functions/players/setDiscoverable.js';
import { createAccountDocument } from '../../functions/sessions/createAccountDocument.js';
import { DEMO_PLAYERS } from './playerTable.mjs';
import { createSeededRandom } from './random.mjs';

export async function seedPlayer({ db, nowMs }, { id, nickname, county }) {
  const context = { db, playerId: id, nowMs };
  await db.doc(`accounts/${id}`).set(createAccountDocument());
  await createPlayerProfile(context, { nickname, county });
  await setDiscoverable(context, { isDiscoverable: true });
}

export async function seedPlayers({ db, nowMs }) {
  const getRandom = createSeededRandom(1);
  await Promise.all(
    DEMO_PLAYERS.map((player) => {
      const accountAgeDays = 60 + Math.floor(getRandom() * 300);
      return seedPlayer({ db, nowMs: nowMs - accountAgeDays * DAY_MS }, player);
    }),
  );
}
