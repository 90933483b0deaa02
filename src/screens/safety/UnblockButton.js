import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { useUnblockPlayer } from '../../queries/useSafety';

export function UnblockButton({ player, ...buttonProps }) {
  const { t } = useTranslation();
  const unblock = useUnblockPlayer();
  return (
    <Button
      variant="secondary"
      label={t('blocking.unblock')}
      accessibilityLabel={t('blocking.unblockLabel', { nickname: player.nickname })}
      isBusy={unblock.isPending}
      onPress={() => unblock.mutate({ playerId: player.id })}
      {...buttonProps}
    />
  );
}
