import {
  getStartTimeRefusal,
  MAX_BATTLE_PLAYERS,
  MIN_BATTLE_PLAYERS,
  SECOND_MS,
} from '@gatuo/functions/domain';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '../../../components/Card';
import { Field } from '../../../components/Field';
import { Form } from '../../../components/Form';
import { GenerationField } from '../../../components/GenerationField';
import { IconLine } from '../../../components/IconLine';
import { ListRow } from '../../../components/ListRow';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { VenueMarker } from '../../../components/VenueMarker';
import { useNow } from '../../../hooks/useNow';
import { formatVenueDistance } from '../../../lib/formatDistance';
import { formatStartTime } from '../../../lib/formatTime';
import { getErrorMessage } from '../../../lib/getErrorMessage';
import { getMainGeneration } from '../../../lib/getMainGeneration';
import { useCreateBattle } from '../../../queries/useBattleActions';
import { useInvitePlayer } from '../../../queries/useInvitations';
import { useOwnPlayer } from '../../../queries/usePlayer';
import { useVenueLocation } from '../../../queries/useVenue';
import { useSafetyNote } from '../../safety/useSafetyNote';
import { StartTimeField } from './StartTimeField';
import { getDefaultStartAt } from './startTimeOptions';

const DEFAULT_MAX_PLAYERS = 4;
const MAX_PLAYERS_OPTIONS = Array.from(
  { length: MAX_BATTLE_PLAYERS - MIN_BATTLE_PLAYERS + 1 },
  (_, optionIndex) => ({
    value: MIN_BATTLE_PLAYERS + optionIndex,
    label: String(MIN_BATTLE_PLAYERS + optionIndex),
  }),
);

/** `route.params` is `{ venue, type, inviteeId? }`; the invitee is invited to the new room. */
export function CreateBattleScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { venue, inviteeId } = route.params;
  const nowMs = useNow(10 * SECOND_MS);
  const location = useVenueLocation(venue);
  const mainGeneration = getMainGeneration(useOwnPlayer().data);
  const createBattleMutation = useCreateBattle();
  const invitePlayerMutation = useInvitePlayer();

  const [battleId] = useState(randomUUID);
  const [type, setType] = useState(route.params.type);
  const [generation, setGeneration] = useState(mainGeneration);
  const [startAt, setStartAt] = useState(getDefaultStartAt(nowMs));
  const [maxPlayers, setMaxPlayers] = useState(DEFAULT_MAX_PLAYERS);
  const isScheduled = type === 'SCHEDULED';
  const refusal = isScheduled && getStartTimeRefusal(startAt, nowMs);

  function openRoom(battle) {
    if (inviteeId) invitePlayerMutation.mutate({ battleId: battle.id, inviteeId });
    navigation.replace('Battle', { battleId: battle.id });
  }

  function submitBattle() {
    const input = {
      battleId,
      venueId: venue.id,
      type,
      generation,
      maxPlayers,
      startAt: isScheduled ? startAt : null,
    };
    createBattleMutation.mutate(input, { onSuccess: openRoom });
  }

  const { enterBattle, safetySheet } = useSafetyNote(submitBattle);

  return (
    <Screen header={<ScreenHeader title={t('createBattle.title')} />}>
      <Form
        submitLabel={
          isScheduled
            ? t('createBattle.submitScheduled', { startTime: formatStartTime(startAt, nowMs) })
            : t('createBattle.submitInstant')
        }
        isSubmitting={createBattleMutation.isPending}
        isSubmitDisabled={Boolean(refusal)}
        errorMessage={refusal && getErrorMessage({ reason: refusal })}
        onSubmit={enterBattle}
      >
        <Card style={styles.venue}>
          <ListRow
            leading={<VenueMarker />}
            title={venue.name}
            subtitle={location && formatVenueDistance(location)}
          />
        </Card>
        <SegmentedControl
          label={t('createBattle.typeLabel')}
          options={[
            { value: 'INSTANT', icon: 'flash', label: t('battle.types.INSTANT') },
            { value: 'SCHEDULED', icon: 'calendar', label: t('battle.types.SCHEDULED') },
          ]}
          value={type}
          onChange={setType}
        />
        <GenerationField value={generation} onChange={setGeneration} />
        {isScheduled && <StartTimeField value={startAt} nowMs={nowMs} onChange={setStartAt} />}
        <Field label={t('createBattle.maxPlayers')}>
          <SegmentedControl
            label={t('createBattle.maxPlayers')}
            options={MAX_PLAYERS_OPTIONS}
            value={maxPlayers}
            onChange={setMaxPlayers}
          />
        </Field>
        {!isScheduled && <IconLine icon="clock" text={t('createBattle.instantHint')} />}
      </Form>
      {safetySheet}
    </Screen>
  );
}

const styles = StyleSheet.create({
  venue: { paddingVertical: 0 },
});
