import {
  getBoundingBox,
  isBattleVisible,
  MAX_NEARBY_BATTLES,
  NEARBY_RADIUS_METERS,
} from '../domain/index.js';
import { readInBoxes } from './boxQueries.js';
import { findNearest } from './findNearest.js';

export async function findNearbyVenues({ db, playerId, nowMs, blockedIds = [] }, center) {
  const query = db
    .collection('venues')
    .where('status', '==', 'ACTIVE')
    .orderBy('lat')
    .orderBy('lng')
    .select('name', 'lat', 'lng', 'reviewCounts');
  const [{ results, isTruncated }, battles] = await Promise.all([
    findNearest({ query, latField: 'lat', lngField: 'lng' }, center),
    findOpenBattles({ db, nowMs }, center),
  ]);
  const visibleBattles = battles.filter((battle) =>
    isBattleVisible(battle, { playerId, blockedIds }),
  );
  return {
    venues: results.map((venue) => toNearbyVenue(venue, visibleBattles)),
    isTruncated: isTruncated || battles.length === MAX_NEARBY_BATTLES,
  };
}

async function findOpenBattles({ db, nowMs }, center) {
  const query = db
    .collection('battles')
    .where('state', '==', 'OPEN')
    .where('deadlineAt', '>', nowMs)
    .orderBy('deadlineAt')
    .orderBy('venueLat')
    .orderBy('venueLng')
    .select(
      'venueId',
      'type',
      'generation',
      'startAt',
      'deadlineAt',
      'participantIds',
      'maxPlayers',
    );
  const battles = await readInBoxes(
    { query, latField: 'venueLat', lngField: 'venueLng' },
    [getBoundingBox(center, NEARBY_RADIUS_METERS)],
    MAX_NEARBY_BATTLES,
  );
  return battles.sort((first, second) => first.startAt - second.startAt);
}

function toNearbyVenue({ id, name, lat, lng, distanceMeters, reviewCounts }, battles) {
  const openBattles = battles.filter(({ venueId }) => venueId === id).map(toOpenBattle);
  return {
    id,
    name,
    lat,
    lng,
    distanceMeters: Math.round(distanceMeters),
    reviewCounts,
    openBattles,
  };
}

// Participant ids would reveal where a player is going to be.
function toOpenBattle({ id, type, generation, startAt, deadlineAt, participantIds, maxPlayers }) {
  return {
    id,
    type,
    generation,
    startAt,
    deadlineAt,
    participantCount: participantIds.length,
    maxPlayers,
  };
}
