import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { hideToast, useToastStore } from '../store/toastStore';
import { colors, layout, radius, spacing } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';

const TOAST_DURATION_MS = 4000;
// Clears both the tab bar and a screen's footer.
const BOTTOM_OFFSET = 88;

const TONES = {
  success: { color: colors.accent, icon: 'success' },
  warning: { color: colors.warning, icon: 'warning' },
};

export function ToastHost() {
  const toast = useToastStore((state) => state.toast);
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (!toast) return undefined;
    AccessibilityInfo.announceForAccessibility(toast.title);
    const timer = setTimeout(hideToast, TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  const { title, message, tone = 'success' } = toast;
  const { color, icon } = TONES[tone];
  return (
    <KeyboardStickyView style={[styles.container, { bottom: insets.bottom + BOTTOM_OFFSET }]}>
      <Animated.View
        key={title}
        role="alert"
        entering={FadeInDown.duration(180)}
        style={[styles.toast, { borderColor: color }]}
      >
        <Icon name={toast.icon ?? icon} color={color} />
        <View style={layout.fill}>
          <Text variant="label">{title}</Text>
          {message && (
            <Text variant="caption" color={colors.foregroundSecondary}>
              {message}
            </Text>
          )}
        </View>
      </Animated.View>
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    left: spacing.gutter,
    right: spacing.gutter,
    pointerEvents: 'none',
  },
  toast: {
    ...layout.wideRow,
    padding: spacing.md,
    backgroundColor: colors.surfaceRaised,
    borderRadius: radius.card,
    borderWidth: 1,
  },
});
