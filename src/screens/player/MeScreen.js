import { useTranslation } from 'react-i18next';

import { QueryState } from '../../components/QueryState';
import { Screen } from '../../components/Screen';
import { ListSkeleton } from '../../components/Skeleton';
import { TabHeader } from '../../components/TabHeader';
import { useOwnPlayer } from '../../queries/usePlayer';
import { PlayerPage } from './PlayerPage';
import { SettingsButton } from './SettingsButton';

export function MeScreen() {
  const { t } = useTranslation();
  const ownPlayer = useOwnPlayer();

  if (ownPlayer.data) {
    return (
      <Screen>
        <PlayerPage player={ownPlayer.data} headerAction={<SettingsButton />} />
      </Screen>
    );
  }

  const header = (
    <TabHeader title={t('tabs.Me')}>
      <SettingsButton />
    </TabHeader>
  );
  return (
    <Screen header={header}>
      <QueryState query={ownPlayer} skeleton={<ListSkeleton heroHeight={260} />} />
    </Screen>
  );
}
