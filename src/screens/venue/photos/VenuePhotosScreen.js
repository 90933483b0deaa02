import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { EmptyState } from '../../../components/EmptyState';
import { Photo } from '../../../components/Photo';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { useLayoutSize } from '../../../hooks/useLayoutSize';
import { useVenue } from '../../../queries/useVenue';
import { colors, layout, spacing } from '../../../theme';
import { ReportPhotoButton } from '../../safety/ReportPhotoButton';
import { PhotoStatusTag } from './PhotoStatusTag';
import { RemovePhotoButton } from './RemovePhotoButton';
import { useGalleryPhotos } from './useGalleryPhotos';

function PhotoPager({ photos, size, initialIndex, onIndexChange }) {
  const { t } = useTranslation();
  return (
    <FlatList
      horizontal
      pagingEnabled
      data={photos}
      initialScrollIndex={initialIndex}
      getItemLayout={(_photos, index) => ({
        index,
        length: size.width,
        offset: size.width * index,
      })}
      initialNumToRender={1}
      windowSize={3}
      showsHorizontalScrollIndicator={false}
      onScroll={({ nativeEvent }) =>
        onIndexChange(Math.round(nativeEvent.contentOffset.x / size.width))
      }
      renderItem={({ item: photo, index: photoIndex }) => (
        <Photo
          accessible
          photoKey={photo.key}
          alt={t('venuePhotos.photoLabel', { photoNumber: photoIndex + 1 })}
          contentFit="contain"
          style={size}
        />
      )}
    />
  );
}

/** A venue's photos at full size, starting at `route.params.photoIndex`. */
export function VenuePhotosScreen({ route }) {
  const { t } = useTranslation();
  const { venueId } = route.params;
  const photos = useGalleryPhotos(useVenue(venueId).data ?? { id: venueId });
  const [size, onLayout] = useLayoutSize();
  const [scrolledIndex, setScrolledIndex] = useState(route.params.photoIndex);
  // The last photo can be removed while it is shown.
  const photoIndex = Math.max(0, Math.min(scrolledIndex, photos.length - 1));
  const photo = photos[photoIndex];

  if (!photo) {
    return (
      <Screen hasBottomInset header={<ScreenHeader title={t('venue.title')} />}>
        <EmptyState icon="image" color={colors.venue} title={t('venuePhotos.empty')} />
      </Screen>
    );
  }

  const ActionButton = photo.isOwn ? RemovePhotoButton : ReportPhotoButton;
  const action = <ActionButton key={photo.key} photoKey={photo.key} />;
  return (
    <Screen
      hasBottomInset
      header={<ScreenHeader title={`${photoIndex + 1} / ${photos.length}`} action={action} />}
    >
      <View style={layout.fill} onLayout={onLayout}>
        {size && (
          <PhotoPager
            key={size.width}
            photos={photos}
            size={size}
            initialIndex={photoIndex}
            onIndexChange={setScrolledIndex}
          />
        )}
      </View>
      <PhotoStatusTag photo={photo} style={styles.statusTag} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  statusTag: { position: 'absolute', bottom: spacing.xl, alignSelf: 'center' },
});
