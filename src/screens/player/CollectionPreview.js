import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { PinnedTops } from '../../components/PinnedTops';
import { QueryState } from '../../components/QueryState';
import { Section } from '../../components/Section';
import { Skeleton, SkeletonBlock } from '../../components/Skeleton';
import { Caption } from '../../components/Text';
import { TopImage } from '../../components/TopImage';
import { Touchable } from '../../components/Touchable';
import { getPinnedTops } from '../../lib/tops';
import { useOwnTops } from '../../queries/useOwnTops';
import { PREVIEW_TOP_COUNT, useCollectionPreview } from '../../queries/usePlayer';
import { colors, layout, radius, spacing } from '../../theme';

function PreviewContent({ pinnedTops, newestTops, onOpenTop, onAddTop }) {
  const { t } = useTranslation();
  if (newestTops.length === 0) {
    return onAddTop ? (
      <Button
        variant="secondary"
        icon="add"
        label={t('collection.emptyTitle')}
        onPress={onAddTop}
      />
    ) : (
      <Caption>{t('player.noTops')}</Caption>
    );
  }
  return (
    <View style={layout.stack}>
      {pinnedTops.length > 0 ? (
        <PinnedTops tops={getPinnedTops(pinnedTops)} onOpenTop={onOpenTop} />
      ) : (
        <Caption>{t('player.noPins')}</Caption>
      )}
      <Caption style={styles.newestLabel}>{t('collection.newestFirst')}</Caption>
      <View style={layout.columns}>
        {Array.from({ length: PREVIEW_TOP_COUNT }, (_, topIndex) => {
          const top = newestTops[topIndex];
          if (!top) return <View key={topIndex} style={layout.fill} />;
          return (
            <Touchable
              key={top.id}
              label={top.name}
              onPress={() => onOpenTop(top)}
              style={layout.fill}
            >
              <TopImage top={top} style={styles.thumbnail} />
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

function PreviewSection({ query, preview, topCount, onOpenTop, onAddTop, onOpenCollection }) {
  const { t } = useTranslation();
  const skeleton = (
    <Skeleton>
      <SkeletonBlock height={176} />
    </Skeleton>
  );
  return (
    <Section
      title={t('pins.title')}
      action={
        topCount > 0 && { label: t('player.allTops', { topCount }), onPress: onOpenCollection }
      }
      style={layout.gutter}
    >
      {preview ? (
        <PreviewContent {...preview} onOpenTop={onOpenTop} onAddTop={onAddTop} />
      ) : (
        <QueryState isInline query={query} skeleton={skeleton} />
      )}
    </Section>
  );
}

/** Uses the device's collection, which includes unsynced edits. */
export function OwnCollectionPreview() {
  const navigation = useNavigation();
  const ownTops = useOwnTops();
  const tops = ownTops.data;
  return (
    <PreviewSection
      query={ownTops}
      preview={tops && { pinnedTops: getPinnedTops(tops), newestTops: tops }}
      topCount={tops?.length}
      onOpenTop={(top) => navigation.navigate('OwnTop', { topId: top.id })}
      onAddTop={() => navigation.navigate('TopForm')}
      onOpenCollection={() => navigation.popTo('Home', { screen: 'Collection' })}
    />
  );
}

export function CollectionPreview({ player }) {
  const navigation = useNavigation();
  const preview = useCollectionPreview(player.id);
  return (
    <PreviewSection
      query={preview}
      preview={preview.data}
      topCount={player.topCount}
      onOpenTop={(top) => navigation.navigate('PlayerTop', { top })}
      onOpenCollection={() =>
        navigation.navigate('PlayerCollection', { playerId: player.id, nickname: player.nickname })
      }
    />
  );
}

const styles = StyleSheet.create({
  newestLabel: { marginTop: spacing.xs },
  thumbnail: {
    aspectRatio: 1,
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderRadius: radius.control,
    borderWidth: 1,
  },
});
