import { calculateWinPoints } from '@gatuo/functions/domain';
import { useId } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, LinearGradient, Path, Stop } from 'react-native-svg';

import { Card } from '../../../components/Card';
import { Caption, Text } from '../../../components/Text';
import { useLayoutSize } from '../../../hooks/useLayoutSize';
import { formatPointChange } from '../../../lib/formatStats';
import { colors, generationColors, layout, spacing } from '../../../theme';

const CHART_HEIGHT = 52;
const DOT_RADIUS = 3.5;

function TrendChart({ values, color, width }) {
  const gradientId = useId();
  const minValue = Math.min(...values);
  const valueRange = Math.max(...values) - minValue || 1;
  const points = values.map((value, valueIndex) => [
    (valueIndex / (values.length - 1)) * (width - DOT_RADIUS),
    DOT_RADIUS + (1 - (value - minValue) / valueRange) * (CHART_HEIGHT - 2 * DOT_RADIUS),
  ]);
  const linePath = `M${points.join('L')}`;
  const [lastX, lastY] = points[points.length - 1];
  return (
    <Svg width={width} height={CHART_HEIGHT}>
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={color} stopOpacity={0.35} />
          <Stop offset="1" stopColor={color} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      <Path d={`${linePath}V${CHART_HEIGHT}H0Z`} fill={`url(#${gradientId})`} />
      <Path d={linePath} fill="none" stroke={color} strokeWidth={2} strokeLinejoin="round" />
      <Circle cx={lastX} cy={lastY} r={DOT_RADIUS} fill={colors.foreground} />
    </Svg>
  );
}

export function TrendCard({ stats }) {
  const { t } = useTranslation();
  const [chartSize, onChartLayout] = useLayoutSize();
  const { pointsTrend, points, generation, streak } = stats;
  return (
    <View style={layout.columns}>
      <Card
        accessible
        role="img"
        aria-label={t('stats.trendLabel', { firstPoints: pointsTrend[0], lastPoints: points })}
        style={styles.trend}
      >
        <View style={styles.trendHeader}>
          <Caption color={colors.foregroundSecondary}>{t('stats.trend')}</Caption>
          <Caption>{t('stats.trendRange', { matchCount: pointsTrend.length - 1 })}</Caption>
        </View>
        <View style={styles.chart} onLayout={onChartLayout}>
          {chartSize && (
            <TrendChart
              values={pointsTrend}
              color={generationColors[generation]}
              width={chartSize.width}
            />
          )}
        </View>
      </Card>
      <Card accessible style={layout.center}>
        <Text variant="title" color={colors.accent}>
          {formatPointChange(calculateWinPoints(streak))}
        </Text>
        <Caption color={colors.foregroundSecondary}>{t('stats.nextWin')}</Caption>
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  trend: { flex: 1, gap: spacing.xs },
  trendHeader: { ...layout.row, flexWrap: 'wrap', justifyContent: 'space-between' },
  chart: { height: CHART_HEIGHT, overflow: 'hidden' },
});
