import { useTranslation } from 'react-i18next';

import { useIsOnline } from '../hooks/useIsOnline';
import { getErrorMessage } from '../lib/getErrorMessage';
import { colors } from '../theme';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

/** What to show while `query` has no data: offline, its error with a retry, or `skeleton`. */
export function QueryState({ query, skeleton, isInline }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();

  if (!isOnline) {
    return (
      <EmptyState
        isInline={isInline}
        icon="offline"
        color={colors.warning}
        title={t('common.offlineTitle')}
        message={t('common.offlineMessage')}
      />
    );
  }
  if (!query.error) return skeleton;
  return (
    <EmptyState
      isInline={isInline}
      icon="warning"
      color={colors.danger}
      title={t('common.loadFailed')}
      message={getErrorMessage(query.error)}
    >
      <Button
        variant="secondary"
        icon="refresh"
        label={t('common.retry')}
        onPress={() => query.refetch()}
      />
    </EmptyState>
  );
}
