import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmationSheet } from '../../components/ConfirmationSheet';
import { IconButton } from '../../components/IconButton';
import { LinkRow, SettingsGroup } from '../../components/SettingsGroup';
import { Sheet } from '../../components/Sheet';
import { useBlockPlayer, useIsBlocked } from '../../queries/useSafety';
import { colors } from '../../theme';
import { ReportSheet } from './ReportSheet';

/** The header button of another player's page, which blocks or reports `player`. */
export function PlayerSafetyMenu({ player }) {
  const { t } = useTranslation();
  const [sheetName, setSheetName] = useState(null);
  const isBlocked = useIsBlocked(player.id);
  const blockMutation = useBlockPlayer();
  const closeSheet = () => setSheetName(null);

  return (
    <>
      <IconButton
        icon="more"
        label={t('blocking.moreActions')}
        onPress={() => setSheetName('menu')}
      />
      {sheetName === 'menu' && (
        <Sheet title={player.nickname} onClose={closeSheet}>
          <SettingsGroup>
            <LinkRow
              icon="report"
              title={t('reports.titles.PLAYER')}
              onPress={() => setSheetName('report')}
            />
            {!isBlocked && (
              <LinkRow
                icon="block"
                color={colors.danger}
                title={t('blocking.block')}
                onPress={() => setSheetName('block')}
              />
            )}
          </SettingsGroup>
        </Sheet>
      )}
      {sheetName === 'report' && (
        <ReportSheet targetType="PLAYER" targetId={player.id} onClose={closeSheet} />
      )}
      {sheetName === 'block' && (
        <ConfirmationSheet
          isDestructive
          title={t('blocking.blockTitle', { nickname: player.nickname })}
          message={t('blocking.blockMessage')}
          confirmLabel={t('blocking.block')}
          isBusy={blockMutation.isPending}
          onConfirm={() => blockMutation.mutate({ playerId: player.id }, { onSuccess: closeSheet })}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
