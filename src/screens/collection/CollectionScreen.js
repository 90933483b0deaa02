import { MAX_TOPS_PER_PLAYER } from '@gatuo/functions/domain';
import { useTranslation } from 'react-i18next';

import { generationImages } from '../../assets/artwork';
import { Button } from '../../components/Button';
import { CachedDataNotice } from '../../components/CachedDataNotice';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { QueryState } from '../../components/QueryState';
import { Screen } from '../../components/Screen';
import { TabHeader } from '../../components/TabHeader';
import { TopGridSkeleton } from '../../components/TopGridSkeleton';
import { useIsOnline } from '../../hooks/useIsOnline';
import { countTopsByGeneration } from '../../lib/tops';
import { usePendingEdits, useRefusedEdits } from '../../queries/topEdits/TopSyncProvider';
import { useOwnTops } from '../../queries/useOwnTops';
import { showToast } from '../../store/toastStore';
import { generationColors } from '../../theme';
import { CollectionGrid } from './CollectionGrid';
import { RefusedEditsNotice } from './RefusedEditsNotice';

export function CollectionScreen({ navigation }) {
  const { t } = useTranslation();
  const ownTops = useOwnTops();
  const pendingEditCount = usePendingEdits().length;
  const refusedEdits = useRefusedEdits();
  const isOnline = useIsOnline();
  const tops = ownTops.data;

  function addTop() {
    if (tops.length < MAX_TOPS_PER_PLAYER) {
      navigation.navigate('TopForm');
      return;
    }
    showToast({
      tone: 'warning',
      title: t('collection.limitTitle'),
      message: t('collection.limitMessage', { maxTopCount: MAX_TOPS_PER_PLAYER }),
    });
  }

  function getSubtitle() {
    if (!tops) return t(ownTops.isFetching ? 'common.loading' : 'collection.notLoaded');
    if (!isOnline && pendingEditCount > 0)
      return t('collection.pendingEdits', { editCount: pendingEditCount });
    if (tops.length === 0) return t('collection.emptySummary');
    const generationCount = Object.keys(countTopsByGeneration(tops)).length;
    return t('collection.summary', { topCount: tops.length, generationCount });
  }

  function renderContent() {
    if (!tops) return <QueryState query={ownTops} skeleton={<TopGridSkeleton />} />;
    if (tops.length > 0)
      return <CollectionGrid tops={tops} onAddTop={addTop} onRefresh={ownTops.refetch} />;
    return (
      <EmptyState
        image={generationImages.X}
        color={generationColors.X}
        title={t('collection.emptyTitle')}
        message={t('collection.emptyMessage')}
      >
        <Button icon="add" label={t('collection.add')} onPress={addTop} />
      </EmptyState>
    );
  }

  const header = (
    <TabHeader title={t('collection.title')} subtitle={getSubtitle()}>
      {tops?.length > 0 && (
        <IconButton variant="primary" icon="add" label={t('collection.add')} onPress={addTop} />
      )}
    </TabHeader>
  );

  return (
    <Screen header={header}>
      <CachedDataNotice updatedAt={ownTops.dataUpdatedAt} />
      {refusedEdits.length > 0 && <RefusedEditsNotice edits={refusedEdits} />}
      {renderContent()}
    </Screen>
  );
}
