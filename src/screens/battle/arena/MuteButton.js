import { useTranslation } from 'react-i18next';

import { IconButton } from '../../../components/IconButton';
import { updateSettings, useSettingsStore } from '../../../store/settingsStore';
import { colors } from '../../../theme';

/** Switches both audio settings, so that the room and Settings always agree. */
export function MuteButton() {
  const { t } = useTranslation();
  const isMuted = useSettingsStore((state) => !state.isMusicEnabled && !state.isSoundEnabled);
  return (
    <IconButton
      icon={isMuted ? 'muted' : 'sound'}
      color={isMuted ? colors.foregroundTertiary : colors.accent}
      label={t(isMuted ? 'arena.unmute' : 'arena.mute')}
      onPress={() => updateSettings({ isMusicEnabled: isMuted, isSoundEnabled: isMuted })}
    />
  );
}
