import { getEffectiveState, getMatchesAwaitingPlayer } from '@gatuo/functions/domain';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { EmptyState } from '../../../components/EmptyState';
import { FindBattleButton } from '../../../components/FindBattleButton';
import { QueryState } from '../../../components/QueryState';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { Section } from '../../../components/Section';
import { ListSkeleton } from '../../../components/Skeleton';
import { formatTimeLeft } from '../../../lib/formatDuration';
import { formatPointChange } from '../../../lib/formatStats';
import { formatStartTime } from '../../../lib/formatTime';
import { joinDetails } from '../../../lib/joinDetails';
import { useSession } from '../../../queries/SessionContext';
import { useEndedBattles } from '../../../queries/useBattle';
import { useBattleTasks } from '../../../queries/BattleTasksProvider';
import { colors, layout, spacing } from '../../../theme';
import { BattleCard } from '../BattleCard';
import { BATTLE_STATE_COLORS } from '../battleStateColors';
import { useInvitationTitle } from './useInvitationTitle';

function InvitationCard({ invitation }) {
  return (
    <BattleCard
      battleId={invitation.battleId}
      generation={invitation.generation}
      title={useInvitationTitle(invitation)}
      details={joinDetails(invitation.venueName, formatStartTime(invitation.startAt))}
    />
  );
}

function OwnBattleCard({ battle, nowMs }) {
  const { t } = useTranslation();
  const { playerId } = useSession();
  const state = getEffectiveState(battle, nowMs);
  const isAwaitingMe = getMatchesAwaitingPlayer(battle, playerId).length > 0;
  const outcome = battle.outcomes?.[playerId];
  const stateLabel = t(isAwaitingMe ? 'results.yourTurn' : `battle.states.${state}`);
  return (
    <BattleCard
      battleId={battle.id}
      generation={battle.generation}
      title={battle.venueName}
      status={outcome ? formatPointChange(outcome.pointsAfter - outcome.pointsBefore) : stateLabel}
      statusColor={
        isAwaitingMe || outcome?.pointsAfter < outcome?.pointsBefore
          ? colors.venue
          : BATTLE_STATE_COLORS[state]
      }
      details={joinDetails(
        formatStartTime(battle.startAt),
        t('battle.participantCount', {
          participantCount: battle.participantIds.length,
          maxPlayers: battle.maxPlayers,
        }),
        isAwaitingMe && formatTimeLeft(battle.deadlineAt, nowMs),
      )}
    />
  );
}

function CardSection({ title, children }) {
  if (children.length === 0) return null;
  return (
    <Section title={title}>
      <View style={layout.stack}>{children}</View>
    </Section>
  );
}

export function MyBattlesScreen() {
  const { t } = useTranslation();
  const { activeBattles, awaitingBattles, invitations, nowMs } = useBattleTasks();
  const endedQuery = useEndedBattles();
  const endedBattles = endedQuery.data ?? [];
  const renderBattle = (battle) => <OwnBattleCard key={battle.id} battle={battle} nowMs={nowMs} />;

  function renderContent() {
    if (activeBattles.length + invitations.length + endedBattles.length > 0) {
      return (
        <ScrollView contentContainerStyle={styles.content}>
          <CardSection title={t('results.yourTurn')}>
            {awaitingBattles.map(renderBattle)}
          </CardSection>
          <CardSection title={t('invitations.section')}>
            {invitations.map((invitation) => (
              <InvitationCard key={invitation.id} invitation={invitation} />
            ))}
          </CardSection>
          <CardSection title={t('myBattles.active')}>
            {activeBattles.filter((battle) => !awaitingBattles.includes(battle)).map(renderBattle)}
          </CardSection>
          <CardSection title={t('myBattles.ended')}>{endedBattles.map(renderBattle)}</CardSection>
          {!endedQuery.data && (
            <QueryState isInline query={endedQuery} skeleton={<ListSkeleton rowCount={2} />} />
          )}
        </ScrollView>
      );
    }
    if (!endedQuery.data) return <QueryState query={endedQuery} skeleton={<ListSkeleton />} />;
    return (
      <EmptyState
        icon="battle"
        color={colors.venue}
        title={t('myBattles.emptyTitle')}
        message={t('myBattles.emptyMessage')}
      >
        <FindBattleButton />
      </EmptyState>
    );
  }

  return (
    <Screen hasBottomInset header={<ScreenHeader title={t('myBattles.title')} />}>
      {renderContent()}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { ...layout.content, gap: spacing.sm, paddingTop: 0 },
});
