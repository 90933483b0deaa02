import { useQueryClient } from '@tanstack/react-query';

import { createVenue, fetchDuplicateVenues } from '../api/venuesApi';
import { getCurrentPosition } from '../lib/resolvePosition';
import { useServices } from '../services/ServicesContext';
import { addNearbyVenue } from './nearbyCache';
import { usePhotoMutation } from './usePhotoMutation';

/**
 * Creates a venue at `pinPosition`, or at the player's position if that is null. Resolves to
 * `{ venue }`, or to `{ duplicates }` when venues are already there and `shouldAllowDuplicate` is off.
 */
export function useCreateVenue() {
  const { location } = useServices();
  const queryClient = useQueryClient();

  async function requestVenueCreation(firebase, { pinPosition, shouldAllowDuplicate, ...input }) {
    const playerPosition = await getCurrentPosition(location, { isHighAccuracy: !pinPosition });
    const position = pinPosition ?? playerPosition;
    if (!shouldAllowDuplicate) {
      // After a lost response, the venue from the first attempt is among the results.
      const duplicates = (await fetchDuplicateVenues(firebase, position)).filter(
        ({ id }) => id !== input.venueId,
      );
      if (duplicates.length > 0) return { duplicates };
    }
    const { lat: playerLat, lng: playerLng } = playerPosition;
    return { venue: await createVenue(firebase, { ...input, ...position, playerLat, playerLng }) };
  }

  return usePhotoMutation(requestVenueCreation, {
    keyField: 'photoKey',
    onSuccess: ({ venue }) => venue && addNearbyVenue(queryClient, venue),
  });
}
