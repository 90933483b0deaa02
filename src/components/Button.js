import { ActivityIndicator, StyleSheet } from 'react-native';

import { colors, layout, radius, sizes, spacing } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { fill: colors.accent, border: colors.accent, text: colors.background },
  light: { fill: colors.foreground, border: colors.foreground, text: colors.background },
  destructive: { fill: colors.danger, border: colors.danger, text: colors.background },
  secondary: { fill: colors.surface, border: colors.borderStrong, text: colors.foreground },
  danger: { fill: colors.surface, border: colors.borderStrong, text: colors.danger },
  plain: { fill: colors.transparent, border: colors.transparent, text: colors.foregroundSecondary },
};

const DISABLED_VARIANT = {
  fill: colors.surfaceRaised,
  border: colors.border,
  text: colors.foregroundTertiary,
};

export function Button({
  label,
  accessibilityLabel = label,
  onPress,
  variant = 'primary',
  icon,
  iconColor,
  leading,
  isCompact = false,
  isBusy = false,
  isDisabled = false,
  style,
}) {
  const { fill, border, text } = isDisabled ? DISABLED_VARIANT : VARIANTS[variant];
  return (
    <Touchable
      label={accessibilityLabel}
      aria-busy={isBusy}
      isDisabled={isDisabled || isBusy}
      onPress={onPress}
      style={[
        styles.button,
        isCompact && styles.compact,
        { backgroundColor: fill, borderColor: border },
        style,
      ]}
    >
      {isBusy && <ActivityIndicator color={text} />}
      {!isBusy && leading}
      {!isBusy && icon && <Icon name={icon} size={isCompact ? 16 : 20} color={iconColor ?? text} />}
      <Text
        variant={isCompact ? 'control' : 'heading'}
        color={text}
        align="center"
        style={[layout.shrink, styles.label]}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    ...layout.row,
    justifyContent: 'center',
    minHeight: sizes.button,
    paddingHorizontal: spacing.md,
    borderRadius: radius.control,
    borderWidth: 1,
  },
  compact: { minHeight: sizes.touchTarget, gap: spacing.xs, borderRadius: radius.pill },
  label: { fontWeight: '700' },
});
