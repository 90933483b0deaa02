import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useAreListenersConnected } from '../hooks/useAreListenersConnected';
import { formatDateTime } from '../lib/formatTime';
import { spacing } from '../theme';
import { Caption } from './Text';

/** While disconnected, says when the data on screen was received. */
export function CachedDataNotice({ updatedAt }) {
  const { t } = useTranslation();
  if (useAreListenersConnected() || !updatedAt) return null;
  return (
    <Caption align="center" style={styles.notice}>
      {t('common.cachedAt', { time: formatDateTime(updatedAt) })}
    </Caption>
  );
}

const styles = StyleSheet.create({
  notice: { paddingVertical: spacing.xs },
});
