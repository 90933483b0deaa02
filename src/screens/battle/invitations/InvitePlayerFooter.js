import { getBattleRefusal } from '@gatuo/functions/domain';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { Footer } from '../../../components/Footer';
import { Icon } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import { Section } from '../../../components/Section';
import { Sheet } from '../../../components/Sheet';
import { GenerationTag } from '../../../components/Tag';
import { VenueMarker } from '../../../components/VenueMarker';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { formatVenueDistance } from '../../../lib/formatDistance';
import { formatBattleTime } from '../../../lib/formatBattleTime';
import { joinDetails } from '../../../lib/joinDetails';
import { useSession } from '../../../queries/SessionContext';
import { useBattleTasks } from '../../../queries/BattleTasksProvider';
import { useNearby } from '../../../queries/useNearby';
import { colors, layout } from '../../../theme';
import { InviteButton } from './InviteButton';

const MAX_VENUE_COUNT = 5;

function InvitePlayerSheet({ invitee, venues, onChooseVenue, onAddVenue, onClose }) {
  const { t } = useTranslation();
  const { playerId } = useSession();
  const { activeBattles, nowMs } = useBattleTasks();
  const battles = activeBattles.filter(
    (battle) =>
      !getBattleRefusal('INVITE', battle, { playerId, nowMs }) &&
      !battle.participantIds.includes(invitee.id),
  );

  return (
    <Sheet title={t('invitations.inviteTitle', { nickname: invitee.nickname })} onClose={onClose}>
      {battles.length > 0 && (
        <Section title={t('invitations.chooseBattle')}>
          {battles.map((battle) => (
            <ListRow
              key={battle.id}
              title={battle.venueName}
              titleAccessory={<GenerationTag generation={battle.generation} />}
              subtitle={formatBattleTime(battle)}
              trailing={<InviteButton battleId={battle.id} invitee={invitee} />}
            />
          ))}
        </Section>
      )}
      <Section title={t('invitations.chooseVenue')}>
        {venues.slice(0, MAX_VENUE_COUNT).map((venue) => (
          <ListRow
            key={venue.id}
            leading={<VenueMarker size={34} />}
            label={joinDetails(venue.name, formatVenueDistance(venue))}
            title={venue.name}
            subtitle={formatVenueDistance(venue)}
            trailing={<Icon name="forward" size={16} color={colors.foregroundTertiary} />}
            onPress={() => onChooseVenue(venue)}
          />
        ))}
        {venues.length === 0 && (
          <EmptyState
            isInline
            icon="location"
            color={colors.venue}
            title={t('nearby.emptyAreaTitle')}
          >
            <Button icon="add" label={t('addVenue.title')} onPress={onAddVenue} />
          </EmptyState>
        )}
      </Section>
    </Sheet>
  );
}

/** Leads from `invitee`'s page to a battle: an existing open one, or a new one at a nearby venue. */
export function InvitePlayerFooter({ invitee }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const sheet = useDisclosure();
  const nearbyResult = useNearby({ isEnabled: false }).data;
  const isNearby = nearbyResult?.players.some(({ id }) => id === invitee.id);

  function createBattleAt(venue) {
    sheet.close();
    navigation.navigate('CreateBattle', { venue, type: 'INSTANT', inviteeId: invitee.id });
  }

  function addVenue() {
    sheet.close();
    navigation.navigate('AddVenue');
  }

  if (!isNearby) return <Footer note={t('invitations.notNearby')} />;
  return (
    <Footer>
      <Button
        icon="battle"
        label={t('invitations.invitePlayer')}
        onPress={sheet.open}
        style={layout.fill}
      />
      {sheet.isOpen && (
        <InvitePlayerSheet
          invitee={invitee}
          venues={nearbyResult.venues}
          onChooseVenue={createBattleAt}
          onAddVenue={addVenue}
          onClose={sheet.close}
        />
      )}
    </Footer>
  );
}
