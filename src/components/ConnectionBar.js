import { useTranslation } from 'react-i18next';

import { useAreListenersConnected } from '../hooks/useAreListenersConnected';
import { NoticeBar } from './NoticeBar';

export function ConnectionBar() {
  const { t } = useTranslation();
  if (useAreListenersConnected()) return null;
  return <NoticeBar icon="offline" message={t('common.reconnecting')} />;
}
