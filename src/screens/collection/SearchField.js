import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';

import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { TEXT_INPUT_PROPS } from '../../components/TextField';
import { colors, fontFamily, layout, radius, sizes, spacing, typography } from '../../theme';

export function SearchField({ value, onChange }) {
  const { t } = useTranslation();
  return (
    <View style={styles.field}>
      <Icon name="search" size={18} color={colors.foregroundTertiary} />
      <TextInput
        {...TEXT_INPUT_PROPS}
        aria-label={t('collection.search')}
        placeholder={t('collection.search')}
        value={value}
        onChangeText={onChange}
        autoCapitalize="none"
        returnKeyType="search"
        style={styles.input}
      />
      {value !== '' && (
        <IconButton
          icon="close"
          iconSize={18}
          label={t('collection.clearSearch')}
          onPress={() => onChange('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    ...layout.row,
    marginHorizontal: spacing.gutter,
    marginVertical: spacing.xs,
    paddingLeft: spacing.md,
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderRadius: radius.control,
    borderWidth: 1,
  },
  input: {
    ...typography.input,
    flex: 1,
    minWidth: 0,
    fontFamily,
    minHeight: sizes.touchTarget,
    color: colors.foreground,
  },
});
