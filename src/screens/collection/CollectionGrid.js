import { useNavigation, useScrollToTop } from '@react-navigation/native';
import { useCallback, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { GenerationFilter } from '../../components/GenerationFilter';
import { PullToRefresh } from '../../components/PullToRefresh';
import { Section } from '../../components/Section';
import { TopGrid } from '../../components/TopGrid';
import { countTopsByGeneration, filterTops } from '../../lib/tops';
import { layout, spacing } from '../../theme';
import { PinSection } from './pins/PinSection';
import { usePinToggle } from './pins/usePinToggle';
import { SearchField } from './SearchField';

const MIN_SEARCHABLE_TOP_COUNT = 16;
const NO_FILTER = { generation: null, searchText: '' };

export function CollectionGrid({ tops, onAddTop, onRefresh }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const listRef = useRef(null);
  useScrollToTop(listRef);
  const { togglePin, refusalSheet } = usePinToggle();
  const [filter, setFilter] = useState(NO_FILTER);
  const visibleTops = useMemo(() => filterTops(tops, filter), [tops, filter]);
  const openTop = useCallback(
    (top) => navigation.navigate('OwnTop', { topId: top.id }),
    [navigation],
  );
  const isSearchable = tops.length >= MIN_SEARCHABLE_TOP_COUNT || filter.searchText !== '';

  const header = (
    <View style={styles.header}>
      {/* While searching, the results need the space above the keyboard. */}
      {isSearchable && (
        <SearchField
          value={filter.searchText}
          onChange={(searchText) => setFilter({ ...filter, searchText })}
        />
      )}
      {filter.searchText === '' && (
        <>
          <PinSection tops={tops} onOpenTop={openTop} onTogglePin={togglePin} onAddTop={onAddTop} />
          <Section
            title={t('collection.allTops')}
            note={t('collection.newestFirst')}
            style={styles.allTops}
          />
        </>
      )}
      <GenerationFilter
        hasAllOption
        value={filter.generation}
        counts={countTopsByGeneration(tops)}
        onChange={(generation) => setFilter({ ...filter, generation })}
      />
    </View>
  );

  return (
    <>
      <TopGrid
        ref={listRef}
        tops={visibleTops}
        onOpenTop={openTop}
        onTogglePin={togglePin}
        refreshControl={<PullToRefresh onRefresh={onRefresh} />}
        ListHeaderComponent={header}
        ListEmptyComponent={
          <EmptyState isInline icon="search" title={t('collection.noMatchesTitle')}>
            <Button
              variant="secondary"
              label={t('collection.clearFilters')}
              onPress={() => setFilter(NO_FILTER)}
            />
          </EmptyState>
        }
      />
      {refusalSheet}
    </>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: spacing.xs },
  allTops: { ...layout.gutter, marginTop: spacing.sm, marginBottom: -spacing.xs },
});
