import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { joinDetails } from '../lib/joinDetails';
import { colors, createTint, generationColors, layout, radius, spacing } from '../theme';
import { Card } from './Card';
import { Icon } from './Icon';
import { PendingTag } from './PendingTag';
import { GenerationTag } from './Tag';
import { Caption, Text } from './Text';
import { TopImage } from './TopImage';
import { Touchable } from './Touchable';

/** A cell of a collection grid. `onTogglePin` adds the owner's pin button. */
export const TopCard = memo(function TopCard({ top, onPress, onTogglePin }) {
  const { t } = useTranslation();
  const color = generationColors[top.generation];
  const label = joinDetails(
    top.name,
    t(`generations.${top.generation}`),
    top.isPending && t('collection.pending'),
  );
  return (
    <View style={styles.cell}>
      <Card label={label} onPress={() => onPress(top)} style={styles.card}>
        <View>
          <TopImage top={top} style={styles.image} />
          <GenerationTag generation={top.generation} style={styles.generationTag} />
        </View>
        <View style={styles.texts}>
          <Text variant="label" numberOfLines={1}>
            {top.name}
          </Text>
          <Caption numberOfLines={1}>
            {top.partsText.trim().split('\n')[0] || t('top.noParts')}
          </Caption>
        </View>
        {top.isPending && <PendingTag style={styles.pendingTag} />}
      </Card>
      {onTogglePin && (
        <Touchable
          label={t(top.pinned ? 'pins.unpinLabel' : 'pins.pinLabel', { name: top.name })}
          onPress={() => onTogglePin(top)}
          style={styles.pinButton}
        >
          <View
            style={[
              styles.pinDisc,
              top.pinned && { borderColor: color, backgroundColor: createTint(color) },
            ]}
          >
            <Icon name="pin" size={16} color={top.pinned ? color : colors.foregroundSecondary} />
          </View>
        </Touchable>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  cell: { flex: 1, padding: spacing.xs },
  card: { padding: 0 },
  image: {
    aspectRatio: 1.08,
    borderTopLeftRadius: radius.card - 1,
    borderTopRightRadius: radius.card - 1,
  },
  generationTag: { position: 'absolute', bottom: spacing.sm, left: spacing.sm },
  texts: { gap: spacing.xs / 2, padding: spacing.sm + 2 },
  pendingTag: { position: 'absolute', top: spacing.sm, left: spacing.sm },
  pinButton: { position: 'absolute', top: spacing.xs, right: spacing.xs, padding: 6 },
  pinDisc: {
    ...layout.center,
    width: 32,
    height: 32,
    backgroundColor: colors.surface,
    borderColor: colors.borderStrong,
    borderRadius: radius.pill,
    borderWidth: 1,
  },
});
