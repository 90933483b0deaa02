import { useTranslation } from 'react-i18next';

import { ConfirmationSheet } from '../../components/ConfirmationSheet';
import { IconLine } from '../../components/IconLine';
import { useIsOnline } from '../../hooks/useIsOnline';
import { usePendingEdits, useRefusedEdits } from '../../queries/topEdits/TopSyncProvider';
import { useSignOut } from '../../queries/useSignOut';
import { colors } from '../../theme';

export function SignOutSheet({ onClose }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const signOutMutation = useSignOut();
  const editCount = usePendingEdits().length + useRefusedEdits().length;
  return (
    <ConfirmationSheet
      title={t('signOut.title')}
      message={t(isOnline ? 'signOut.message' : 'signOut.offlineMessage')}
      confirmLabel={t('signOut.action')}
      isBusy={signOutMutation.isPending}
      onConfirm={signOutMutation.mutate}
      onClose={onClose}
    >
      {editCount > 0 && (
        <IconLine
          icon="warning"
          color={colors.warning}
          text={t('signOut.unsyncedEdits', { editCount })}
        />
      )}
    </ConfirmationSheet>
  );
}
