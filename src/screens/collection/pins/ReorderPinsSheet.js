import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import Animated, { LinearTransition } from 'react-native-reanimated';

import { Button } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import { Sheet } from '../../../components/Sheet';
import { playTapHaptic } from '../../../lib/haptics';
import { useTopActions } from '../../../queries/useTopActions';
import { layout } from '../../../theme';
import { TopRow } from '../TopRow';

const MOVES = [
  { icon: 'up', labelKey: 'pins.moveEarlier', offset: -1 },
  { icon: 'down', labelKey: 'pins.moveLater', offset: 1 },
];

/** Buttons rather than dragging, so that it works the same with a screen reader. */
export function ReorderPinsSheet({ pinnedTops, onClose }) {
  const { t } = useTranslation();
  const { setPins } = useTopActions();

  function moveTop(top, targetIndex) {
    const topIds = pinnedTops.map(({ id }) => id).filter((id) => id !== top.id);
    topIds.splice(targetIndex, 0, top.id);
    setPins(topIds);
    playTapHaptic();
    AccessibilityInfo.announceForAccessibility(
      t('pins.slotLabel', { slotNumber: targetIndex + 1, name: top.name }),
    );
  }

  function renderMoveButtons(top, slotIndex) {
    return MOVES.map(({ icon, labelKey, offset }) => {
      const isDisabled = !pinnedTops[slotIndex + offset];
      return (
        <IconButton
          key={icon}
          variant="outlined"
          icon={icon}
          label={t(labelKey, { name: top.name })}
          isDisabled={isDisabled}
          onPress={() => moveTop(top, slotIndex + offset)}
          style={isDisabled && styles.disabled}
        />
      );
    });
  }

  return (
    <Sheet title={t('pins.reorder')} message={t('pins.reorderMessage')} onClose={onClose}>
      <View>
        {pinnedTops.map((top, slotIndex) => (
          <Animated.View key={top.id} layout={LinearTransition}>
            <TopRow
              top={top}
              titleAccessory={null}
              subtitle={t('pins.slotNumber', { slotNumber: slotIndex + 1 })}
              trailing={<View style={layout.row}>{renderMoveButtons(top, slotIndex)}</View>}
            />
          </Animated.View>
        ))}
      </View>
      <Button label={t('common.done')} onPress={onClose} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  disabled: { opacity: 0.3 },
});
