import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import {
  addVenuePhoto,
  removeVenuePhoto,
  reviewVenue,
  watchBadgeReviews,
  watchOwnVenuePhotos,
  watchOwnVenueReviews,
  watchVenue,
} from '../api/venuesApi';
import { useIsVisible } from '../hooks/useIsVisible';
import { PERSISTED_QUERY_OPTIONS } from './cachePersistence';
import { locateVenue, removeNearbyVenue } from './nearbyCache';
import { queryKeys } from './queryKeys';
import { useSession } from './SessionContext';
import { useLiveQuery } from './useLiveQuery';
import { useNearby } from './useNearby';
import { useOnlineMutation } from './useOnlineMutation';
import { usePhotoMutation } from './usePhotoMutation';

/** Until the server answers, and offline, `data` is the venue from the last nearby search. */
export function useVenue(venueId) {
  const queryClient = useQueryClient();
  const nearbyResult = useNearby({ isEnabled: false }).data;
  const venue = useLiveQuery({
    queryKey: queryKeys.venue(venueId),
    subscribe: (firebase, observer) => watchVenue(firebase, venueId, observer),
    isEnabled: useIsVisible(),
    placeholderData: nearbyResult?.venues.find(({ id }) => id === venueId),
  });

  const isHidden = venue.data === null || venue.data?.status === 'HIDDEN';
  useEffect(() => {
    if (isHidden) removeNearbyVenue(queryClient, venueId);
  }, [isHidden, queryClient, venueId]);

  return { ...venue, isHidden };
}

/** Returns `{ distanceMeters, bearingDegrees }` of `venue`, or undefined before the first search. */
export function useVenueLocation(venue) {
  const nearbyResult = useNearby({ isEnabled: false }).data;
  return nearbyResult && locateVenue(nearbyResult, venue);
}

function useOwnVenueDocuments(queryKey, watch, venueId) {
  const { playerId } = useSession();
  return useLiveQuery({
    queryKey,
    subscribe: (firebase, observer) => watch(firebase, { playerId, venueId }, observer),
    isEnabled: useIsVisible(),
  }).data;
}

export function useOwnVenuePhotos(venueId) {
  return useOwnVenueDocuments(queryKeys.ownVenuePhotos(venueId), watchOwnVenuePhotos, venueId);
}

export function useOwnVerdict(venueId) {
  return useOwnVenueDocuments(
    queryKeys.ownVenueReviews(venueId),
    watchOwnVenueReviews,
    venueId,
  )?.[0]?.verdict;
}

/** The signed-in player's progress towards the review badge, or undefined until it has loaded. */
export function useReviewedVenueCount({ isEnabled }) {
  const { playerId } = useSession();
  const isVisible = useIsVisible();
  return useLiveQuery({
    queryKey: queryKeys.badgeReviews(),
    subscribe: (firebase, observer) => watchBadgeReviews(firebase, playerId, observer),
    isEnabled: isEnabled && isVisible,
    ...PERSISTED_QUERY_OPTIONS,
  }).data?.length;
}

export function useReviewVenue() {
  return useOnlineMutation(reviewVenue);
}

/** `onSuccess` also runs if the caller has unmounted. */
export function useAddVenuePhoto({ onSuccess }) {
  return usePhotoMutation(addVenuePhoto, { keyField: 'photoKey', onSuccess });
}

export function useRemoveVenuePhoto() {
  return useOnlineMutation(removeVenuePhoto);
}
