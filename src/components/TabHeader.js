import { StyleSheet, View } from 'react-native';

import { colors, layout, radius, spacing } from '../theme';
import { Caption, Text } from './Text';

/** The header of a tab, with its controls as `children`. `isLive` adds a status dot. */
export function TabHeader({ title, subtitle, isLive = false, children }) {
  return (
    <View style={styles.header}>
      <View style={layout.fill}>
        <Text role="heading" variant="title">
          {title}
        </Text>
        <View style={layout.tightRow}>
          {isLive && <View style={styles.liveDot} />}
          <Caption style={layout.shrink}>{subtitle}</Caption>
        </View>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { ...layout.row, paddingHorizontal: spacing.gutter, paddingVertical: spacing.sm },
  liveDot: { width: 8, height: 8, borderRadius: radius.pill, backgroundColor: colors.accent },
});
