import { StyleSheet } from 'react-native';

import { colors, layout, radius, sizes } from '../theme';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** `variant` is 'plain', 'outlined' or 'primary'. */
export function IconButton({
  icon,
  iconSize = 22,
  variant = 'plain',
  color,
  style,
  ...touchableProps
}) {
  const iconColor = variant === 'primary' ? colors.background : color;
  return (
    <Touchable style={[styles.button, styles[variant], style]} {...touchableProps}>
      <Icon name={icon} size={iconSize} color={iconColor} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    ...layout.center,
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radius.pill,
  },
  outlined: { backgroundColor: colors.surface, borderColor: colors.border, borderWidth: 1 },
  primary: { backgroundColor: colors.accent },
});
