import { StyleSheet, View } from 'react-native';

import { radius, spacing } from '../theme';
import { Text } from './Text';

export function Stamp({ label, color, variant = 'control', style }) {
  return (
    <View style={[styles.stamp, { borderColor: color }, style]}>
      <Text variant={variant} color={color} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  stamp: {
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radius.tag,
    borderStyle: 'dashed',
    borderWidth: 1.5,
    transform: [{ rotate: '-9deg' }],
  },
  label: { fontWeight: '800', letterSpacing: 1 },
});
