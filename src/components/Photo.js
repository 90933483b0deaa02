import { Image } from 'expo-image';

import { useServices } from '../services/ServicesContext';

/** Shows the local file `uri` if given, otherwise the uploaded `photoKey`. */
export function Photo({ photoKey, uri, isThumbnail = false, ...imageProps }) {
  const { mediaStore } = useServices();
  return (
    <Image
      source={{ uri: uri ?? mediaStore.urlFor(photoKey, { isThumbnail }) }}
      cachePolicy="memory-disk"
      contentFit="cover"
      {...imageProps}
    />
  );
}
