import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';

import { Card } from '../../../components/Card';
import { Glow } from '../../../components/Glow';
import { Icon } from '../../../components/Icon';
import { Photo } from '../../../components/Photo';
import { Tag } from '../../../components/Tag';
import { Caption } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { VenueMarker } from '../../../components/VenueMarker';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { joinDetails } from '../../../lib/joinDetails';
import { colors, layout, radius, spacing } from '../../../theme';
import { AddPhotoSheet } from './AddPhotoSheet';
import { formatPhotoStatus, PhotoStatusTag } from './PhotoStatusTag';
import { useGalleryPhotos } from './useGalleryPhotos';

const ADD_TILE_WIDTH = 84;
const GALLERY_HEIGHT = 168;

export function VenueGallery({ venue }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const photos = useGalleryPhotos(venue);
  const addSheet = useDisclosure();
  const [newPhoto, setNewPhoto] = useState(null);
  const listWidth = useWindowDimensions().width - 2 * spacing.gutter - ADD_TILE_WIDTH - spacing.sm;
  const tileStyle = [styles.tile, { width: listWidth }];

  function renderPhoto({ item: photo, index: photoIndex }) {
    return (
      <Card
        label={joinDetails(
          t('venuePhotos.photoLabel', { photoNumber: photoIndex + 1 }),
          formatPhotoStatus(t, photo),
        )}
        onPress={() => navigation.navigate('VenuePhotos', { venueId: venue.id, photoIndex })}
        style={tileStyle}
      >
        <Icon name="image" size={28} color={colors.borderStrong} />
        <Photo photoKey={photo.key} transition={150} style={styles.photo} />
        <PhotoStatusTag photo={photo} style={styles.statusTag} />
        {photos.length > 1 && (
          <Tag
            label={`${photoIndex + 1}/${photos.length}`}
            color={colors.foreground}
            style={styles.counter}
          />
        )}
      </Card>
    );
  }

  return (
    <View style={layout.columns}>
      <FlatList
        horizontal
        data={photos}
        renderItem={renderPhoto}
        initialNumToRender={2}
        windowSize={3}
        showsHorizontalScrollIndicator={false}
        style={styles.list}
        pagingEnabled
        ListEmptyComponent={
          <Card style={tileStyle}>
            <Glow color={colors.venue} />
            <VenueMarker size={56} />
            <Caption color={colors.foregroundSecondary}>
              {t(venue.photoKeys ? 'venuePhotos.empty' : 'venuePhotos.notLoaded')}
            </Caption>
          </Card>
        }
      />
      <Touchable label={t('venuePhotos.add')} onPress={addSheet.open} style={styles.addTile}>
        <Icon name="addImage" size={24} color={colors.foregroundSecondary} />
        <Caption color={colors.foregroundSecondary} align="center">
          {t('venuePhotos.add')}
        </Caption>
      </Touchable>
      {addSheet.isOpen && (
        <AddPhotoSheet
          venueId={venue.id}
          photo={newPhoto}
          onPhotoChange={setNewPhoto}
          onClose={addSheet.close}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1, borderRadius: radius.card, overflow: 'hidden' },
  tile: { ...layout.center, gap: spacing.sm, height: GALLERY_HEIGHT },
  photo: { ...layout.overlay, borderRadius: radius.card - 1 },
  statusTag: { position: 'absolute', top: spacing.sm, left: spacing.sm, maxWidth: '100%' },
  counter: { position: 'absolute', right: spacing.sm, bottom: spacing.sm },
  addTile: { ...layout.placeholder, width: ADD_TILE_WIDTH },
});
