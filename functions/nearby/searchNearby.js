import { enforceRateLimit } from '../lib/enforceRateLimit.js';
import { readBlockedIds } from '../safety/blockDocuments.js';
import { findNearbyPlayers } from './findNearbyPlayers.js';
import { findNearbyVenues } from './findNearbyVenues.js';
import { storePlayerLocation } from './storePlayerLocation.js';

export async function searchNearby(context, position) {
  const [blockedIds] = await Promise.all([
    readBlockedIds(context, context.playerId),
    enforceRateLimit(context, 'searchNearby'),
  ]);
  const [playerResult, venueResult] = await Promise.all([
    findNearbyPlayers({ ...context, blockedIds }, position),
    findNearbyVenues({ ...context, blockedIds }, position),
    storePlayerLocation(context, position),
  ]);
  return {
    players: playerResult.players,
    venues: venueResult.venues,
    isTruncated: playerResult.isTruncated || venueResult.isTruncated,
    searchedAt: context.nowMs,
  };
}
