import { useTranslation } from 'react-i18next';

import { IconButton } from '../../../components/IconButton';
import { updateSettings, useSettingsStore } from '../../../store/settingsStore';
import { colors } from '../../../theme';

export function MuteButton() {
  const { t } = useTranslation();
  const { isMuted, isMusicEnabled, isSoundEnabled } = useSettingsStore();
  // With both settings off there is nothing to mute.
  if (!isMusicEnabled && !isSoundEnabled) return null;
  return (
    <IconButton
      icon={isMuted ? 'muted' : 'sound'}
      color={isMuted ? colors.foregroundTertiary : colors.accent}
      label={t(isMuted ? 'arena.unmute' : 'arena.mute')}
      onPress={() => updateSettings({ isMuted: !isMuted })}
    />
  );
}
