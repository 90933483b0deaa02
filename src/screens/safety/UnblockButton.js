import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { useUnblockPlayer } from '../../queries/useSafety';

export function UnblockButton({ player, ...buttonProps }) {
  const { t } = useTranslation();
  const unblockMutation = useUnblockPlayer();
  return (
    <Button
      variant="secondary"
      label={t('blocking.unblock')}
      accessibilityLabel={t('blocking.unblockLabel', { nickname: player.nickname })}
      isBusy={unblockMutation.isPending}
      onPress={() => unblockMutation.mutate({ playerId: player.id })}
      {...buttonProps}
    />
  );
}
