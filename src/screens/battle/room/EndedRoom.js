import { useTranslation } from 'react-i18next';

import { MatchList } from '../results/MatchList';
import { OutcomeDetails } from '../results/OutcomeDetails';
import { OutcomeHero } from '../results/OutcomeHero';
import { EndedRoomActions } from './EndedRoomActions';
import { ParticipantGrid } from './ParticipantGrid';
import { RoomBody } from './RoomBody';
import { RoomCard } from './RoomCard';
import { useRoom } from './RoomContext';
import { RoomMessage } from './RoomMessage';

function getMessageKey({ battle, state, isHost }) {
  if (state === 'COMPLETED') return 'room.completedMessage';
  if (state === 'DISPUTED') return 'room.disputedMessage';
  if (state === 'CANCELLED') {
    const isOwnCancellation = isHost && battle.cancelReason === 'HOST';
    return isOwnCancellation ? 'room.cancelledByMe' : `room.cancelMessages.${battle.cancelReason}`;
  }
  return battle.startedAt ? 'room.expiredAfterStart' : 'room.expiredBeforeStart';
}

/** A completed, disputed, cancelled or expired battle. */
export function EndedRoom() {
  const { t } = useTranslation();
  const room = useRoom();
  const { battle, state, playerId } = room;
  const outcome = battle.outcomes?.[playerId];
  return (
    <>
      <RoomBody>
        {outcome ? (
          <>
            <OutcomeHero outcome={outcome} />
            <OutcomeDetails outcome={outcome} />
          </>
        ) : (
          <RoomCard>
            <RoomMessage title={t(`room.endedTitles.${state}`)} message={t(getMessageKey(room))} />
          </RoomCard>
        )}
        {battle.matchResults.length > 0 ? <MatchList /> : <ParticipantGrid />}
      </RoomBody>
      <EndedRoomActions />
    </>
  );
}
