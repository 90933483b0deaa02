import { useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { Footer } from '../../../components/Footer';
import { useCreateBattle } from '../../../queries/useBattleActions';
import { layout } from '../../../theme';
import { useRoom } from './RoomContext';

/** Opens an instant room with the same settings, or joins the one that another player opened. */
function RematchButton({ battle }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [battleId] = useState(randomUUID);
  const createBattleMutation = useCreateBattle();
  const { id: previousBattleId, venueId, generation, maxPlayers } = battle;

  function startRematch() {
    createBattleMutation.mutate(
      { battleId, previousBattleId, venueId, type: 'INSTANT', generation, maxPlayers },
      { onSuccess: (rematch) => navigation.replace('Battle', { battleId: rematch.id }) },
    );
  }

  return (
    <Button
      label={t('room.rematch')}
      isBusy={createBattleMutation.isPending}
      onPress={startRematch}
      style={layout.fill}
    />
  );
}

export function EndedRoomActions() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { battle, isParticipant } = useRoom();
  const { state, generation, venueId } = battle;
  const hasRematch = isParticipant && ['COMPLETED', 'DISPUTED'].includes(state);
  const buttonProps = { variant: hasRematch ? 'secondary' : 'primary', style: layout.fill };

  function openRanks() {
    navigation.popTo('Home', {
      screen: 'Ranks',
      params: { generation, area: 'COUNTY', county: undefined },
    });
  }

  return (
    <Footer>
      {state === 'COMPLETED' ? (
        <Button label={t('outcome.viewRanks')} onPress={openRanks} {...buttonProps} />
      ) : (
        <Button
          label={t('room.backToVenue')}
          onPress={() => navigation.popTo('Venue', { venueId })}
          {...buttonProps}
        />
      )}
      {hasRematch && <RematchButton battle={battle} />}
    </Footer>
  );
}
