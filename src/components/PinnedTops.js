import { MAX_PINNED_TOPS } from '@gatuo/functions/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, {
  FadeInDown,
  LayoutAnimationConfig,
  LinearTransition,
} from 'react-native-reanimated';

import { colors, generationColors, layout, radius, spacing } from '../theme';
import { Card } from './Card';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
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
        <Text variant="control" color={color} style={[styles.name, styles.slotNumber]}>
          {slotNumber}
        </Text>
      </Card>
      {onUnpin && (
        <IconButton
          icon="pin"
          iconSize={16}
          color={color}
          label={t('pins.unpinLabel', { name: top.name })}
          onPress={() => onUnpin(top)}
          style={styles.unpinButton}
        />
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
    paddingTop: spacing.xl + spacing.sm,
    paddingHorizontal: spacing.sm,
  },
  image: { width: '100%', aspectRatio: 1, borderRadius: radius.control },
  name: { fontWeight: '700', maxWidth: '100%' },
  slotNumber: { position: 'absolute', top: spacing.sm, left: spacing.md },
  unpinButton: { position: 'absolute', top: -spacing.xs, right: -spacing.xs },
  emptySlot: {
    ...layout.placeholder,
    flex: 1,
    minHeight: 132,
  },
});
