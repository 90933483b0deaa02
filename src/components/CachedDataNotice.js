import { useTranslation } from 'react-i18next';

import { useIsConnected } from '../hooks/useIsConnected';
import { formatDateTime } from '../lib/formatTime';
import { colors } from '../theme';
import { NoticeBar } from './NoticeBar';

/** While disconnected, says when the data on screen was received. */
export function CachedDataNotice({ updatedAt }) {
  const { t } = useTranslation();
  if (useIsConnected() || !updatedAt) return null;
  return (
    <NoticeBar
      icon="clock"
      color={colors.foregroundSecondary}
      message={t('common.cachedAt', { time: formatDateTime(updatedAt) })}
    />
  );
}
