import { StyleSheet, View } from 'react-native';

import { colors, layout, radius, spacing } from '../theme';
import { Text } from './Text';

/** A count on the top right corner of its parent, whose own label must include it. */
export function CountBadge({ value, color = colors.venue }) {
  if (!value) return null;
  return (
    <View aria-hidden style={[styles.badge, { backgroundColor: color }]}>
      <Text variant="tag" color={colors.background} allowFontScaling={false}>
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    ...layout.center,
    position: 'absolute',
    top: -spacing.xs,
    right: -spacing.sm,
    minWidth: 17,
    height: 17,
    paddingHorizontal: spacing.xs,
    borderRadius: radius.pill,
    pointerEvents: 'none',
  },
});
