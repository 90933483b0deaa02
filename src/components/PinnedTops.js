import { MAX_PINNED_TOPS } from '@gatuo/functions/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, {
  FadeInDown,
  LayoutAnimationConfig,
  LinearTransition,
} from 'react-native-reanimated';

import { applyOpacity, colors, generationColors, layout, radius, sizes, spacing } from '../theme';
import { Card } from './Card';
import { Icon } from './Icon';
import { GenerationTag } from './Tag';
import { Caption, Text } from './Text';
import { TopImage } from './TopImage';
import { Touchable } from './Touchable';

function FilledSlot({ top, slotNumber, onPress, onUnpin }) {
  const { t } = useTranslation();
  const color = generationColors[top.generation];
  return (
    <Animated.View
      entering={FadeInDown.duration(260)}
      layout={LinearTransition}
      style={layout.fill}
    >
      <Card
        label={t('pins.slotLabel', { slotNumber, name: top.name })}
        tintColor={color}
        bracketColor={color}
        onPress={() => onPress(top)}
        style={styles.card}
      >
        <TopImage top={top} style={styles.image} />
        <Text variant="control" numberOfLines={1} style={styles.name}>
          {top.name}
        </Text>
        <GenerationTag generation={top.generation} />
        <View style={[styles.disc, styles.slotNumber]}>
          <Text variant="tag" color={color} allowFontScaling={false}>
            {slotNumber}
          </Text>
        </View>
      </Card>
      {onUnpin && (
        <Touchable
          label={t('pins.unpinLabel', { name: top.name })}
          onPress={() => onUnpin(top)}
          style={styles.unpinButton}
        >
          <View style={styles.disc}>
            <Icon name="pin" size={14} color={color} />
          </View>
        </Touchable>
      )}
    </Animated.View>
  );
}

function EmptySlot({ slotNumber, onPress }) {
  const { t } = useTranslation();
  if (!onPress) return <View style={layout.fill} />;
  return (
    <Touchable
      label={t('pins.emptySlotLabel', { slotNumber })}
      onPress={onPress}
      style={styles.emptySlot}
    >
      <Icon name="pin" size={24} color={colors.foregroundTertiary} />
      <Caption>{t('pins.emptySlot')}</Caption>
    </Touchable>
  );
}

/** The three pin slots. Without `onUnpin` and `onEmptySlotPress` they are read-only. */
export function PinnedTops({ tops, onOpenTop, onUnpin, onEmptySlotPress }) {
  return (
    <LayoutAnimationConfig skipEntering>
      <View style={layout.columns}>
        {Array.from({ length: MAX_PINNED_TOPS }, (_, slotIndex) => {
          const top = tops[slotIndex];
          const slotNumber = slotIndex + 1;
          return top ? (
            <FilledSlot
              key={top.id}
              top={top}
              slotNumber={slotNumber}
              onPress={onOpenTop}
              onUnpin={onUnpin}
            />
          ) : (
            <EmptySlot key={slotNumber} slotNumber={slotNumber} onPress={onEmptySlotPress} />
          );
        })}
      </View>
    </LayoutAnimationConfig>
  );
}

const styles = StyleSheet.create({
  card: {
    alignItems: 'center',
    gap: spacing.xs + 2,
    padding: 0,
    paddingBottom: spacing.md,
  },
  image: {
    width: '100%',
    aspectRatio: 0.94,
    borderTopLeftRadius: radius.card - 1,
    borderTopRightRadius: radius.card - 1,
  },
  name: { fontWeight: '700', maxWidth: '100%', paddingHorizontal: spacing.sm },
  // Keeps the number and the pin legible on any photo.
  disc: {
    ...layout.center,
    width: 22,
    height: 22,
    backgroundColor: applyOpacity(colors.background, 0.8),
    borderRadius: radius.pill,
  },
  slotNumber: { position: 'absolute', top: spacing.xs, left: spacing.xs },
  unpinButton: {
    position: 'absolute',
    top: 0,
    right: 0,
    alignItems: 'flex-end',
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    padding: spacing.xs + 1,
  },
  emptySlot: {
    ...layout.placeholder,
    flex: 1,
    minHeight: 132,
  },
});
