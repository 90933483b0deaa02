import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '../../components/Avatar';
import { ListRow } from '../../components/ListRow';
import { Caption, Text } from '../../components/Text';
import { formatPlayerName } from '../../lib/formatPlayerName';
import { formatNumber, formatWinRate } from '../../lib/formatStats';
import { joinDetails } from '../../lib/joinDetails';
import { colors, createTint, layout, radius, spacing } from '../../theme';
import { formatRowLabel, getRowPlayer } from './rankRows';

/** `rank` is undefined while it is being counted. `note` replaces the win-loss record. */
export function RankRow({ row, rank, isOwn, note, onPress }) {
  const { t } = useTranslation();
  const rankText = rank ? formatNumber(rank) : '—';
  return (
    <ListRow
      label={joinDetails(formatRowLabel(row, rankText, isOwn), note)}
      leading={
        <View style={layout.row}>
          <Text
            variant="label"
            color={isOwn ? colors.accent : colors.foregroundTertiary}
            align="center"
            style={styles.rank}
          >
            {rankText}
          </Text>
          <Avatar player={getRowPlayer(row)} size={36} isOwn={isOwn} />
        </View>
      }
      title={formatPlayerName(row, isOwn)}
      subtitle={note ? <Caption color={colors.accent}>{note}</Caption> : t('stats.record', row)}
      trailing={
        <View style={styles.figures}>
          <Text variant="heading">{formatNumber(row.points)}</Text>
          <Caption>{t('ranks.winRate', { winRate: formatWinRate(row) })}</Caption>
        </View>
      }
      onPress={() => onPress(row)}
      style={[styles.row, isOwn && styles.ownRow]}
    />
  );
}

const styles = StyleSheet.create({
  row: {
    marginHorizontal: spacing.gutter,
    paddingHorizontal: spacing.sm,
    borderColor: colors.transparent,
    borderBottomColor: colors.border,
    borderWidth: 1,
  },
  ownRow: {
    backgroundColor: createTint(colors.accent, 0.12),
    borderColor: colors.accent,
    borderBottomColor: colors.accent,
    borderRadius: radius.card,
  },
  rank: { minWidth: 24 },
  figures: { alignItems: 'flex-end' },
});
