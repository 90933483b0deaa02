import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../../components/Card';
import { Divider } from '../../../components/Divider';
import { Icon } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import { GenerationTag } from '../../../components/Tag';
import { Text } from '../../../components/Text';
import { formatBattleTime } from '../../../lib/formatBattleTime';
import { joinDetails } from '../../../lib/joinDetails';
import { colors, layout, spacing } from '../../../theme';
import { NearbyItemIcon } from '../NearbyItemIcon';
import { formatItemDistance, formatItemLabel, hasOpenBattle } from '../nearbyItems';

function BattleSummary({ battle }) {
  const { t } = useTranslation();
  const seatCount = battle.maxPlayers - battle.participantCount;
  return (
    <>
      <Divider />
      <View style={styles.battle}>
        <GenerationTag generation={battle.generation} />
        <Text variant="control" style={layout.fill}>
          {joinDetails(formatBattleTime(battle), t('battle.seatCount', battle))}
        </Text>
        <Text variant="tag" color={seatCount > 0 ? colors.accent : colors.foregroundTertiary}>
          {seatCount > 0 ? t('nearbyMap.freeSeats', { seatCount }) : t('nearbyMap.full')}
        </Text>
      </View>
    </>
  );
}

export function SelectionCard({ item, onPress }) {
  const { t } = useTranslation();
  const isPlayer = item.kind === 'PLAYER';
  const detail = isPlayer
    ? t('nearbyMap.approximatePosition')
    : item.reviewCounts.NORMAL > 0 &&
      t('nearbyMap.normalReviews', { reviewCount: item.reviewCounts.NORMAL });

  return (
    <Card
      label={formatItemLabel(item)}
      bracketColor={item.color}
      onPress={() => onPress(item)}
      style={styles.card}
    >
      <ListRow
        leading={<NearbyItemIcon item={item} size={44} />}
        title={isPlayer ? item.nickname : item.name}
        subtitle={joinDetails(formatItemDistance(item), detail)}
        trailing={<Icon name="forward" color={colors.foregroundTertiary} />}
      />
      {hasOpenBattle(item) && <BattleSummary battle={item.openBattles[0]} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.xs },
  battle: { ...layout.row, paddingVertical: spacing.md },
});
