import {
  ACTIVE_BATTLE_STATES,
  getBattleRefusal,
  getEffectiveState,
  SECOND_MS,
} from '@gatuo/functions/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import { QueryState } from '../../components/QueryState';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ListSkeleton } from '../../components/Skeleton';
import { useNow } from '../../hooks/useNow';
import { useSession } from '../../queries/SessionContext';
import { useBattle, useParticipants } from '../../queries/useBattle';
import { MuteButton } from './arena/MuteButton';
import { ConfirmationRoom } from './room/ConfirmationRoom';
import { EndedRoom } from './room/EndedRoom';
import { OpenRoom } from './room/OpenRoom';
import { RoomContext } from './room/RoomContext';
import { StartedRoom } from './room/StartedRoom';

const ACTIVE_ROOM_VIEWS = {
  OPEN: OpenRoom,
  STARTED: StartedRoom,
  AWAITING_CONFIRM: ConfirmationRoom,
};
const ROOM_SKELETON = <ListSkeleton heroHeight={280} rowCount={2} />;

function Room({ battle }) {
  const { t } = useTranslation();
  const { playerId } = useSession();
  const nowMs = useNow(5 * SECOND_MS);
  const participants = useParticipants(battle);
  const [initialState] = useState(battle.state);
  const state = getEffectiveState(battle, nowMs);
  const isParticipant = battle.participantIds.includes(playerId);

  function getPlayer(id) {
    const player = participants.data[id];
    // A player who has just joined is undefined until the next fetch; a deleted one is null.
    return player ?? { id, nickname: t(player === null ? 'player.deleted' : 'common.loading') };
  }

  const room = {
    battle,
    state,
    nowMs,
    playerId,
    isParticipant,
    isHost: battle.hostId === playerId,
    hasJustEnded:
      ACTIVE_BATTLE_STATES.includes(initialState) && !ACTIVE_BATTLE_STATES.includes(state),
    getPlayer,
    getRefusal: (action) => getBattleRefusal(action, battle, { playerId, nowMs }),
  };
  const RoomView = ACTIVE_ROOM_VIEWS[state] ?? EndedRoom;
  const header = (
    <ScreenHeader
      title={t(`room.titles.${state}`)}
      action={state === 'STARTED' && isParticipant && <MuteButton />}
    />
  );

  return (
    <Screen header={header}>
      <RoomContext value={room}>
        {participants.data ? (
          <RoomView />
        ) : (
          <QueryState query={participants} skeleton={ROOM_SKELETON} />
        )}
      </RoomContext>
    </Screen>
  );
}

export function BattleScreen({ route }) {
  const { t } = useTranslation();
  const battle = useBattle(route.params.battleId);
  if (battle.data) return <Room battle={battle.data} />;
  return (
    <Screen hasBottomInset header={<ScreenHeader title={t('room.titles.OPEN')} />}>
      {battle.data === null ? (
        <EmptyState icon="battle" title={t('errors.BATTLE_NOT_FOUND')} />
      ) : (
        <QueryState query={battle} skeleton={ROOM_SKELETON} />
      )}
    </Screen>
  );
}
