import { useNavigation, useRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { NoticeBar } from '../../../components/NoticeBar';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { formatTimeLeft } from '../../../lib/formatDuration';
import { joinDetails } from '../../../lib/joinDetails';
import { useBattleTasks } from '../../../queries/BattleTasksProvider';
import { colors } from '../../../theme';
import { useInvitationTitle } from './useInvitationTitle';

// The list that already shows every task, the forms and the photo viewer.
const ROUTES_WITHOUT_BANNER = [
  'MyBattles',
  'AddVenue',
  'CreateBattle',
  'EditProfile',
  'TopForm',
  'VenuePhotos',
];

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

/** The most urgent result or invitation, unless its own room is the current screen. */
export function TaskBanner() {
  const { t } = useTranslation();
  const route = useRoute();
  const { awaitingBattles, invitations, nowMs } = useBattleTasks();
  // Offline neither can be answered, and the reconnecting bar needs the space.
  if (!useIsOnline() || ROUTES_WITHOUT_BANNER.includes(route.name)) return null;

  const currentBattleId = route.params?.battleId;
  const battle = awaitingBattles.find(({ id }) => id !== currentBattleId);
  if (battle) {
    const message = joinDetails(
      t('myBattles.awaitingMe'),
      formatTimeLeft(battle.deadlineAt, nowMs),
    );
    return (
      <BattleNotice battleId={battle.id} icon="clock" color={colors.venue} message={message} />
    );
  }
  const invitation = invitations.find(({ battleId }) => battleId !== currentBattleId);
  return invitation ? <InvitationNotice invitation={invitation} /> : null;
}
