import { useNavigation, useRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { NoticeBar } from '../../../components/NoticeBar';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { formatTimeLeft } from '../../../lib/formatDuration';
import { joinDetails } from '../../../lib/joinDetails';
import { useBattleTasks } from '../../../queries/BattleTasksProvider';
import { colors } from '../../../theme';
import { useInvitationTitle } from './useInvitationTitle';

function BattleNotice({ battleId, ...noticeProps }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const action = {
    label: t('myBattles.view'),
    onPress: () => navigation.push('Battle', { battleId }),
  };
  return <NoticeBar action={action} {...noticeProps} />;
}

function InvitationNotice({ invitation }) {
  return (
    <BattleNotice
      battleId={invitation.battleId}
      icon="invite"
      color={colors.accent}
      message={useInvitationTitle(invitation)}
    />
  );
}

/** The most urgent result or invitation, on every screen that does not already show it. */
export function TaskBanner() {
  const { t } = useTranslation();
  const route = useRoute();
  const { awaitingBattles, invitations, nowMs } = useBattleTasks();
  // Offline neither can be answered, and the reconnecting bar needs the space.
  if (!useIsOnline() || route.name === 'MyBattles') return null;

  const openBattleId = route.params?.battleId;
  const battle = awaitingBattles.find(({ id }) => id !== openBattleId);
  if (battle) {
    const message = joinDetails(
      t('myBattles.awaitingMe'),
      formatTimeLeft(battle.deadlineAt, nowMs),
    );
    return (
      <BattleNotice battleId={battle.id} icon="clock" color={colors.venue} message={message} />
    );
  }
  const invitation = invitations.find(({ battleId }) => battleId !== openBattleId);
  return invitation ? <InvitationNotice invitation={invitation} /> : null;
}
