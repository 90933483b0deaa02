import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { useRequestLocationPermission } from '../../../queries/useLocationAccess';
import { useServices } from '../../../services/ServicesContext';
import { colors } from '../../../theme';

/** `blocker` is 'SERVICES_OFF', 'NOT_GRANTED' or 'DENIED'. */
export function LocationBlocked({ blocker }) {
  const { t } = useTranslation();
  const { location, openAppSettings } = useServices();
  const requestPermissionMutation = useRequestLocationPermission();

  if (blocker === 'SERVICES_OFF') {
    return (
      <EmptyState
        icon="gpsOff"
        color={colors.warning}
        title={t('locationAccess.servicesOffTitle')}
        message={t('locationAccess.servicesOffMessage')}
      >
        <Button
          icon="settings"
          label={t('common.openSettings')}
          onPress={() => location.openServiceSettings()}
        />
      </EmptyState>
    );
  }

  const canAskAgain = blocker === 'NOT_GRANTED';
  return (
    <EmptyState
      icon="locationOff"
      color={colors.warning}
      title={t('locationAccess.deniedTitle')}
      message={t('locationAccess.deniedMessage')}
    >
      {canAskAgain && (
        <Button
          icon="location"
          label={t('locationAccess.allow')}
          isBusy={requestPermissionMutation.isPending}
          onPress={() => requestPermissionMutation.mutate()}
        />
      )}
      <Button
        variant={canAskAgain ? 'secondary' : 'primary'}
        icon="settings"
        label={t('common.openSettings')}
        onPress={() => openAppSettings()}
      />
    </EmptyState>
  );
}
