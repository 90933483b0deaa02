import { StyleSheet, View } from 'react-native';

import { colors, createTint, layout, radius, sizes, spacing } from '../theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

function getChipColors(isSelected, color) {
  if (!isSelected) {
    return { fill: colors.surface, border: colors.border, text: colors.foregroundSecondary };
  }
  if (color) return { fill: createTint(color), border: color, text: color };
  return { fill: colors.foreground, border: colors.foreground, text: colors.background };
}

/** One option of a radio group. `color` marks it with a dot, or with its `count` if it has one. */
export function Chip({ label, count, color, isSelected, onPress }) {
  const { fill, border, text } = getChipColors(isSelected, color);
  const hasCount = count !== undefined;
  return (
    <Touchable
      role="radio"
      label={hasCount ? `${label} ${count}` : label}
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.touchTarget}
    >
      <View style={[styles.pill, { backgroundColor: fill, borderColor: border }]}>
        {color && !hasCount && <View style={[styles.dot, { backgroundColor: color }]} />}
        <Text variant="control" color={text} style={isSelected && styles.selectedLabel}>
          {label}
        </Text>
        {hasCount && (
          <Text variant="tag" color={color}>
            {count}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  touchTarget: {
    flexGrow: 1,
    justifyContent: 'center',
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
  },
  pill: {
    ...layout.tightRow,
    justifyContent: 'center',
    minHeight: 36,
    paddingHorizontal: spacing.xs + 1,
    borderRadius: radius.pill,
    borderWidth: 1,
  },
  dot: { width: 6, height: 6, borderRadius: radius.pill },
  selectedLabel: { fontWeight: '700' },
});
