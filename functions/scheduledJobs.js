import { deleteUnreferencedMedia } from './media/deleteUnreferencedMedia.js';
import { deleteStalePositions } from './nearby/deleteStalePositions.js';

/** Each `run` is a plain function of `{ db, nowMs }`. */
export const SCHEDULED_JOBS = {
  deleteStalePositions: { schedule: 'every 10 minutes', run: deleteStalePositions },
  deleteUnreferencedMedia: { schedule: 'every 60 minutes', run: deleteUnreferencedMedia },
};
