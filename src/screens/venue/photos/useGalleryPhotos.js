import { useOwnVenuePhotos } from '../../../queries/useVenue';

/** Returns `{ key, status, rejectionReason?, isOwn }`: the player's unpublished photos, then the approved. */
export function useGalleryPhotos(venue) {
  const ownPhotos = useOwnVenuePhotos(venue.id) ?? [];
  const approvedKeys = [...(venue.photoKeys ?? [])].reverse();
  return [
    ...ownPhotos
      .filter(({ key }) => !approvedKeys.includes(key))
      .sort((left, right) => right.createdAt - left.createdAt)
      .map((photo) => ({ ...photo, isOwn: true })),
    ...approvedKeys.map((key) => ({
      key,
      status: 'APPROVED',
      isOwn: ownPhotos.some((photo) => photo.key === key),
    })),
  ];
}
