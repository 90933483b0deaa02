import BottomSheet, { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import { useIsFocused } from '@react-navigation/native';
import { useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Divider } from '../../../components/Divider';
import { SheetBackground, SheetHandle } from '../../../components/Sheet';
import { ListSkeleton } from '../../../components/Skeleton';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useBackButton } from '../../../hooks/useBackButton';
import { colors, layout, sizes, spacing } from '../../../theme';
import { AddVenueButton } from '../AddVenueButton';
import { NearbyRow } from '../NearbyRow';
import { NearbyListEmpty } from './NearbyListEmpty';

const LIST_NAMES = ['venues', 'players'];
// Below this height the collapsed sheet shows no whole row.
const MIN_READABLE_HEIGHT = 140;

function ListTab({ label, isSelected, onPress }) {
  return (
    <Touchable
      role="tab"
      label={label}
      aria-selected={isSelected}
      onPress={onPress}
      style={styles.tab}
    >
      <Text variant="label" color={isSelected ? colors.foreground : colors.foregroundTertiary}>
        {label}
      </Text>
      <View style={[styles.underline, isSelected && styles.selectedUnderline]} />
    </Touchable>
  );
}

/** The radar's list equivalent. `items` is null while the first search runs. */
export function NearbyListSheet({ items, collapsedHeight, onOpenItem }) {
  const { t } = useTranslation();
  const sheetRef = useRef(null);
  const [listName, setListName] = useState('venues');
  const snapPoints = useMemo(() => [collapsedHeight, '100%'], [collapsedHeight]);
  const [isExpanded, setIsExpanded] = useState(false);
  const isFocused = useIsFocused();
  useBackButton(() => sheetRef.current.collapse(), isExpanded && isFocused);

  function selectList(selectedListName) {
    setListName(selectedListName);
    const isAlreadySelected = selectedListName === listName;
    if (isAlreadySelected || collapsedHeight < MIN_READABLE_HEIGHT) sheetRef.current.expand();
  }

  return (
    <BottomSheet
      ref={sheetRef}
      accessible={false}
      accessibilityLabel={null}
      accessibilityRole={null}
      animateOnMount={false}
      enableDynamicSizing={false}
      snapPoints={snapPoints}
      onChange={(snapIndex) => setIsExpanded(snapIndex > 0)}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
    >
      <View style={styles.header}>
        <View role="tablist" style={styles.tabs}>
          {LIST_NAMES.map((name) => (
            <ListTab
              key={name}
              label={t(`nearby.lists.${name}`, { itemCount: items?.[name].length ?? '' })}
              isSelected={name === listName}
              onPress={() => selectList(name)}
            />
          ))}
        </View>
        <AddVenueButton variant={items?.venues.length === 0 ? 'primary' : 'secondary'} />
      </View>
      {items ? (
        <BottomSheetFlatList
          key={listName}
          role="list"
          aria-label={t('nearby.listLabel')}
          data={items[listName]}
          renderItem={({ item }) => <NearbyRow item={item} onPress={onOpenItem} />}
          ItemSeparatorComponent={Divider}
          ListEmptyComponent={<NearbyListEmpty listName={listName} />}
          contentContainerStyle={layout.gutter}
        />
      ) : (
        <ListSkeleton />
      )}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  header: { ...layout.row, ...layout.gutter, justifyContent: 'space-between' },
  tabs: { flexDirection: 'row', gap: spacing.lg },
  tab: { justifyContent: 'center', gap: spacing.xs, minHeight: sizes.touchTarget },
  underline: { height: 2 },
  selectedUnderline: { backgroundColor: colors.accent },
});
