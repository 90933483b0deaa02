import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { useLoopProgress } from '../hooks/useLoopProgress';
import { colors, layout, radius, spacing } from '../theme';

const PULSE_PERIOD_MS = 1400;

/** Pulses the `SkeletonBlock`s in `children` as one loading indicator. */
export function Skeleton({ style, children }) {
  const { t } = useTranslation();
  const progress = useLoopProgress(PULSE_PERIOD_MS);
  const pulseStyle = useAnimatedStyle(() => ({
    opacity: 0.75 + 0.25 * Math.cos(progress.get() * 2 * Math.PI),
  }));
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[styles.skeleton, style, pulseStyle]}
    >
      {children}
    </Animated.View>
  );
}

export function SkeletonBlock({ width, height, borderRadius = radius.card, style }) {
  return <View style={[styles.block, { width, height, borderRadius }, style]} />;
}

export function SkeletonRows({ rowCount }) {
  return Array.from({ length: rowCount }, (_, rowIndex) => (
    <View key={rowIndex} style={layout.wideRow}>
      <SkeletonBlock width={40} height={40} borderRadius={radius.pill} />
      <View style={[layout.fill, layout.stack]}>
        <SkeletonBlock width="55%" height={14} />
        <SkeletonBlock width="35%" height={10} />
      </View>
      <SkeletonBlock width={44} height={14} />
    </View>
  ));
}

/** Rows, under a card of `heroHeight` if given. */
export function ListSkeleton({ rowCount = 5, heroHeight, style = layout.content }) {
  return (
    <Skeleton style={style}>
      {heroHeight && <SkeletonBlock height={heroHeight} />}
      <SkeletonRows rowCount={rowCount} />
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.lg, overflow: 'hidden' },
  block: { backgroundColor: colors.surfaceRaised },
});
