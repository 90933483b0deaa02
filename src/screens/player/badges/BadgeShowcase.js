import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withSpring,
} from 'react-native-reanimated';

import { BadgeImage } from '../../../components/BadgeImage';
import { Dial } from '../../../components/Dial';
import { Glow } from '../../../components/Glow';
import { Text } from '../../../components/Text';
import { badgeColors, colors, layout, spacing } from '../../../theme';

const STAGE_SIZE = 176;
const BADGE_SIZE = 112;
// Starts once the sheet has slid in.
const UNLOCK_DELAY_MS = 200;

/** A large badge with its name and rule. `isUnlocking` turns it from locked to earned. */
export function BadgeShowcase({ code, isEarned, isUnlocking = false, children }) {
  const { t } = useTranslation();
  const color = isEarned ? badgeColors[code] : colors.foregroundTertiary;
  const progress = useSharedValue(isUnlocking ? 0 : 1);
  useEffect(() => {
    progress.set(withDelay(UNLOCK_DELAY_MS, withSpring(1, { duration: 700, dampingRatio: 0.55 })));
  }, [progress]);
  const unlockStyle = useAnimatedStyle(() => ({
    opacity: Math.min(1, progress.get()),
    transform: [{ scale: progress.get() }, { rotate: `${(progress.get() - 1) * 120}deg` }],
  }));

  return (
    <View style={styles.showcase}>
      <View style={styles.stage}>
        <BadgeImage code={code} isEarned={false} size={BADGE_SIZE} />
        {isEarned && (
          <Animated.View style={[layout.overlay, layout.center, unlockStyle]}>
            <Glow color={color} opacity={0.5} />
            <Dial size={STAGE_SIZE} color={color} ringRatios={[]} />
            <BadgeImage code={code} size={BADGE_SIZE} />
          </Animated.View>
        )}
      </View>
      <Text variant="title">{t(`badges.names.${code}`)}</Text>
      <Text color={colors.foregroundSecondary} align="center">
        {t(`badges.descriptions.${code}`)}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  showcase: { alignItems: 'center', gap: spacing.xs },
  stage: { ...layout.center, width: STAGE_SIZE, height: STAGE_SIZE },
});
