import { refreshBattles, seedBattles } from './battles.mjs';
import { seedHistory } from './history.mjs';
import { refreshPlayerLocations, seedPlayerLocations } from './playerLocations.mjs';
import { seedPlayers } from './players.mjs';
import { seedTestLogins } from './testLogins.mjs';
import { seedTops } from './tops.mjs';
import { seedVenuePhotos } from './venuePhotos.mjs';
import { seedVenueReviews } from './venueReviews.mjs';
import { seedVenues } from './venues.mjs';

/** Sequential, because each step writes the players' documents; the tops do so through triggers. */
async function seedPlayerActivity({ db, nowMs }) {
  await seedHistory({ db, nowMs });
  await seedVenueReviews({ db, nowMs });
  await seedTops({ db, nowMs });
}

/** Fills empty emulators. The same `nowMs` always gives the same documents. */
export async function seedDemoData({ db, auth, nowMs }) {
  await seedTestLogins({ auth });
  await seedPlayers({ db, nowMs });
  await seedVenues({ db, nowMs });
  await Promise.all([seedPlayerActivity({ db, nowMs }), seedVenuePhotos({ db, nowMs })]);
  await seedPlayerLocations({ db, nowMs });
  await seedBattles({ db, nowMs });
}

/** Renews the demo data that expires with time. */
export async function refreshDemoData({ db, nowMs }) {
  await refreshPlayerLocations({ db, nowMs });
  await refreshBattles({ db, nowMs });
}
