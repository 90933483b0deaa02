import { useTranslation } from 'react-i18next';

import { CachedDataNotice } from '../../components/CachedDataNotice';
import { NoticeBar } from '../../components/NoticeBar';
import { useIsOnline } from '../../hooks/useIsOnline';
import { formatDateTime } from '../../lib/formatTime';
import { getErrorMessage } from '../../lib/getErrorMessage';
import { joinDetails } from '../../lib/joinDetails';
import { useServices } from '../../services/ServicesContext';

/** Says why the result on screen may be old or imprecise, most important reason first. */
export function NearbyNotice({ nearby, isPrecise }) {
  const { t } = useTranslation();
  const { openAppSettings } = useServices();
  const isOnline = useIsOnline();
  const { searchedAt, isLastKnownPosition } = nearby.data;
  const resultAge = t('common.cachedAt', { time: formatDateTime(searchedAt) });
  const retryAction = { label: t('common.retry'), onPress: () => nearby.refetch() };

  if (!isOnline) return <CachedDataNotice updatedAt={searchedAt} />;
  if (nearby.error) {
    const message = joinDetails(getErrorMessage(nearby.error), resultAge);
    return <NoticeBar icon="warning" message={message} action={retryAction} />;
  }
  if (isLastKnownPosition) {
    return <NoticeBar icon="gpsOff" message={t('nearby.lastKnownPosition')} action={retryAction} />;
  }
  if (isPrecise) return null;
  return (
    <NoticeBar
      icon="recenter"
      message={t('nearby.approximateLocation')}
      action={{ label: t('nearby.enablePreciseLocation'), onPress: () => openAppSettings() }}
    />
  );
}
