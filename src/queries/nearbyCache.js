import { getBearingDegrees, getDistanceMeters } from '@gatuo/functions/domain';

import { queryKeys } from './queryKeys';

/** Returns where `venue` is from the last search's centre. */
export function locateVenue({ center, venues }, venue) {
  // The server's figures are from the exact position, and the centre is rounded.
  const { distanceMeters, bearingDegrees } = venues.find(({ id }) => id === venue.id) ?? {
    distanceMeters: getDistanceMeters(center, venue),
    bearingDegrees: Math.floor(getBearingDegrees(center, venue)),
  };
  return { distanceMeters, bearingDegrees };
}

/** Shows a change on Nearby at once, and has its next visit search again. */
export function updateNearbyResult(queryClient, getChanges) {
  queryClient.setQueryData(
    queryKeys.nearby(),
    (result) => result && { ...result, ...getChanges(result) },
  );
  queryClient.invalidateQueries({ queryKey: queryKeys.nearby() });
}

export function addNearbyVenue(queryClient, venue) {
  updateNearbyResult(queryClient, (result) => ({
    venues: [
      ...result.venues.filter(({ id }) => id !== venue.id),
      { ...venue, ...locateVenue(result, venue), openBattles: [] },
    ].sort((left, right) => left.distanceMeters - right.distanceMeters),
  }));
}

export function removeNearbyVenue(queryClient, venueId) {
  updateNearbyResult(queryClient, ({ venues }) => ({
    venues: venues.filter(({ id }) => id !== venueId),
  }));
}
