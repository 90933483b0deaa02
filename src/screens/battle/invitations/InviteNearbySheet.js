import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar } from '../../../components/Avatar';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { ListRow } from '../../../components/ListRow';
import { QueryState } from '../../../components/QueryState';
import { Sheet } from '../../../components/Sheet';
import { ListSkeleton } from '../../../components/Skeleton';
import { GenerationTag } from '../../../components/Tag';
import { useLocationAccess } from '../../../queries/useLocationAccess';
import { useNearby } from '../../../queries/useNearby';
import { InviteButton } from './InviteButton';

const MAX_CANDIDATE_COUNT = 30;

/** Lists the nearest players for `battle`, with those who play its generation first. */
export function InviteNearbySheet({ battle, onClose }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isLocationGranted = useLocationAccess().data?.isGranted === true;
  const nearby = useNearby({ isEnabled: isLocationGranted });
  const hasGeneration = (player) => player.generations.includes(battle.generation);
  const candidates = (nearby.data?.players ?? [])
    .filter(({ id }) => !battle.participantIds.includes(id))
    .sort((left, right) => hasGeneration(right) - hasGeneration(left))
    .slice(0, MAX_CANDIDATE_COUNT);

  // That tab asks for the permission. `FindBattleButton` would not work here: a sheet's content
  // renders outside the screen, without its `navigation`.
  const openNearby = () => navigation.popTo('Home', { screen: 'Nearby' });

  function renderEmptyState() {
    if (!isLocationGranted) {
      return (
        <EmptyState isInline icon="locationOff" title={t('locationAccess.deniedTitle')}>
          <Button icon="radar" label={t('invitations.openNearby')} onPress={openNearby} />
        </EmptyState>
      );
    }
    if (!nearby.data)
      return <QueryState isInline query={nearby} skeleton={<ListSkeleton rowCount={3} />} />;
    return <EmptyState isInline icon="radar" title={t('invitations.noCandidates')} />;
  }

  return (
    <Sheet title={t('invitations.inviteNearby')} onClose={onClose}>
      <View>
        {candidates.map((player) => (
          <ListRow
            key={player.id}
            leading={<Avatar player={player} />}
            title={player.nickname}
            titleAccessory={
              hasGeneration(player) && <GenerationTag generation={battle.generation} />
            }
            subtitle={t(`nearby.buckets.${player.distanceBucket}`)}
            trailing={<InviteButton battleId={battle.id} invitee={player} />}
          />
        ))}
        {candidates.length === 0 && renderEmptyState()}
      </View>
    </Sheet>
  );
}
