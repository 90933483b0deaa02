import { getDistanceBucket, POSITION_MAX_AGE_MS } from '../domain/index.js';
import { findNearest } from './findNearest.js';

export async function findNearbyPlayers({ db, playerId, nowMs, blockedIds = [] }, center) {
  // The projection is an allowlist: the grid cell and the last-seen time stay on the server.
  const query = db
    .collection('playerLocations')
    .where('locationUpdatedAt', '>=', nowMs - POSITION_MAX_AGE_MS)
    .orderBy('fuzzLat')
    .orderBy('fuzzLng')
    .orderBy('locationUpdatedAt')
    .select('nickname', 'avatarKey', 'generations', 'fuzzLat', 'fuzzLng');
  const excludedIds = [playerId, ...blockedIds];
  const source = { query, latField: 'fuzzLat', lngField: 'fuzzLng', excludedIds };
  const { results, isTruncated } = await findNearest(source, center);
  return { players: results.map(toNearbyPlayer), isTruncated };
}

function toNearbyPlayer({ distanceMeters, ...player }) {
  return { ...player, distanceBucket: getDistanceBucket(distanceMeters) };
}
