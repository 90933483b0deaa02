import { useTranslation } from 'react-i18next';

import { useIsOnline } from '../hooks/useIsOnline';
import { useConnectionStore } from '../store/connectionStore';
import { NoticeBar } from './NoticeBar';

export function ConnectionBar() {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const hasDroppedListener = useConnectionStore((state) => state.droppedListenerCount > 0);
  if (isOnline && !hasDroppedListener) return null;
  return <NoticeBar icon="offline" message={t('common.reconnecting')} />;
}
