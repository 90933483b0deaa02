import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import { QueryState } from '../../components/QueryState';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ListSkeleton } from '../../components/Skeleton';
import { useIsOwnPlayer, usePlayer } from '../../queries/usePlayer';
import { colors } from '../../theme';
import { InvitePlayerFooter } from '../battle/invitations/InvitePlayerFooter';
import { PlayerPage } from './PlayerPage';
import { SettingsButton } from './SettingsButton';

export function PlayerScreen({ route }) {
  const { t } = useTranslation();
  const { playerId } = route.params;
  const isOwn = useIsOwnPlayer(playerId);
  const playerQuery = usePlayer(playerId);
  const player = playerQuery.data;

  function renderContent() {
    if (player === undefined)
      return <QueryState query={playerQuery} skeleton={<ListSkeleton heroHeight={260} />} />;
    if (player === null) {
      return (
        <EmptyState
          icon="player"
          color={colors.foregroundTertiary}
          title={t('player.deleted')}
          message={t('player.deletedMessage')}
        />
      );
    }
    return (
      <>
        <PlayerPage player={player} />
        {!isOwn && <InvitePlayerFooter invitee={player} />}
      </>
    );
  }

  return (
    <Screen
      hasBottomInset={isOwn}
      header={<ScreenHeader title={t('player.title')} action={isOwn && <SettingsButton />} />}
    >
      {renderContent()}
    </Screen>
  );
}
