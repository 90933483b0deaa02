import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';

import { generationImages } from '../assets/artwork';
import { useServices } from '../services/ServicesContext';
import { generationColors, layout } from '../theme';
import { Glow } from './Glow';
import { Photo } from './Photo';

/**
 * A top's photo, or its generation's illustration without one. The illustration is also the
 * placeholder, so a photo that cannot load offline still shows an image. `photoUri` previews a new photo.
 */
export function TopImage({ top, photoUri, isThumbnail = true, style }) {
  const { photoFiles } = useServices();
  const { photoKey, localPhotoKey, generation } = top;
  const queuedUri = photoKey && photoKey === localPhotoKey ? photoFiles.getUri(photoKey) : null;
  return (
    <View aria-hidden style={[styles.frame, style]}>
      <Glow color={generationColors[generation]} opacity={0.22} />
      {photoKey ? (
        <Photo
          photoKey={photoKey}
          uri={photoUri ?? queuedUri}
          isThumbnail={isThumbnail}
          recyclingKey={photoKey}
          placeholder={generationImages[generation]}
          placeholderContentFit="contain"
          style={layout.overlay}
        />
      ) : (
        <Image
          source={generationImages[generation]}
          contentFit="contain"
          style={styles.illustration}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { ...layout.center, overflow: 'hidden' },
  illustration: { width: '84%', height: '84%' },
});
