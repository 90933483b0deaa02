import { StyleSheet } from 'react-native';

import { colors, createTint, layout, radius, sizes, spacing } from '../theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A boxed option of a radio group, showing `children` above or beside its `label`. */
export function OptionTile({
  label,
  accessibilityLabel = label,
  color = colors.accent,
  isSelected,
  style,
  children,
  ...touchableProps
}) {
  const selectedStyle = { backgroundColor: createTint(color, 0.12), borderColor: color };
  return (
    <Touchable
      role="radio"
      label={accessibilityLabel}
      aria-checked={isSelected}
      style={[styles.tile, isSelected && selectedStyle, style]}
      {...touchableProps}
    >
      {children}
      <Text
        variant="control"
        color={isSelected ? color : colors.foregroundSecondary}
        align="center"
        style={isSelected && styles.selectedLabel}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    ...layout.center,
    gap: spacing.xs,
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.sm,
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderRadius: radius.control,
    borderWidth: 1,
  },
  selectedLabel: { fontWeight: '700' },
});
