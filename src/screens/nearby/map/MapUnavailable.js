import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { updateSettings } from '../../../store/settingsStore';
import { colors } from '../../../theme';

/** Without `onRetry` the map cannot load at all, because the build has no access token. */
export function MapUnavailable({ onRetry }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="map"
      color={colors.warning}
      title={t('nearbyMap.failedTitle')}
      message={t('nearbyMap.failedMessage')}
    >
      <Button
        icon="radar"
        label={t('nearbyMap.useRadar')}
        onPress={() => updateSettings({ nearbyMode: 'RADAR' })}
      />
      {onRetry && <Button variant="plain" label={t('common.retry')} onPress={onRetry} />}
    </EmptyState>
  );
}
