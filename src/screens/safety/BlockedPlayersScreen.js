import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';

import { Avatar } from '../../components/Avatar';
import { Divider } from '../../components/Divider';
import { EmptyState } from '../../components/EmptyState';
import { ListRow } from '../../components/ListRow';
import { QueryState } from '../../components/QueryState';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ListSkeleton } from '../../components/Skeleton';
import { useBlockedPlayers } from '../../queries/useSafety';
import { layout } from '../../theme';
import { UnblockButton } from './UnblockButton';

function renderPlayer({ item: player }) {
  return (
    <ListRow
      leading={<Avatar player={player} />}
      title={player.nickname}
      trailing={<UnblockButton isCompact player={player} />}
    />
  );
}

export function BlockedPlayersScreen() {
  const { t } = useTranslation();
  const players = useBlockedPlayers();

  function renderContent() {
    if (!players.data) return <QueryState query={players} skeleton={<ListSkeleton />} />;
    if (players.data.length === 0) {
      return (
        <EmptyState
          icon="block"
          title={t('blocking.emptyTitle')}
          message={t('blocking.emptyMessage')}
        />
      );
    }
    return (
      <FlatList
        data={players.data}
        renderItem={renderPlayer}
        ItemSeparatorComponent={Divider}
        contentContainerStyle={layout.gutter}
      />
    );
  }

  return (
    <Screen hasBottomInset header={<ScreenHeader title={t('blocking.listTitle')} />}>
      {renderContent()}
    </Screen>
  );
}
