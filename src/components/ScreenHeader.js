import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, layout, radius, sizes, spacing } from '../theme';
import { IconButton } from './IconButton';
import { Text } from './Text';

/** The header of a stack screen. `action` is one icon button at the right. */
export function ScreenHeader({ title, action, hasBackButton = true }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      <View style={styles.side}>
        {hasBackButton && (
          <IconButton icon="back" label={t('common.back')} onPress={() => navigation.goBack()} />
        )}
      </View>
      <View style={styles.title}>
        <Text role="heading" variant="heading" numberOfLines={1}>
          {title}
        </Text>
        <View style={styles.underline} />
      </View>
      <View style={styles.side}>{action}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { ...layout.row, minHeight: 56, paddingHorizontal: spacing.sm },
  side: { width: sizes.touchTarget },
  title: { flex: 1, alignItems: 'center', gap: spacing.xs },
  underline: { width: 28, height: 2, borderRadius: radius.pill, backgroundColor: colors.accent },
});
