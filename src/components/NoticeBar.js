import { StyleSheet, View } from 'react-native';

import { colors, createTint, layout, radius, sizes, spacing } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A full-width status line. `action` is `{ label, onPress }`. */
export function NoticeBar({ icon, message, action, color = colors.warning, isRounded = false }) {
  return (
    <View
      role="status"
      aria-live="polite"
      style={[styles.bar, { backgroundColor: createTint(color) }, isRounded && styles.rounded]}
    >
      <Icon name={icon} size={16} color={color} />
      <Text variant="caption" color={color} style={styles.message}>
        {message}
      </Text>
      {action && (
        <Touchable label={action.label} onPress={action.onPress} style={styles.action}>
          <Text variant="caption" style={styles.actionLabel}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { ...layout.row, justifyContent: 'center', paddingHorizontal: spacing.gutter },
  rounded: {
    justifyContent: 'flex-start',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radius.control,
  },
  message: { flexShrink: 1, paddingVertical: spacing.sm - 2 },
  action: { justifyContent: 'center', minHeight: sizes.touchTarget, marginLeft: 'auto' },
  actionLabel: { fontWeight: '700', textDecorationLine: 'underline' },
});
