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

const getFreeSlotCount = (battle) => battle.maxPlayers - battle.participantCount;

function formatFreeSlots(t, battle) {
  const slotCount = getFreeSlotCount(battle);
  return slotCount > 0 ? t('nearbyMap.freeSlots', { slotCount }) : t('nearbyMap.full');
}

function BattleSummary({ battle }) {
  const { t } = useTranslation();
  return (
    <>
      <Divider />
      <View style={styles.battle}>
        <GenerationTag generation={battle.generation} />
        <Text variant="control" style={layout.fill}>
          {joinDetails(formatBattleTime(battle), t('battle.participantCount', battle))}
        </Text>
        <Text
          variant="tag"
          color={getFreeSlotCount(battle) > 0 ? colors.accent : colors.foregroundTertiary}
        >
          {formatFreeSlots(t, battle)}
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

  const battle = hasOpenBattle(item) && item.openBattles[0];
  const battleLabel =
    battle && joinDetails(t(`generations.${battle.generation}`), formatFreeSlots(t, battle));

  return (
    <Card
      label={joinDetails(formatItemLabel(item), battleLabel)}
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
      {battle && <BattleSummary battle={battle} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.xs },
  battle: { ...layout.row, paddingVertical: spacing.md },
});
