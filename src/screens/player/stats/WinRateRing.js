import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { Caption, Text } from '../../../components/Text';
import { formatWinRate } from '../../../lib/formatStats';
import { colors, layout } from '../../../theme';

const RING_SIZE = 84;
const RING_WIDTH = 7;
const RING_RADIUS = (RING_SIZE - RING_WIDTH) / 2;
const RING_LENGTH = 2 * Math.PI * RING_RADIUS;
const CIRCLE_PROPS = {
  cx: RING_SIZE / 2,
  cy: RING_SIZE / 2,
  r: RING_RADIUS,
  strokeWidth: RING_WIDTH,
};

export function WinRateRing({ stats, color }) {
  const { t } = useTranslation();
  return (
    <View accessible style={styles.container}>
      <View style={styles.ring}>
        <Svg width={RING_SIZE} height={RING_SIZE} fill="none">
          <Circle {...CIRCLE_PROPS} stroke={colors.border} />
          {stats.wins > 0 && (
            <Circle
              {...CIRCLE_PROPS}
              stroke={color}
              strokeLinecap="round"
              strokeDasharray={[RING_LENGTH * stats.winRate, RING_LENGTH]}
            />
          )}
        </Svg>
      </View>
      <Text variant="heading" allowFontScaling={false}>
        {formatWinRate(stats)}
      </Text>
      <Caption allowFontScaling={false}>{t('stats.winRate')}</Caption>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { ...layout.center, width: RING_SIZE, height: RING_SIZE },
  // An SVG circle starts at three o'clock.
  ring: { ...layout.overlay, transform: [{ rotate: '-90deg' }] },
});
