import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { joinDetails } from '../../lib/joinDetails';
import { useHeadToHead } from '../../queries/usePlayer';
import { colors, layout, spacing } from '../../theme';

export function HeadToHeadCard({ opponent }) {
  const { t } = useTranslation();
  const { data: record, error, refetch } = useHeadToHead(opponent.id);
  const hasFailed = Boolean(error) && !record;

  function formatRecord() {
    if (hasFailed) return joinDetails(t('common.loadFailed'), t('common.retry'));
    if (!record) return '—';
    return record.wins + record.losses > 0
      ? t('player.headToHeadRecord', record)
      : t('player.noHeadToHead');
  }

  const retryProps = hasFailed && { label: formatRecord(), onPress: () => refetch() };
  return (
    <Card accessible style={styles.card} {...retryProps}>
      <Icon name="battle" color={colors.venue} />
      <Text variant="control" color={colors.foregroundSecondary} style={layout.fill}>
        {t('player.headToHead')}
      </Text>
      <Text
        variant={hasFailed ? 'caption' : 'label'}
        color={hasFailed ? colors.warning : undefined}
      >
        {formatRecord()}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { ...layout.row, marginHorizontal: spacing.gutter },
});
