import { getDistanceBucket, POSITION_MAX_AGE_MS } from '../domain/index.js';
import { findNearest } from './findNearest.js';

export async function findNearbyPlayers({ db, playerId, nowMs, blockedIds = [] }, center) {
  const query = db
    .collection('playerLocations')
    .where('locationUpdatedAt', '>=', nowMs - POSITION_MAX_AGE_MS)
    .orderBy('fuzzLat')
    .orderBy('fuzzLng')
    .orderBy('locationUpdatedAt');
  const excludedIds = [playerId, ...blockedIds];
  const source = { query, latField: 'fuzzLat', lngField: 'fuzzLng', excludedIds };
  const { results, isTruncated } = await findNearest(source, center);
  return { players: results.map(toNearbyPlayer), isTruncated };
}

// An allowlist: the grid cell, the last-seen time and the distance stay on the server.
function toNearbyPlayer({
  id,
  nickname,
  avatarKey,
  generations,
  fuzzLat,
  fuzzLng,
  distanceMeters,
}) {
  const distanceBucket = getDistanceBucket(distanceMeters);
  return { id, nickname, avatarKey, generations, fuzzLat, fuzzLng, distanceBucket };
}
