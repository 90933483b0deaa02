import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { GenerationFilter } from '../../components/GenerationFilter';
import { QueryState } from '../../components/QueryState';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { ListSkeleton } from '../../components/Skeleton';
import { TabHeader } from '../../components/TabHeader';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { useIsVisible } from '../../hooks/useIsVisible';
import { useLocationAccess } from '../../queries/useLocationAccess';
import { useNearby } from '../../queries/useNearby';
import { useAccount } from '../../queries/useProfile';
import { updateSettings, useSettingsStore } from '../../store/settingsStore';
import { MyBattlesButton } from '../battle/myBattles/MyBattlesLinks';
import { getNearbyBlocker } from './access/getNearbyBlocker';
import { LocationBlocked } from './access/LocationBlocked';
import { NearbyIntroduction } from './access/NearbyIntroduction';
import { createNearbyItems } from './nearbyItems';
import { NearbyNotice } from './NearbyNotice';
import { NearbyResults } from './NearbyResults';

function NearbySearch({ isPrecise }) {
  const { t } = useTranslation();
  const mode = useSettingsStore((state) => state.nearbyMode);
  const generation = useSettingsStore((state) => state.nearbyGeneration);
  const isNarrow = useIsNarrow();
  const nearby = useNearby({ isEnabled: useIsVisible() });
  const result = nearby.data;
  const items = useMemo(
    () => (result ? createNearbyItems(result, generation) : null),
    [result, generation],
  );

  function getSubtitle() {
    if (!items) return t(nearby.isFetching ? 'nearby.searching' : 'nearby.noPosition');
    const summaryKey = isNarrow ? 'nearby.shortSummary' : 'nearby.summary';
    return t(result.isTruncated ? 'nearby.truncatedSummary' : summaryKey, {
      playerCount: items.players.length,
      venueCount: items.venues.length,
    });
  }

  const header = (
    <TabHeader title={t('nearby.title')} subtitle={getSubtitle()}>
      <SegmentedControl
        isCompact
        label={t('nearby.modeLabel')}
        options={[
          { value: 'RADAR', icon: 'radar', label: t('nearby.modes.RADAR') },
          { value: 'MAP', icon: 'map', label: t('nearby.modes.MAP') },
        ]}
        value={mode}
        onChange={(nearbyMode) => updateSettings({ nearbyMode })}
      />
    </TabHeader>
  );

  return (
    <Screen header={header}>
      {result && <NearbyNotice nearby={nearby} isPrecise={isPrecise} />}
      <GenerationFilter
        hasAllOption
        value={generation}
        onChange={(nearbyGeneration) => updateSettings({ nearbyGeneration })}
      />
      <NearbyResults nearby={nearby} items={items} mode={mode} />
    </Screen>
  );
}

export function NearbyScreen() {
  const { t } = useTranslation();
  const account = useAccount();
  const accessQuery = useLocationAccess();
  const locationAccess = accessQuery.data;
  const blocker = getNearbyBlocker({ account: account.data, locationAccess });

  function renderBlocker() {
    if (blocker === 'INTRODUCTION') return <NearbyIntroduction />;
    if (blocker !== 'LOADING') return <LocationBlocked blocker={blocker} />;
    return (
      <QueryState
        query={account.data ? accessQuery : account}
        skeleton={<ListSkeleton heroHeight={320} rowCount={3} />}
      />
    );
  }

  if (!blocker) return <NearbySearch isPrecise={locationAccess.isPrecise} />;
  return (
    <Screen
      header={
        <TabHeader title={t('nearby.title')} subtitle={t('nearby.noPosition')}>
          <MyBattlesButton />
        </TabHeader>
      }
    >
      {renderBlocker()}
    </Screen>
  );
}
