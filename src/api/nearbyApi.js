import { getBearingDegrees } from '@gatuo/functions/domain';

import { createCallable } from './request.js';

const requestNearbySearch = createCallable('searchNearby');

// About 100 m: enough to centre the map, without writing the exact position to the device cache.
function roundCoordinate(degrees) {
  return Number(degrees.toFixed(3));
}

/** Returns the server's result with the search `center` and each item's `bearingDegrees`. */
export async function searchNearby(firebase, position) {
  const result = await requestNearbySearch(firebase, position);
  const getBearingTo = (lat, lng) => Math.floor(getBearingDegrees(position, { lat, lng }));
  return {
    ...result,
    center: { lat: roundCoordinate(position.lat), lng: roundCoordinate(position.lng) },
    players: result.players.map((player) => ({
      ...player,
      bearingDegrees: getBearingTo(player.fuzzLat, player.fuzzLng),
    })),
    venues: result.venues.map((venue) => ({
      ...venue,
      bearingDegrees: getBearingTo(venue.lat, venue.lng),
    })),
  };
}
