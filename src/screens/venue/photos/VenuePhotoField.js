import { StyleSheet, View } from 'react-native';

import { Photo } from '../../../components/Photo';
import { PhotoButtons } from '../../../components/PhotoButtons';
import { layout, radius } from '../../../theme';

export function VenuePhotoField({ photo, onChange }) {
  return (
    <View style={layout.stack}>
      {photo && <Photo uri={photo.uri} style={styles.preview} />}
      <PhotoButtons photo={photo} onChange={onChange} />
    </View>
  );
}

const styles = StyleSheet.create({
  preview: { height: 160, borderRadius: radius.card },
});
