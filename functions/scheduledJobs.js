import { finishAccountDeletions } from './accountDeletion/index.js';
import { autoConfirmResults, expireBattles } from './battles/index.js';
import { deleteUnreferencedMedia } from './media/deleteUnreferencedMedia.js';
import { hideVenues } from './moderation/hideVenues.js';
import { moderateVenuePhotos } from './moderation/moderateVenuePhotos.js';
import { deleteStalePositions } from './nearby/deleteStalePositions.js';

/** Each `run` is a plain function of `{ db, auth, nowMs }`. */
export const SCHEDULED_JOBS = {
  autoConfirmResults: { schedule: 'every 5 minutes', run: autoConfirmResults },
  deleteStalePositions: { schedule: 'every 10 minutes', run: deleteStalePositions },
  deleteUnreferencedMedia: { schedule: 'every 60 minutes', run: deleteUnreferencedMedia },
  expireBattles: { schedule: 'every 5 minutes', run: expireBattles },
  finishAccountDeletions: { schedule: 'every 5 minutes', run: finishAccountDeletions },
  hideVenues: { schedule: 'every 60 minutes', run: hideVenues },
  moderateVenuePhotos: { schedule: 'every 1 minutes', run: moderateVenuePhotos },
};
