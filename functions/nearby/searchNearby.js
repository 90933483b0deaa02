import { readBlockedIds } from '../safety/blockDocuments.js';
import { findNearbyPlayers } from './findNearbyPlayers.js';
import { findNearbyVenues } from './findNearbyVenues.js';
import { recordSearch } from './recordSearch.js';

export async function searchNearby(context, position) {
  // Before the queries, so that a rate-limited call causes none.
  const [blockedIds] = await Promise.all([
    readBlockedIds(context, context.playerId),
    recordSearch(context, position),
  ]);
  const [playerResult, venueResult] = await Promise.all([
    findNearbyPlayers({ ...context, blockedIds }, position),
    findNearbyVenues({ ...context, blockedIds }, position),
  ]);
  return {
    players: playerResult.players,
    venues: venueResult.venues,
    isTruncated: playerResult.isTruncated || venueResult.isTruncated,
    searchedAt: context.nowMs,
  };
}
