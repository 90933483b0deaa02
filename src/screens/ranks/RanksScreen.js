import { useEffect, useReducer } from 'react';
import { useTranslation } from 'react-i18next';

import { CountyGrid } from '../../components/CountyGrid';
import { GenerationFilter } from '../../components/GenerationFilter';
import { QueryState } from '../../components/QueryState';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Sheet } from '../../components/Sheet';
import { TabHeader } from '../../components/TabHeader';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useAreListenersConnected } from '../../hooks/useAreListenersConnected';
import { getMainGeneration } from '../../lib/getMainGeneration';
import { useOwnPlayer } from '../../queries/usePlayer';
import { Leaderboard } from './Leaderboard';
import { LeaderboardSkeleton } from './LeaderboardSkeleton';

/** The selection is in the route's params, so that other screens can open a particular leaderboard. */
export function RanksScreen({ navigation, route }) {
  const { t } = useTranslation();
  const isConnected = useAreListenersConnected();
  const countySheet = useDisclosure();
  const ownPlayer = useOwnPlayer();
  const player = ownPlayer.data;

  // Pressing the tab starts at the top again, so that opening it reads only the first page.
  const [tabPressCount, incrementTabPressCount] = useReducer((count) => count + 1, 0);
  useEffect(() => navigation.addListener('tabPress', incrementTabPressCount), [navigation]);

  if (!player) {
    return (
      <Screen header={<TabHeader title={t('ranks.title')} />}>
        <QueryState query={ownPlayer} skeleton={<LeaderboardSkeleton />} />
      </Screen>
    );
  }

  const {
    area = 'COUNTY',
    county = player.county,
    generation = getMainGeneration(player),
  } = route.params ?? {};
  const scope = { generation, county: area === 'COUNTY' ? county : null };

  function selectArea(selectedArea) {
    if (selectedArea === 'COUNTY' && area === 'COUNTY') countySheet.open();
    navigation.setParams({ area: selectedArea });
  }

  function selectCounty(selectedCounty) {
    countySheet.close();
    navigation.setParams({ county: selectedCounty });
  }

  const header = (
    <TabHeader
      title={t('ranks.title')}
      subtitle={t(isConnected ? 'ranks.live' : 'ranks.notLive')}
      isLive={isConnected}
    >
      <SegmentedControl
        isCompact
        label={t('ranks.areaLabel')}
        options={[
          { value: 'NATIONAL', label: t('ranks.national') },
          { value: 'COUNTY', label: t(`counties.${county}`), trailingIcon: 'down' },
        ]}
        value={area}
        onChange={selectArea}
      />
    </TabHeader>
  );

  return (
    <Screen header={header}>
      <GenerationFilter
        value={generation}
        onChange={(selectedGeneration) => navigation.setParams({ generation: selectedGeneration })}
      />
      <Leaderboard
        key={`${scope.generation}:${scope.county}:${tabPressCount}`}
        scope={scope}
        isOwnLeaderboard={scope.county === null || scope.county === player.county}
      />
      {countySheet.isOpen && (
        <Sheet title={t('ranks.chooseCounty')} onClose={countySheet.close}>
          <CountyGrid value={county} onChange={selectCounty} />
        </Sheet>
      )}
    </Screen>
  );
}
