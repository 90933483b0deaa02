import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '../../../components/Avatar';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { Section } from '../../../components/Section';
import { Caption, Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { formatNumber } from '../../../lib/formatStats';
import { joinDetails } from '../../../lib/joinDetails';
import { colors, layout, spacing } from '../../../theme';
import { useRoom } from './RoomContext';

function ParticipantSeat({ participantId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { battle, playerId, getPlayer } = useRoom();
  const player = getPlayer(participantId);
  const isHost = participantId === battle.hostId;
  const points =
    player.points === undefined
      ? t('room.unranked')
      : t('stats.points', { points: formatNumber(player.points) });
  const detail = isHost ? t('battle.host') : points;
  return (
    <Card
      label={joinDetails(player.nickname, detail)}
      onPress={() => navigation.push('Player', { playerId: participantId })}
      style={styles.seat}
    >
      <Avatar
        player={player}
        size={38}
        color={participantId === playerId ? colors.accent : undefined}
      />
      <View style={layout.fill}>
        <Text variant="label" numberOfLines={2}>
          {player.nickname}
        </Text>
        <Caption numberOfLines={1} color={isHost ? colors.warning : colors.foregroundTertiary}>
          {detail}
        </Caption>
      </View>
    </Card>
  );
}

function FreeSeat({ onInvite }) {
  const { t } = useTranslation();
  if (!onInvite) {
    return (
      <View style={[layout.placeholder, styles.seat]}>
        <Caption>{t('room.freeSeat')}</Caption>
      </View>
    );
  }
  return (
    <Touchable
      label={t('invitations.inviteNearby')}
      onPress={onInvite}
      style={[layout.placeholder, styles.seat]}
    >
      <Icon name="invite" size={18} color={colors.foregroundSecondary} />
      <Text variant="control" color={colors.foregroundSecondary} style={layout.shrink}>
        {t('invitations.inviteNearby')}
      </Text>
    </Touchable>
  );
}

/** The participants, and the free seats of an open room. `onInvite` makes the first one a button. */
export function ParticipantGrid({ onInvite }) {
  const { t } = useTranslation();
  const { battle, state } = useRoom();
  const { participantIds, maxPlayers } = battle;
  const participantCount = participantIds.length;
  return (
    <Section
      title={t('room.participants')}
      note={t('battle.seatCount', { participantCount, maxPlayers })}
    >
      <View style={styles.grid}>
        {Array.from(
          { length: state === 'OPEN' ? maxPlayers : participantCount },
          (_, seatIndex) => (
            <View key={participantIds[seatIndex] ?? seatIndex} style={styles.cell}>
              {seatIndex < participantCount ? (
                <ParticipantSeat participantId={participantIds[seatIndex]} />
              ) : (
                <FreeSeat onInvite={seatIndex === participantCount ? onInvite : null} />
              )}
            </View>
          ),
        )}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  cell: { width: '50%', padding: spacing.xs },
  seat: { ...layout.row, flexGrow: 1, minHeight: 66, padding: spacing.sm + 2 },
});
