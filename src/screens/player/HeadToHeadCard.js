import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { useHeadToHead } from '../../queries/usePlayer';
import { colors, layout, spacing } from '../../theme';

export function HeadToHeadCard({ opponent }) {
  const { t } = useTranslation();
  const record = useHeadToHead(opponent.id).data;

  function formatRecord() {
    if (!record) return '—';
    return record.wins + record.losses > 0 ? t('stats.record', record) : t('player.noHeadToHead');
  }

  return (
    <Card accessible style={styles.card}>
      <Icon name="battle" color={colors.venue} />
      <View style={layout.fill}>
        <Text variant="control" color={colors.foregroundSecondary}>
          {t('player.headToHead')}
        </Text>
      </View>
      <Text variant="label">{formatRecord()}</Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { ...layout.row, marginHorizontal: spacing.gutter },
});
