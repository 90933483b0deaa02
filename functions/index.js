import { initializeApp } from 'firebase-admin/app';
import { DELETION_TIMEOUT_MS } from './accountDeletion/deletePlayerAccount.js';
import * as accountDeletion from './accountDeletion/index.js';
import * as battles from './battles/index.js';
import * as domain from './domain/index.js';
import {
  requireGoogleSignIn,
  requireSession,
  requireSessionClaim,
  requireSessionOrDeletion,
} from './lib/authorization.js';
import { createCallable } from './lib/createCallable.js';
import { createScheduledFunction } from './lib/createScheduledFunction.js';
import { createWriteTrigger } from './lib/createWriteTrigger.js';
import { createMediaEndpoint } from './media/createMediaEndpoint.js';
import * as nearby from './nearby/index.js';
import * as players from './players/index.js';
import * as safety from './safety/index.js';
import { SCHEDULED_JOBS } from './scheduledJobs.js';
import * as sessions from './sessions/index.js';
import * as stats from './stats/index.js';
import * as tops from './tops/index.js';
import * as venues from './venues/index.js';

initializeApp();

export const claimSession = createCallable(
  sessions.claimSession,
  domain.claimSessionSchema,
  requireGoogleSignIn,
);
export const endSession = createCallable(
  sessions.endSession,
  domain.endSessionSchema,
  requireSession,
);

export const createPlayerProfile = createCallable(
  players.createPlayerProfile,
  domain.createPlayerProfileSchema,
  requireSession,
);
export const setDiscoverable = createCallable(
  players.setDiscoverable,
  domain.setDiscoverableSchema,
);
export const updatePlayerProfile = createCallable(
  players.updatePlayerProfile,
  domain.updatePlayerProfileSchema,
);
export const changeCounty = createCallable(players.changeCounty, domain.changeCountySchema);
export const deletePlayerAccount = createCallable(
  accountDeletion.deletePlayerAccount,
  domain.deletePlayerAccountSchema,
  requireSessionOrDeletion,
  { timeoutSeconds: DELETION_TIMEOUT_MS / domain.SECOND_MS },
);

export const blockPlayer = createCallable(safety.blockPlayer, domain.blockActionSchema);
export const unblockPlayer = createCallable(safety.unblockPlayer, domain.blockActionSchema);
export const reportContent = createCallable(safety.reportContent, domain.reportContentSchema);

export const searchNearby = createCallable(
  nearby.searchNearby,
  domain.searchNearbySchema,
  requireSessionClaim,
);

export const setPinnedTops = createCallable(tops.setPinnedTops, domain.setPinnedTopsSchema);
export const handleTopWrite = createWriteTrigger('tops', tops.handleTopWrite);

export const markBadgeCelebrated = createCallable(
  stats.markBadgeCelebrated,
  domain.markBadgeCelebratedSchema,
);

export const createVenue = createCallable(venues.createVenue, domain.createVenueSchema);
export const reviewVenue = createCallable(venues.reviewVenue, domain.reviewVenueSchema);
export const addVenuePhoto = createCallable(venues.addVenuePhoto, domain.addVenuePhotoSchema);
export const removeVenuePhoto = createCallable(
  venues.removeVenuePhoto,
  domain.removeVenuePhotoSchema,
);

export const createBattle = createCallable(battles.createBattle, domain.createBattleSchema);
export const listVenueBattles = createCallable(
  battles.listVenueBattles,
  domain.listVenueBattlesSchema,
);
export const joinBattle = createCallable(battles.joinBattle, domain.battleActionSchema);
export const leaveBattle = createCallable(battles.leaveBattle, domain.battleActionSchema);
export const startBattle = createCallable(battles.startBattle, domain.battleActionSchema);
export const cancelBattle = createCallable(battles.cancelBattle, domain.battleActionSchema);
export const submitMatchResults = createCallable(
  battles.submitMatchResults,
  domain.submitMatchResultsSchema,
);
export const confirmMatchResult = createCallable(
  battles.confirmMatchResult,
  domain.matchResultActionSchema,
);
export const disputeMatchResult = createCallable(
  battles.disputeMatchResult,
  domain.matchResultActionSchema,
);
export const invitePlayer = createCallable(battles.invitePlayer, domain.invitePlayerSchema);
export const declineInvitation = createCallable(
  battles.declineInvitation,
  domain.battleActionSchema,
);

export const media = createMediaEndpoint();

export const deleteUnreferencedMedia = createScheduledFunction(
  SCHEDULED_JOBS.deleteUnreferencedMedia,
);
export const deleteStalePositions = createScheduledFunction(SCHEDULED_JOBS.deleteStalePositions);
export const hideVenues = createScheduledFunction(SCHEDULED_JOBS.hideVenues);
export const moderateVenuePhotos = createScheduledFunction(SCHEDULED_JOBS.moderateVenuePhotos);
export const expireBattles = createScheduledFunction(SCHEDULED_JOBS.expireBattles);
export const autoConfirmResults = createScheduledFunction(SCHEDULED_JOBS.autoConfirmResults);
export const finishAccountDeletions = createScheduledFunction(
  SCHEDULED_JOBS.finishAccountDeletions,
);
