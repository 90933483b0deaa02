import { useController, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '../../components/Avatar';
import { PhotoButtons } from '../../components/PhotoButtons';
import { colors, spacing } from '../../theme';

/** Edits the form's `photo`, and previews the initial of its `nickname` without one. */
export function AvatarField({ control }) {
  const { field: photo } = useController({ control, name: 'photo' });
  const nickname = useWatch({ control, name: 'nickname' });
  return (
    <View style={styles.field}>
      <Avatar
        hasGlow
        size={84}
        color={colors.accent}
        player={{ nickname, avatarKey: photo.value?.key }}
        photoUri={photo.value?.uri}
      />
      <PhotoButtons photo={photo.value} onChange={photo.onChange} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { alignItems: 'center', gap: spacing.md },
});
