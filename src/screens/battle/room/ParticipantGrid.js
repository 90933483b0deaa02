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

function ParticipantCard({ participantId }) {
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
      style={styles.slot}
    >
      <Avatar player={player} size={38} isOwn={participantId === playerId} />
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

function FreeSlot({ onInvite }) {
  const { t } = useTranslation();
  if (!onInvite) {
    return (
      <View style={[layout.placeholder, styles.slot]}>
        <Caption>{t('room.freeSlot')}</Caption>
      </View>
    );
  }
  return (
    <Touchable
      label={t('invitations.inviteNearby')}
      onPress={onInvite}
      style={[layout.placeholder, styles.slot]}
    >
      <Icon name="invite" size={18} color={colors.foregroundSecondary} />
      <Text variant="control" color={colors.foregroundSecondary} style={layout.shrink}>
        {t('invitations.inviteNearby')}
      </Text>
    </Touchable>
  );
}

/** The participants, and the free slots of an open room. `onInvite` makes the first one a button. */
export function ParticipantGrid({ onInvite }) {
  const { t } = useTranslation();
  const { battle, state } = useRoom();
  const { participantIds, maxPlayers } = battle;
  const participantCount = participantIds.length;
  return (
    <Section
      title={t('room.participants')}
      note={t('battle.participantCount', { participantCount, maxPlayers })}
    >
      <View style={layout.grid}>
        {Array.from(
          { length: state === 'OPEN' ? maxPlayers : participantCount },
          (_, slotIndex) => (
            <View key={participantIds[slotIndex] ?? slotIndex} style={layout.gridCell}>
              {slotIndex < participantCount ? (
                <ParticipantCard participantId={participantIds[slotIndex]} />
              ) : (
                <FreeSlot onInvite={slotIndex === participantCount ? onInvite : null} />
              )}
            </View>
          ),
        )}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  slot: { ...layout.row, flexGrow: 1, minHeight: 66, padding: spacing.sm + 2 },
});
