import { useMemo } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { PullToRefresh } from '../../../components/PullToRefresh';
import { spacing } from '../../../theme';
import { MyBattlesButton } from '../../battle/myBattles/MyBattlesLinks';
import { NearbyListSheet } from './NearbyListSheet';
import { Radar } from './Radar';

const MIN_SHEET_HEIGHT = 68;
// An empty area gives the sheet enough room for its empty state.
const EMPTY_SHEET_HEIGHT_RATIO = 0.45;
const MIN_RADAR_SIZE = 140;

/** `items` is null while the first search runs. `size` is the available area. */
export function RadarView({ items, size, onRefresh, onOpenItem, onOpenGroup }) {
  const allItems = useMemo(() => (items ? [...items.venues, ...items.players] : []), [items]);
  const isEmptyArea = items !== null && allItems.length === 0;
  const minSheetHeight = isEmptyArea ? size.height * EMPTY_SHEET_HEIGHT_RATIO : MIN_SHEET_HEIGHT;
  const radarSize = Math.max(
    MIN_RADAR_SIZE,
    Math.min(size.width - 2 * spacing.gutter, size.height - minSheetHeight - spacing.lg),
  );

  function handleMarkerPress(markerItems) {
    if (markerItems.length === 1) onOpenItem(markerItems[0]);
    else onOpenGroup(markerItems);
  }

  return (
    <>
      <ScrollView
        contentContainerStyle={styles.content}
        refreshControl={<PullToRefresh onRefresh={onRefresh} />}
      >
        <Radar size={radarSize} items={allItems} onMarkerPress={handleMarkerPress} />
      </ScrollView>
      <MyBattlesButton isFloating />
      <NearbyListSheet
        items={items}
        collapsedHeight={Math.max(MIN_SHEET_HEIGHT, size.height - radarSize - spacing.lg)}
        onOpenItem={onOpenItem}
      />
    </>
  );
}

const styles = StyleSheet.create({
  content: { alignItems: 'center', paddingTop: spacing.xs },
});
