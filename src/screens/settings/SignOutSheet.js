import { useTranslation } from 'react-i18next';

import { ConfirmationSheet } from '../../components/ConfirmationSheet';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useSignOut } from '../../queries/useSignOut';

export function SignOutSheet({ onClose }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const signOut = useSignOut();
  return (
    <ConfirmationSheet
      title={t('signOut.title')}
      message={t(isOnline ? 'signOut.message' : 'signOut.offlineMessage')}
      confirmLabel={t('signOut.action')}
      isBusy={signOut.isPending}
      onConfirm={signOut.mutate}
      onClose={onClose}
    />
  );
}
