import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '../../components/Card';
import { IconLine } from '../../components/IconLine';
import { useRank } from '../../queries/useLeaderboard';
import { usePlayerStats } from '../../queries/usePlayer';
import { spacing } from '../../theme';
import { RankRow } from './RankRow';

/** The signed-in player's row, with a rank that is counted when it is beyond the loaded `rows`. */
export function OwnRankRow({ scope, rows, playerId, onPress }) {
  const { t } = useTranslation();
  const statsList = usePlayerStats(playerId).data;
  const stats = statsList?.find(({ generation }) => generation === scope.generation);
  const rowIndex = rows.findIndex((row) => row.playerId === playerId);
  const countedRank = useRank(rowIndex === -1 ? stats : undefined, scope.county);

  if (!statsList) return null;
  if (!stats) {
    return (
      <Card style={styles.unranked}>
        <IconLine
          icon="trophy"
          text={t('ranks.unranked', { generation: t(`generations.${scope.generation}`) })}
        />
      </Card>
    );
  }

  const pointGap = rowIndex > 0 ? rows[rowIndex - 1].points - stats.points : 0;
  return (
    <RankRow
      isOwn
      row={stats}
      rank={rowIndex === -1 ? countedRank : rowIndex + 1}
      note={pointGap > 0 && t('ranks.gap', { points: pointGap, rank: rowIndex })}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  unranked: { marginHorizontal: spacing.gutter },
});
