import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, layout, spacing } from '../theme';
import { Caption } from './Text';

/** The bar of main actions at the bottom of a screen. `note` explains an unavailable action. */
export function Footer({ note, noteColor = colors.foregroundTertiary, onLayout, children }) {
  const insets = useSafeAreaInsets();
  return (
    <View
      onLayout={onLayout}
      style={[styles.footer, { paddingBottom: insets.bottom + spacing.md }]}
    >
      {note && (
        <Caption color={noteColor} align="center">
          {note}
        </Caption>
      )}
      {children && <View style={layout.columns}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    gap: spacing.sm,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.gutter,
    backgroundColor: colors.background,
    borderTopColor: colors.border,
    borderTopWidth: 1,
  },
});
