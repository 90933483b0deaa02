import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, layout } from '../theme';
import { Button } from './Button';
import { IconButton } from './IconButton';
import { usePhotoPicker } from './usePhotoPicker';

const SOURCE_ICONS = { camera: 'camera', library: 'image' };

/** Takes, chooses or removes `photo`. `onChange` receives `{ key, uri }` or null. */
export function PhotoButtons({ photo, onChange }) {
  const { t } = useTranslation();
  const { pickPhoto, busySourceName, permissionSheet } = usePhotoPicker(onChange);
  return (
    <View style={styles.buttons}>
      {Object.entries(SOURCE_ICONS).map(([sourceName, icon]) => (
        <Button
          key={sourceName}
          isCompact
          variant="secondary"
          icon={icon}
          label={t(`photo.${sourceName}`)}
          isBusy={busySourceName === sourceName}
          onPress={() => pickPhoto(sourceName)}
        />
      ))}
      {photo && (
        <IconButton
          variant="outlined"
          icon="delete"
          iconSize={18}
          color={colors.foregroundSecondary}
          label={t('photo.remove')}
          onPress={() => onChange(null)}
        />
      )}
      {permissionSheet}
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { ...layout.row, flexWrap: 'wrap', justifyContent: 'center' },
});
