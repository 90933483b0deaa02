import { DAY_MS } from '@gatuo/functions/domain';

import { uploadMedia } from '../../functions/media/uploadMedia.js';
import { moderateVenuePhoto } from '../../functions/moderation/moderateVenuePhotos.js';
import { addVenuePhoto } from '../../functions/venues/index.js';
import { DEMO_PLAYERS } from './playerTable.mjs';
import { createDeterministicUuid } from './random.mjs';
import { DEMO_VENUES_BY_KEY } from './venues.mjs';
import { renderVenueScene } from './venueScene.mjs';

const SETTINGS_BY_VENUE_KEY = {
  'daan-park': ['PARK', 'PLAZA', 'RIVERSIDE'],
  'ntu-gym': ['PLAZA'],
  guting: ['RIVERSIDE'],
  'memorial-hall': ['PLAZA'],
  'expo-park': ['PARK'],
  tianmu: ['PARK'],
  dahu: ['RIVERSIDE'],
  banqiao: ['PLAZA'],
  bitan: ['RIVERSIDE'],
  taichung: ['PARK'],
};

async function seedPhotosOfVenue({ db, nowMs }, [venueKey, settings], venueIndex) {
  const venueId = DEMO_VENUES_BY_KEY[venueKey].id;
  const playerId = DEMO_PLAYERS.at(-1 - venueIndex).id;
  for (const [photoIndex, setting] of settings.entries()) {
    const context = { db, playerId, nowMs: nowMs - (30 - photoIndex) * DAY_MS };
    const key = createDeterministicUuid(`photo:${venueId}:${photoIndex}`);
    const bytes = await renderVenueScene({ setting, seed: venueIndex * 3 + photoIndex });
    await uploadMedia(context, { key, bytes });
    await addVenuePhoto(context, { venueId, photoKey: key });
    await moderateVenuePhoto(context, key);
  }
}

export async function seedVenuePhotos(context) {
  // Sequential, so that encoding leaves processor time for the steps that run beside it.
  for (const [venueIndex, entry] of Object.entries(SETTINGS_BY_VENUE_KEY).entries()) {
    await seedPhotosOfVenue(context, entry, venueIndex);
  }
}
