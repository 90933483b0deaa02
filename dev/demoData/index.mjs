import { refreshBattles, seedBattles } from './battles.mjs';
import { seedHistory } from './history.mjs';
import { refreshPlayerLocations, seedPlayerLocations } from './playerLocations.mjs';
import { seedPlayers } from './players.mjs';
import { seedTestLogins } from './testLogins.mjs';
import { seedTops } from './tops.mjs';
import { seedVenues } from './venues.mjs';

/** Fills empty emulators. The same `nowMs` always gives the same documents. */
export async function seedDemoData({ db, auth, nowMs }) {
  await seedTestLogins({ auth });
  await seedPlayers({ db, nowMs });
  // Before the tops, whose triggers would contend with scoring for the players' documents.
  await seedHistory({ db, nowMs });
  await seedTops({ db, nowMs });
  await seedPlayerLocations({ db, nowMs });
  await seedVenues({ db, nowMs });
  await seedBattles({ db, nowMs });
}

/** Renews the demo data that expires with time. */
export async function refreshDemoData({ db, nowMs }) {
  await refreshPlayerLocations({ db, nowMs });
  await refreshBattles({ db, nowMs });
}
