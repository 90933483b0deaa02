import { SECOND_MS } from '@gatuo/functions/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '../../components/Avatar';
import { Card } from '../../components/Card';
import { IconLine } from '../../components/IconLine';
import { QueryState } from '../../components/QueryState';
import { Section } from '../../components/Section';
import { Skeleton, SkeletonBlock } from '../../components/Skeleton';
import { useNow } from '../../hooks/useNow';
import { formatTimeLeft } from '../../lib/formatDuration';
import { formatStartTime } from '../../lib/formatTime';
import { joinDetails } from '../../lib/joinDetails';
import { useVenueBattles } from '../../queries/useBattle';
import { colors, layout, spacing } from '../../theme';
import { BattleCard } from '../battle/BattleCard';

const MAX_AVATAR_COUNT = 4;

function VenueBattleCard({ battle, nowMs }) {
  const { t } = useTranslation();
  const { participants, maxPlayers, hostId } = battle;
  const isInstant = battle.type === 'INSTANT';
  const host = participants.find(({ id }) => id === hostId);
  return (
    <BattleCard
      battleId={battle.id}
      generation={battle.generation}
      title={t(`battle.types.${battle.type}`)}
      status={
        isInstant
          ? joinDetails(t('battle.states.OPEN'), formatTimeLeft(battle.deadlineAt, nowMs))
          : formatStartTime(battle.startAt)
      }
      statusColor={isInstant ? colors.accent : colors.foreground}
      leading={
        <View style={styles.avatars}>
          {participants.slice(0, MAX_AVATAR_COUNT).map((player) => (
            <Avatar key={player.id} player={player} size={30} style={styles.avatar} />
          ))}
        </View>
      }
      details={joinDetails(
        t('battle.participantCount', { participantCount: participants.length, maxPlayers }),
        host && t('battle.hostName', { nickname: host.nickname }),
      )}
    />
  );
}

export function VenueBattles({ venueId }) {
  const { t } = useTranslation();
  const nowMs = useNow(30 * SECOND_MS);
  const battlesQuery = useVenueBattles(venueId);
  const battles = battlesQuery.data;

  function renderContent() {
    if (!battles) {
      const skeleton = (
        <Skeleton>
          <SkeletonBlock height={92} />
        </Skeleton>
      );
      return <QueryState isInline query={battlesQuery} skeleton={skeleton} />;
    }
    if (battles.length > 0)
      return battles.map((battle) => (
        <VenueBattleCard key={battle.id} battle={battle} nowMs={nowMs} />
      ));
    return (
      <Card>
        <IconLine icon="battle" color={colors.venue} text={t('battle.noBattles')} />
      </Card>
    );
  }

  return (
    <Section
      title={t('battle.sectionTitle')}
      note={battles?.length > 0 && t('battle.battleCount', { battleCount: battles.length })}
    >
      <View style={layout.stack}>{renderContent()}</View>
    </Section>
  );
}

const styles = StyleSheet.create({
  avatars: { flexDirection: 'row', paddingRight: spacing.sm - 2 },
  avatar: { marginRight: -(spacing.sm - 2) },
});
