import { useTranslation } from 'react-i18next';

import { usePlayer } from '../../../queries/usePlayer';

export function useInvitationTitle({ inviterId }) {
  const { t } = useTranslation();
  const inviter = usePlayer(inviterId).data;
  return inviter
    ? t('invitations.received', { nickname: inviter.nickname })
    : t('invitations.receivedWithoutName');
}
