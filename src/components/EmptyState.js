import { Image } from 'expo-image';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { colors, createTint, layout, radius, spacing } from '../theme';
import { Dial } from './Dial';
import { Glow } from './Glow';
import { Icon } from './Icon';
import { Text } from './Text';

// On a screen this short, an inline illustration would push the explanation out of view.
const SHORT_SCREEN_HEIGHT = 640;

function Illustration({ size, icon, image, color }) {
  const ringSize = size * 0.34;
  return (
    <View style={[layout.center, { width: size, height: size }]}>
      <Glow color={color} opacity={0.16} />
      <Dial size={size} color={colors.foregroundTertiary} ringRatios={[0.52, 0.76]} />
      {image ? (
        <Image source={image} style={{ width: size * 0.56, height: size * 0.56 }} />
      ) : (
        <View
          style={[
            styles.iconRing,
            { width: ringSize, height: ringSize, borderColor: color },
            { backgroundColor: createTint(color, 0.08) },
          ]}
        >
          <Icon name={icon} size={ringSize * 0.48} color={color} />
        </View>
      )}
    </View>
  );
}

/**
 * An illustration (`icon` or `image`), an explanation, and actions as `children`. It fills and
 * scrolls its parent; `isInline` makes it a smaller part of other scrolling content.
 */
export function EmptyState({
  icon,
  image,
  color = colors.accent,
  title,
  message,
  isInline,
  children,
}) {
  const { height } = useWindowDimensions();
  const illustrationSize = isInline ? 124 : Math.min(240, Math.max(112, (height - 360) * 0.5));
  const hasIllustration = !isInline || height > SHORT_SCREEN_HEIGHT;
  const content = (
    <View style={[styles.content, isInline && styles.inlineContent]}>
      {hasIllustration && (
        <Illustration size={illustrationSize} icon={icon} image={image} color={color} />
      )}
      <View style={styles.texts}>
        <Text role="heading" variant={isInline ? 'heading' : 'subtitle'} align="center">
          {title}
        </Text>
        {message && (
          <Text color={colors.foregroundSecondary} align="center">
            {message}
          </Text>
        )}
      </View>
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
  if (isInline) return content;
  return <ScrollView contentContainerStyle={styles.scrollContent}>{content}</ScrollView>;
}

const styles = StyleSheet.create({
  scrollContent: { flexGrow: 1, justifyContent: 'center' },
  content: { alignItems: 'center', gap: spacing.lg, padding: spacing.lg },
  inlineContent: { gap: spacing.md, padding: spacing.sm },
  iconRing: { ...layout.center, borderRadius: radius.pill, borderWidth: 1.5 },
  texts: { gap: spacing.xs + 2 },
  actions: { gap: spacing.sm, width: '100%', maxWidth: 320 },
});
