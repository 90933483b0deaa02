import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BadgeImage } from '../../../components/BadgeImage';
import { Card } from '../../../components/Card';
import { Divider } from '../../../components/Divider';
import { Caption, Text } from '../../../components/Text';
import { formatNumber, formatPointChange } from '../../../lib/formatStats';
import { useRank } from '../../../queries/useLeaderboard';
import { usePlayerStats } from '../../../queries/usePlayer';
import { badgeColors, colors, layout, spacing } from '../../../theme';
import { useRoom } from '../room/RoomContext';

function NewBadgeCard({ code }) {
  const { t } = useTranslation();
  return (
    <Card accessible tintColor={badgeColors[code]} style={layout.wideRow}>
      <BadgeImage code={code} size={56} />
      <View style={layout.fill}>
        <Text variant="tag" color={badgeColors[code]}>
          {t('badges.celebration')}
        </Text>
        <Text variant="heading">{t(`badges.names.${code}`)}</Text>
        <Caption>{t(`badges.descriptions.${code}`)}</Caption>
      </View>
    </Card>
  );
}

export function OutcomeDetails({ outcome }) {
  const { t } = useTranslation();
  const { battle, playerId } = useRoom();
  const stats = usePlayerStats(playerId).data?.find(
    ({ generation }) => generation === battle.generation,
  );
  const rank = useRank(stats, stats?.county);
  const { wins, losses, streakBonusPoints, unscoredCount } = outcome;

  const rows = [
    wins > 0 && [t('outcome.wins', { wins }), formatPointChange(outcome.winPoints)],
    streakBonusPoints > 0 && [t('outcome.streakBonus'), formatPointChange(streakBonusPoints)],
    losses > 0 && [t('outcome.losses', { losses }), formatPointChange(outcome.lossPoints)],
    unscoredCount > 0 && [
      t('outcome.unscored'),
      t('outcome.unscoredValue', { matchCount: unscoredCount }),
    ],
    outcome.streak > 0 && [
      t('outcome.streak'),
      t('outcome.streakValue', { streak: outcome.streak }),
    ],
    stats && [
      t('outcome.rank', { county: t(`counties.${stats.county}`) }),
      rank ? t('ranks.position', { rank: formatNumber(rank) }) : '—',
    ],
  ].filter(Boolean);

  return (
    <>
      <Card bracketColor={wins > losses ? colors.accent : colors.borderStrong} style={styles.card}>
        {rows.map(([label, value], rowIndex) => (
          <Fragment key={label}>
            {rowIndex > 0 && <Divider />}
            <View accessible style={styles.row}>
              <Text color={colors.foregroundSecondary} style={layout.fill}>
                {label}
              </Text>
              <Text variant="label">{value}</Text>
            </View>
          </Fragment>
        ))}
      </Card>
      {outcome.newBadgeCodes.map((code) => (
        <NewBadgeCard key={code} code={code} />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: spacing.lg, paddingVertical: 0 },
  row: { ...layout.row, paddingVertical: spacing.md },
});
