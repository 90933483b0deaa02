import { useTranslation } from 'react-i18next';

import { useIsConnected } from '../hooks/useIsConnected';
import { NoticeBar } from './NoticeBar';

export function ConnectionBar() {
  const { t } = useTranslation();
  if (useIsConnected()) return null;
  return <NoticeBar icon="offline" message={t('common.reconnecting')} />;
}
