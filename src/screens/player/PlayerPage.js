import { useScrollToTop } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CachedDataNotice } from '../../components/CachedDataNotice';
import { InsetDivider } from '../../components/Divider';
import { EmptyState } from '../../components/EmptyState';
import { NextPageState } from '../../components/NextPageState';
import { PullToRefresh } from '../../components/PullToRefresh';
import { QueryState } from '../../components/QueryState';
import { Section } from '../../components/Section';
import { ListSkeleton } from '../../components/Skeleton';
import { useMatchInvalidation } from '../../queries/useMatchInvalidation';
import { useBadges, useHistory, useIsOwnPlayer, usePlayerStats } from '../../queries/usePlayer';
import { useRefetchActiveQueries } from '../../queries/useRefetchActiveQueries';
import { layout, spacing } from '../../theme';
import { MyBattlesCard } from '../battle/myBattles/MyBattlesLinks';
import { BadgeSection } from './badges/BadgeSection';
import { CollectionPreview, OwnCollectionPreview } from './CollectionPreview';
import { HeadToHeadCard } from './HeadToHeadCard';
import { HistoryRow } from './HistoryRow';
import { ProfileHeader } from './ProfileHeader';
import { GenerationStats } from './stats/GenerationStats';

function Overview({ player, headerAction }) {
  const { t } = useTranslation();
  const isOwn = useIsOwnPlayer(player.id);
  const stats = usePlayerStats(player.id);
  const badges = useBadges(player.id);
  const statsList = stats.data;

  return (
    <View style={styles.overview}>
      <CachedDataNotice updatedAt={stats.dataUpdatedAt} />
      <ProfileHeader player={player} statsList={statsList} isOwn={isOwn} action={headerAction} />
      {isOwn ? <MyBattlesCard /> : <HeadToHeadCard opponent={player} />}
      {statsList && badges.data ? (
        <>
          <GenerationStats player={player} statsList={statsList} isOwn={isOwn} />
          <BadgeSection statsList={statsList} earnedBadges={badges.data} isOwn={isOwn} />
        </>
      ) : (
        <QueryState
          isInline
          query={statsList ? badges : stats}
          skeleton={<ListSkeleton heroHeight={260} rowCount={2} />}
        />
      )}
      {isOwn ? <OwnCollectionPreview /> : <CollectionPreview player={player} />}
      <Section title={t('history.title')} style={layout.gutter} />
    </View>
  );
}

/** The page of any player, including the signed-in one. */
export function PlayerPage({ player, headerAction }) {
  const { t } = useTranslation();
  const refetchActiveQueries = useRefetchActiveQueries();
  const history = useHistory(player.id);
  const listRef = useRef(null);
  useScrollToTop(listRef);
  useMatchInvalidation(player.id);

  return (
    <FlashList
      ref={listRef}
      data={history.data}
      keyExtractor={(match) => match.id}
      renderItem={({ item }) => <HistoryRow match={item} />}
      ItemSeparatorComponent={InsetDivider}
      onEndReached={history.loadMore}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
      refreshControl={<PullToRefresh onRefresh={refetchActiveQueries} />}
      ListHeaderComponent={<Overview player={player} headerAction={headerAction} />}
      ListEmptyComponent={
        history.data ? (
          <EmptyState
            isInline
            icon="battle"
            title={t('history.empty')}
            message={t('history.emptyMessage')}
          />
        ) : (
          <QueryState isInline query={history} skeleton={<ListSkeleton rowCount={3} />} />
        )
      }
      ListFooterComponent={<NextPageState nextPage={history.nextPage} />}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: spacing.lg },
  overview: { gap: spacing.sm },
});
