import { Text as NativeText, StyleSheet } from 'react-native';

import { colors, fontFamily, MAX_FONT_SCALE, typography } from '../theme';

export function Text({ variant = 'body', color = colors.foreground, align, style, ...textProps }) {
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[styles.base, typography[variant], { color, textAlign: align }, style]}
      {...textProps}
    />
  );
}

export function Caption(textProps) {
  return <Text variant="caption" color={colors.foregroundTertiary} {...textProps} />;
}

const styles = StyleSheet.create({
  base: { fontFamily, fontVariant: ['tabular-nums'], includeFontPadding: false },
});
