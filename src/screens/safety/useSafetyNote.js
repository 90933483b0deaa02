import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ConfirmationSheet } from '../../components/ConfirmationSheet';
import { IconLine } from '../../components/IconLine';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useSession } from '../../queries/SessionContext';
import { usePlayerStats } from '../../queries/usePlayer';
import { markSafetyNoteRead, useSessionStore } from '../../store/sessionStore';
import { layout } from '../../theme';

const ICONS_BY_ADVICE = {
  publicPlace: 'location',
  adult: 'group',
  personalData: 'shield',
  leave: 'warning',
};

/**
 * Returns `enterBattle`, which calls `action`, after a note on meeting safely if the player has
 * never battled. Render `safetySheet`.
 */
export function useSafetyNote(action) {
  const { t } = useTranslation();
  const sheet = useDisclosure();
  const hasReadNote = useSessionStore((state) => state.hasReadSafetyNote);
  const hasBattled = usePlayerStats(useSession().playerId).data?.length > 0;

  function acceptNote() {
    markSafetyNoteRead();
    sheet.close();
    action();
  }

  const safetySheet = sheet.isOpen && (
    <ConfirmationSheet
      title={t('safetyNote.title')}
      confirmLabel={t('safetyNote.accept')}
      onConfirm={acceptNote}
      onClose={sheet.close}
    >
      <View style={layout.stack}>
        {Object.entries(ICONS_BY_ADVICE).map(([advice, icon]) => (
          <IconLine key={advice} icon={icon} text={t(`safetyNote.${advice}`)} />
        ))}
      </View>
    </ConfirmationSheet>
  );

  return { enterBattle: hasReadNote || hasBattled ? action : sheet.open, safetySheet };
}
