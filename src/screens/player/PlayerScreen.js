import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import { Footer } from '../../components/Footer';
import { QueryState } from '../../components/QueryState';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ListSkeleton } from '../../components/Skeleton';
import { useIsOwnPlayer, usePlayer } from '../../queries/usePlayer';
import { useIsBlocked } from '../../queries/useSafety';
import { colors, layout } from '../../theme';
import { InvitePlayerFooter } from '../battle/invitations/InvitePlayerFooter';
import { PlayerSafetyMenu } from '../safety/PlayerSafetyMenu';
import { UnblockButton } from '../safety/UnblockButton';
import { PlayerPage } from './PlayerPage';
import { SettingsButton } from './SettingsButton';

function OtherPlayerFooter({ player }) {
  const { t } = useTranslation();
  if (!useIsBlocked(player.id)) return <InvitePlayerFooter invitee={player} />;
  return (
    <Footer note={t('blocking.blockedNote')}>
      <UnblockButton player={player} style={layout.fill} />
    </Footer>
  );
}

export function PlayerScreen({ route }) {
  const { t } = useTranslation();
  const { playerId } = route.params;
  const isOwn = useIsOwnPlayer(playerId);
  const playerQuery = usePlayer(playerId);
  const player = playerQuery.data;

  if (!player) {
    return (
      <Screen hasBottomInset header={<ScreenHeader title={t('player.title')} />}>
        {player === null ? (
          <EmptyState
            icon="player"
            color={colors.foregroundTertiary}
            title={t('player.deleted')}
            message={t('player.deletedMessage')}
          />
        ) : (
          <QueryState query={playerQuery} skeleton={<ListSkeleton heroHeight={260} />} />
        )}
      </Screen>
    );
  }

  const action = isOwn ? <SettingsButton /> : <PlayerSafetyMenu player={player} />;
  return (
    <Screen
      hasBottomInset={isOwn}
      header={<ScreenHeader title={t('player.title')} action={action} />}
    >
      <PlayerPage player={player} />
      {!isOwn && <OtherPlayerFooter player={player} />}
    </Screen>
  );
}
