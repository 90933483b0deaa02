import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { PendingTag } from '../../components/PendingTag';
import { GenerationTag, Tag } from '../../components/Tag';
import { Caption, Text } from '../../components/Text';
import { TopImage } from '../../components/TopImage';
import { formatDate } from '../../lib/formatTime';
import { colors, generationColors, layout, radius } from '../../theme';

export function TopDetails({ top }) {
  const { t } = useTranslation();
  const color = generationColors[top.generation];
  return (
    <ScrollView contentContainerStyle={layout.content}>
      <Card bracketColor={color} style={styles.photoCard}>
        <TopImage top={top} isThumbnail={false} style={styles.photo} />
      </Card>
      <View style={layout.stack}>
        <Text role="heading" variant="title">
          {top.name}
        </Text>
        <View style={styles.tags}>
          <GenerationTag generation={top.generation} />
          {top.pinned && <Tag label={t('pins.title')} color={colors.accent} />}
          {top.isPending && <PendingTag />}
          <Caption>{t('top.addedOn', { date: formatDate(top.createdAt) })}</Caption>
        </View>
      </View>
      <Card style={layout.stack}>
        <Caption>{t('top.parts')}</Caption>
        <Text selectable color={top.partsText ? colors.foreground : colors.foregroundSecondary}>
          {top.partsText || t('top.noParts')}
        </Text>
      </Card>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  photoCard: { padding: 0 },
  photo: { aspectRatio: 1, borderRadius: radius.card - 1 },
  tags: { ...layout.row, flexWrap: 'wrap' },
});
