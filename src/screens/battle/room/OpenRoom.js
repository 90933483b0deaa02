import { useTranslation } from 'react-i18next';

import { useDisclosure } from '../../../hooks/useDisclosure';
import { InviteNearbySheet } from '../invitations/InviteNearbySheet';
import { OpenRoomActions } from './OpenRoomActions';
import { ParticipantGrid } from './ParticipantGrid';
import { RoomBody } from './RoomBody';
import { RoomCard } from './RoomCard';
import { useRoom } from './RoomContext';
import { RoomCountdown } from './RoomCountdown';

export function OpenRoom() {
  const { t } = useTranslation();
  const { battle, nowMs, getRefusal } = useRoom();
  const inviteSheet = useDisclosure();
  const isUpcoming = battle.type === 'SCHEDULED' && nowMs < battle.startAt;
  return (
    <>
      <RoomBody>
        <RoomCard>
          <RoomCountdown
            label={t(isUpcoming ? 'room.untilStart' : 'room.untilExpiry')}
            targetAt={isUpcoming ? battle.startAt : battle.deadlineAt}
          />
        </RoomCard>
        <ParticipantGrid onInvite={getRefusal('INVITE') ? null : inviteSheet.open} />
      </RoomBody>
      <OpenRoomActions />
      {inviteSheet.isOpen && <InviteNearbySheet battle={battle} onClose={inviteSheet.close} />}
    </>
  );
}
