import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { updateSettings, useSettingsStore } from '../../../store/settingsStore';
import { colors } from '../../../theme';

export function NearbyListEmpty({ listName }) {
  const { t } = useTranslation();
  const generation = useSettingsStore((state) => state.nearbyGeneration);

  if (listName === 'venues') {
    return (
      <EmptyState
        isInline
        icon="location"
        color={colors.venue}
        title={t('nearby.emptyAreaTitle')}
        message={t('nearby.emptyAreaMessage')}
      />
    );
  }
  if (!generation) {
    return (
      <EmptyState
        isInline
        icon="radar"
        title={t('nearby.noPlayers')}
        message={t('nearby.noPlayersHint')}
      />
    );
  }
  return (
    <EmptyState
      isInline
      icon="radar"
      title={t('nearby.noPlayersOfGeneration', { generation: t(`generations.${generation}`) })}
    >
      <Button
        variant="secondary"
        label={t('nearby.showAllGenerations')}
        onPress={() => updateSettings({ nearbyGeneration: null })}
      />
    </EmptyState>
  );
}
