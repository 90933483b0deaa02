import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { ConfirmationSheet } from '../../../components/ConfirmationSheet';
import { Footer } from '../../../components/Footer';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { getErrorMessage } from '../../../lib/getErrorMessage';
import { useBattleTasks } from '../../../queries/BattleTasksProvider';
import { useBattleAction } from '../../../queries/useBattleActions';
import { useDeclineInvitation } from '../../../queries/useInvitations';
import { layout } from '../../../theme';
import { useSafetyNote } from '../../safety/useSafetyNote';
import { useRoom } from './RoomContext';

/** Returns the props of a button for `action`, and a `note` that says why it is unavailable. */
function useActionButton(action) {
  const { battle, getRefusal } = useRoom();
  const mutation = useBattleAction(action, battle.id);
  const reason = getRefusal(action);
  return {
    note: reason && getErrorMessage({ reason }),
    buttonProps: {
      isDisabled: reason !== null,
      isBusy: mutation.isPending,
      onPress: () => mutation.mutate(),
    },
  };
}

function HostActions() {
  const { t } = useTranslation();
  const start = useActionButton('START');
  const cancel = useActionButton('CANCEL').buttonProps;
  const cancelSheet = useDisclosure();
  return (
    <Footer note={start.note}>
      <Button
        variant="danger"
        label={t('room.cancel')}
        onPress={cancelSheet.open}
        style={layout.minorAction}
      />
      <Button
        icon="battle"
        label={t('room.start')}
        {...start.buttonProps}
        style={layout.majorAction}
      />
      {cancelSheet.isOpen && (
        <ConfirmationSheet
          isDestructive
          title={t('room.cancelTitle')}
          message={t('room.cancelMessage')}
          confirmLabel={t('room.cancel')}
          cancelLabel={t('room.keepBattle')}
          isBusy={cancel.isBusy}
          onConfirm={cancel.onPress}
          onClose={cancelSheet.close}
        />
      )}
    </Footer>
  );
}

function ParticipantActions() {
  const { t } = useTranslation();
  const leave = useActionButton('LEAVE');
  return (
    <Footer note={t('room.waitingForHost')}>
      <Button variant="danger" label={t('room.leave')} {...leave.buttonProps} style={layout.fill} />
    </Footer>
  );
}

function VisitorActions() {
  const { t } = useTranslation();
  const { battle } = useRoom();
  const join = useActionButton('JOIN');
  const { enterBattle, safetySheet } = useSafetyNote(join.buttonProps.onPress);
  const declineMutation = useDeclineInvitation();
  const isInvited = useBattleTasks().invitations.some(({ battleId }) => battleId === battle.id);
  return (
    <Footer note={join.note}>
      {isInvited && (
        <Button
          variant="secondary"
          label={t('invitations.decline')}
          isBusy={declineMutation.isPending}
          onPress={() => declineMutation.mutate({ battleId: battle.id })}
          style={layout.minorAction}
        />
      )}
      <Button
        icon="battle"
        label={t(isInvited ? 'invitations.accept' : 'room.join')}
        {...join.buttonProps}
        onPress={enterBattle}
        style={layout.majorAction}
      />
      {safetySheet}
    </Footer>
  );
}

export function OpenRoomActions() {
  const { isHost, isParticipant } = useRoom();
  if (isHost) return <HostActions />;
  return isParticipant ? <ParticipantActions /> : <VisitorActions />;
}
