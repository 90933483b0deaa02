import { FlashList } from '@shopify/flash-list';
import { useCallback } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../theme';
import { TopCard } from './TopCard';

// Each cell adds its own padding to this.
const GRID_PADDING = spacing.gutter - spacing.xs;

export function TopGrid({ tops, onOpenTop, onTogglePin, ...listProps }) {
  const renderItem = useCallback(
    ({ item }) => <TopCard top={item} onPress={onOpenTop} onTogglePin={onTogglePin} />,
    [onOpenTop, onTogglePin],
  );
  return (
    <FlashList
      data={tops}
      numColumns={2}
      keyExtractor={(top) => top.id}
      renderItem={renderItem}
      // The default would keep a newly added first top scrolled out of view.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      ListHeaderComponentStyle={styles.header}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: GRID_PADDING, paddingBottom: spacing.xl },
  header: { marginHorizontal: -GRID_PADDING },
});
