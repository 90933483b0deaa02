import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import { NextPageState } from '../../components/NextPageState';
import { PullToRefresh } from '../../components/PullToRefresh';
import { QueryState } from '../../components/QueryState';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { TopGrid } from '../../components/TopGrid';
import { TopGridSkeleton } from '../../components/TopGridSkeleton';
import { usePlayerTops } from '../../queries/usePlayer';

/** Another player's collection, read-only. */
export function PlayerCollectionScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { playerId, nickname } = route.params;
  const tops = usePlayerTops(playerId);
  const openTop = useCallback((top) => navigation.navigate('PlayerTop', { top }), [navigation]);

  return (
    <Screen
      hasBottomInset
      header={<ScreenHeader title={t('player.collectionTitle', { nickname })} />}
    >
      {tops.data ? (
        <TopGrid
          tops={tops.data}
          onOpenTop={openTop}
          onEndReached={tops.loadMore}
          refreshControl={<PullToRefresh onRefresh={tops.refetch} />}
          ListEmptyComponent={<EmptyState isInline icon="grid" title={t('player.noTops')} />}
          ListFooterComponent={<NextPageState nextPage={tops.nextPage} />}
        />
      ) : (
        <QueryState query={tops} skeleton={<TopGridSkeleton />} />
      )}
    </Screen>
  );
}
