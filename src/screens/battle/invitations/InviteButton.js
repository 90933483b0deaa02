import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { Caption } from '../../../components/Text';
import { useInvitePlayer, useSentInvitations } from '../../../queries/useInvitations';
import { colors } from '../../../theme';

/** Invites `invitee` to the battle, and then shows their answer. */
export function InviteButton({ battleId, invitee }) {
  const { t } = useTranslation();
  const invitePlayerMutation = useInvitePlayer();
  const invitation = useSentInvitations(battleId).find(({ inviteeId }) => inviteeId === invitee.id);
  // Another participant's invitation is not readable, and makes this one succeed without effect.
  const status = invitation?.status ?? (invitePlayerMutation.isSuccess && 'PENDING');

  if (status) {
    return (
      <Caption color={status === 'DECLINED' ? colors.foregroundTertiary : colors.accent}>
        {t(`invitations.statuses.${status}`)}
      </Caption>
    );
  }
  return (
    <Button
      isCompact
      variant="secondary"
      icon="invite"
      label={t('invitations.invite')}
      accessibilityLabel={t('invitations.inviteLabel', { nickname: invitee.nickname })}
      isBusy={invitePlayerMutation.isPending}
      onPress={() => invitePlayerMutation.mutate({ battleId, inviteeId: invitee.id })}
    />
  );
}
