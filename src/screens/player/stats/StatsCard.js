import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../../components/Card';
import { Divider } from '../../../components/Divider';
import { RollingNumber } from '../../../components/RollingNumber';
import { Caption, Text } from '../../../components/Text';
import { formatNumber } from '../../../lib/formatStats';
import { useRank } from '../../../queries/useLeaderboard';
import { colors, generationColors, layout, spacing, typography } from '../../../theme';
import { ResultMark } from '../ResultMark';
import { WinRateRing } from './WinRateRing';

function Figure({ label, value, color }) {
  return (
    <View accessible role="group" aria-label={`${label} ${value}`} style={styles.figure}>
      <Text variant="subtitle" color={color}>
        {formatNumber(value)}
      </Text>
      <Caption numberOfLines={1} adjustsFontSizeToFit>
        {label}
      </Caption>
    </View>
  );
}

function Ranks({ stats }) {
  const { t } = useTranslation();
  const countyRank = useRank(stats, stats.county);
  const nationalRank = useRank(stats, null);
  const formatRank = (area, rank) => rank && t('stats.rank', { area, rank: formatNumber(rank) });
  return (
    <View style={styles.ranks}>
      <Caption color={colors.foregroundSecondary}>
        {formatRank(t(`counties.${stats.county}`), countyRank)}
      </Caption>
      <Caption color={colors.foregroundSecondary}>
        {formatRank(t('ranks.national'), nationalRank)}
      </Caption>
    </View>
  );
}

export function StatsCard({ stats }) {
  const { t } = useTranslation();
  const color = generationColors[stats.generation];
  return (
    <Card tintColor={color} bracketColor={color} style={styles.card}>
      <View style={layout.row}>
        <View style={layout.fill}>
          <Text variant="tag" color={color}>
            {t(`stats.pointsTitles.${stats.generation}`)}
          </Text>
          <RollingNumber text={formatNumber(stats.points)} />
          <Ranks stats={stats} />
        </View>
        <WinRateRing stats={stats} color={color} />
      </View>
      <Divider />
      <View style={layout.columns}>
        <Figure label={t('stats.win')} value={stats.wins} />
        <Figure label={t('stats.loss')} value={stats.losses} />
        <Figure
          label={t('stats.streak')}
          value={stats.streak}
          color={stats.streak > 0 ? color : undefined}
        />
        <Figure label={t('stats.bestStreak')} value={stats.bestStreak} />
      </View>
      <View accessible style={styles.recent}>
        <Caption>{t('stats.recent')}</Caption>
        <View style={styles.results}>
          {stats.recentResults.map((isWin, resultIndex) => (
            <ResultMark key={resultIndex} isWin={isWin} size={21} />
          ))}
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: spacing.lg },
  // The minimum height keeps the card still while the ranks load.
  ranks: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    minHeight: typography.caption.lineHeight,
  },
  figure: { flex: 1, alignItems: 'center' },
  recent: { ...layout.row, flexWrap: 'wrap', justifyContent: 'space-between' },
  results: { flexDirection: 'row', gap: spacing.xs },
});
