import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { LinearGradient } from 'expo-linear-gradient';
import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CachedDataNotice } from '../../components/CachedDataNotice';
import { EmptyState } from '../../components/EmptyState';
import { FindBattleButton } from '../../components/FindBattleButton';
import { NextPageState } from '../../components/NextPageState';
import { QueryState } from '../../components/QueryState';
import { Caption } from '../../components/Text';
import { useSession } from '../../queries/SessionContext';
import { useLeaderboard } from '../../queries/useLeaderboard';
import { applyOpacity, colors, medalColors, spacing } from '../../theme';
import { LeaderboardSkeleton } from './LeaderboardSkeleton';
import { OwnRankRow } from './OwnRankRow';
import { Podium } from './Podium';
import { RankRow } from './RankRow';
import { createRankItems } from './rankRows';

const VIEWABILITY_CONFIG = { itemVisiblePercentThreshold: 95, minimumViewTime: 0 };
const OWN_ROW_CLEARANCE = 96;

function EmptyLeaderboard({ scope }) {
  const { t } = useTranslation();
  const area = t(scope.county ? `counties.${scope.county}` : 'ranks.national');
  return (
    <EmptyState
      icon="crown"
      color={medalColors.gold}
      title={t('ranks.emptyTitle')}
      message={t('ranks.emptyMessage', { area, generation: t(`generations.${scope.generation}`) })}
    >
      <FindBattleButton />
    </EmptyState>
  );
}

/** `isOwnLeaderboard` says that the signed-in player is ranked in `scope`. */
export function Leaderboard({ scope, isOwnLeaderboard }) {
  const navigation = useNavigation();
  const { t } = useTranslation();
  const { playerId } = useSession();
  const leaderboard = useLeaderboard(scope, { isPersisted: isOwnLeaderboard });
  const rows = leaderboard.data;
  const items = useMemo(() => createRankItems(rows ?? []), [rows]);

  // Indexes rather than rows, because live updates move rows without a scroll.
  const [visibleIndexes, setVisibleIndexes] = useState([0]);
  const handleViewableItemsChanged = useCallback(
    ({ viewableItems }) => setVisibleIndexes(viewableItems.map(({ index }) => index)),
    [],
  );
  const isOwnRowVisible = visibleIndexes.some((itemIndex) =>
    items[itemIndex]?.rows.some((row) => row.playerId === playerId),
  );

  const openPlayer = useCallback(
    (row) => navigation.navigate('Player', { playerId: row.playerId }),
    [navigation],
  );
  const renderItem = useCallback(
    ({ item: { rank, rows: itemRows } }) =>
      rank ? (
        <RankRow
          row={itemRows[0]}
          rank={rank}
          isOwn={itemRows[0].playerId === playerId}
          onPress={openPlayer}
        />
      ) : (
        <Podium rows={itemRows} ownPlayerId={playerId} onPress={openPlayer} />
      ),
    [openPlayer, playerId],
  );

  if (!rows) return <QueryState query={leaderboard} skeleton={<LeaderboardSkeleton />} />;
  if (rows.length === 0) return <EmptyLeaderboard scope={scope} />;
  return (
    <>
      <CachedDataNotice updatedAt={leaderboard.dataUpdatedAt} />
      <FlashList
        data={items}
        keyExtractor={(item) => item.key}
        getItemType={(item) => (item.rank ? 'row' : 'podium')}
        renderItem={renderItem}
        // The default would follow a row that moves, and scroll a new leader out of view.
        maintainVisibleContentPosition={{ disabled: true }}
        viewabilityConfig={VIEWABILITY_CONFIG}
        onViewableItemsChanged={handleViewableItemsChanged}
        onEndReached={leaderboard.loadMore}
        contentContainerStyle={styles.content}
        ListFooterComponent={
          items.length === 1 ? (
            <View style={styles.openRanks}>
              <Caption align="center">{t('ranks.fewPlayers')}</Caption>
              <FindBattleButton />
            </View>
          ) : (
            <NextPageState nextPage={leaderboard.nextPage} />
          )
        }
      />
      {isOwnLeaderboard && !isOwnRowVisible && (
        <LinearGradient
          colors={[applyOpacity(colors.background, 0), colors.background]}
          locations={[0, 0.4]}
          style={styles.ownRow}
        >
          <OwnRankRow scope={scope} rows={rows} playerId={playerId} onPress={openPlayer} />
        </LinearGradient>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: OWN_ROW_CLEARANCE },
  openRanks: { gap: spacing.md, padding: spacing.xl },
  ownRow: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    paddingTop: spacing.xl,
    paddingBottom: spacing.sm,
    pointerEvents: 'box-none',
  },
});
