import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { QueryState } from '../../components/QueryState';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { ClientReason } from '../../lib/errors';
import { colors, layout } from '../../theme';
import { MyBattlesButton } from '../battle/myBattles/MyBattlesLinks';
import { NearbyMapView } from './map/NearbyMapView';
import { NearbyGroupSheet } from './NearbyGroupSheet';
import { RadarView } from './radar/RadarView';
import { useOpenNearbyItem } from './useOpenNearbyItem';

function PositionUnavailable({ onRetry }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="gpsOff"
      color={colors.warning}
      title={t('locationAccess.unavailableTitle')}
      message={t('locationAccess.unavailableMessage')}
    >
      <Button icon="refresh" label={t('common.retry')} onPress={() => onRetry()} />
    </EmptyState>
  );
}

/** The radar or the map. `items` is null until the query `nearby` has a result. */
export function NearbyResults({ nearby, items, mode }) {
  const openItem = useOpenNearbyItem();
  const [size, onLayout] = useLayoutSize();
  const [groupItems, setGroupItems] = useState(null);
  const viewProps = { items, size, onOpenItem: openItem, onOpenGroup: setGroupItems };

  // The radar places the button itself, under its list sheet.
  const isRadarShown = items ? mode === 'RADAR' : nearby.isFetching && !nearby.error;

  function renderView() {
    const radarView = <RadarView {...viewProps} onRefresh={nearby.refetch} />;
    if (items) {
      return mode === 'MAP' ? (
        <NearbyMapView {...viewProps} center={nearby.data.center} />
      ) : (
        radarView
      );
    }
    if (nearby.error?.reason === ClientReason.POSITION_UNAVAILABLE) {
      return <PositionUnavailable onRetry={nearby.refetch} />;
    }
    // The empty, sweeping radar is the loading state of both modes.
    return <QueryState query={nearby} skeleton={radarView} />;
  }

  return (
    <View style={layout.fill} onLayout={onLayout}>
      {size && renderView()}
      {!isRadarShown && <MyBattlesButton isFloating />}
      {groupItems && (
        <NearbyGroupSheet
          items={groupItems}
          onOpenItem={openItem}
          onClose={() => setGroupItems(null)}
        />
      )}
    </View>
  );
}
