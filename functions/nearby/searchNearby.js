import { enforceRateLimit } from '../lib/enforceRateLimit.js';
import { findNearbyPlayers } from './findNearbyPlayers.js';
import { findNearbyVenues } from './findNearbyVenues.js';
import { storePlayerLocation } from './storePlayerLocation.js';

export async function searchNearby(context, position) {
  await enforceRateLimit(context, 'searchNearby');
  const [playerResult, venueResult] = await Promise.all([
    findNearbyPlayers(context, position),
    findNearbyVenues(context, position),
    storePlayerLocation(context, position),
  ]);
  return {
    players: playerResult.players,
    venues: venueResult.venues,
    isTruncated: playerResult.isTruncated || venueResult.isTruncated,
    searchedAt: context.nowMs,
  };
}
