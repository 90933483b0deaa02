import { StyleSheet, View } from 'react-native';

import { colors, layout, radius, sizes, spacing } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const SEGMENT_INSET = 3;

/**
 * `options` are `{ value, label, icon?, trailingIcon? }`. Use `isCompact` inside a row: on a phone,
 * growing segments would make the control take the row's whole width.
 */
export function SegmentedControl({ label, options, value, onChange, isCompact = false }) {
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        const color = isSelected ? colors.background : colors.foregroundSecondary;
        return (
          <Touchable
            key={option.value}
            role="radio"
            label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.touchTarget, !isCompact && styles.growing]}
          >
            <View style={[styles.segment, isSelected && styles.selectedSegment]}>
              {option.icon && <Icon name={option.icon} size={16} color={color} />}
              <Text color={color} style={isSelected && styles.selectedLabel}>
                {option.label}
              </Text>
              {option.trailingIcon && <Icon name={option.trailingIcon} size={14} color={color} />}
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderRadius: radius.control,
    borderWidth: 1,
  },
  touchTarget: { minHeight: sizes.touchTarget, padding: SEGMENT_INSET },
  growing: { flexGrow: 1 },
  segment: {
    ...layout.tightRow,
    minHeight: sizes.touchTarget - 2 * SEGMENT_INSET,
    justifyContent: 'center',
    paddingHorizontal: spacing.sm + 2,
    borderRadius: radius.control - SEGMENT_INSET,
  },
  selectedSegment: { backgroundColor: colors.foreground },
  selectedLabel: { fontWeight: '700' },
});
