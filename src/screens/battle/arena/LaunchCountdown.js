import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';

import { Text } from '../../../components/Text';
import { playSuccessHaptic, playTapHaptic } from '../../../lib/haptics';
import { applyOpacity, colors, layout } from '../../../theme';

const COUNTDOWN_START = 3;
// The interval between the beeps in launch.wav.
const STEP_DURATION_MS = 800;

/** Shows 3, 2, 1, Go Shoot! over its parent, and then calls `onFinish`. */
export function LaunchCountdown({ onFinish }) {
  const { t } = useTranslation();
  const [remainingCount, setRemainingCount] = useState(COUNTDOWN_START);
  const isLaunch = remainingCount === 0;
  const advanceStep = useEffectEvent(() =>
    isLaunch ? onFinish() : setRemainingCount(remainingCount - 1),
  );

  useEffect(() => {
    if (remainingCount === 0) playSuccessHaptic();
    else playTapHaptic();
    const timer = setTimeout(() => advanceStep(), STEP_DURATION_MS);
    return () => clearTimeout(timer);
  }, [remainingCount]);

  return (
    <View aria-live="assertive" style={styles.overlay}>
      <Animated.View key={remainingCount} entering={ZoomIn.duration(160)}>
        <Text
          variant="display"
          color={isLaunch ? colors.accent : colors.foreground}
          allowFontScaling={false}
          style={!isLaunch && styles.digit}
        >
          {isLaunch ? t('arena.goShoot') : remainingCount}
        </Text>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    ...layout.overlay,
    ...layout.center,
    backgroundColor: applyOpacity(colors.background, 0.72),
  },
  digit: { fontSize: 88, lineHeight: 100 },
});
