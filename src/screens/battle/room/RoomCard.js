import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { generationImages } from '../../../assets/artwork';
import { Card } from '../../../components/Card';
import { Divider } from '../../../components/Divider';
import { Icon } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import { SpinningTop } from '../../../components/SpinningTop';
import { Stamp } from '../../../components/Stamp';
import { GenerationTag } from '../../../components/Tag';
import { Caption, Text } from '../../../components/Text';
import { VenueMarker } from '../../../components/VenueMarker';
import { formatStartTime } from '../../../lib/formatTime';
import { colors, generationColors, layout, spacing } from '../../../theme';
import { BATTLE_STATE_COLORS } from '../battleStateColors';
import { Clock } from './Clock';
import { useRoom } from './RoomContext';

const IDLE_SPIN_PERIOD_MS = 6000;

export function RoomCountdown({ label, targetAt }) {
  return (
    <View style={layout.center}>
      <Caption color={colors.foregroundSecondary}>{label}</Caption>
      <Clock variant="display" allowFontScaling={false} targetAt={targetAt} />
    </View>
  );
}

export function RoomMessage({ title, message }) {
  return (
    <>
      <Text variant="subtitle" align="center">
        {title}
      </Text>
      {message && (
        <Text color={colors.foregroundSecondary} align="center">
          {message}
        </Text>
      )}
    </>
  );
}

/** The room's main card: its state, `children`, generation, time and venue. */
export function RoomCard({ hasArtwork = true, children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { battle, state } = useRoom();
  const { generation, venueId } = battle;
  const isVoid = ['DISPUTED', 'CANCELLED', 'EXPIRED'].includes(state);
  const color = isVoid ? BATTLE_STATE_COLORS[state] : generationColors[generation];

  return (
    <Card tintColor={color} bracketColor={color} style={styles.card}>
      <View style={styles.summary}>
        {hasArtwork && (
          <View style={isVoid && styles.dimmed}>
            <SpinningTop
              image={generationImages[generation]}
              size={88}
              periodMs={isVoid ? null : IDLE_SPIN_PERIOD_MS}
              isSideView={generation === 'WOOD'}
            />
          </View>
        )}
        {children}
        <View style={styles.schedule}>
          <GenerationTag generation={generation} />
          <Text variant="control" color={colors.foregroundSecondary}>
            {t('room.taiwanTime', { startTime: formatStartTime(battle.startAt) })}
          </Text>
        </View>
      </View>
      {hasArtwork && (
        <Stamp
          label={t(`battle.states.${state}`)}
          color={BATTLE_STATE_COLORS[state]}
          style={styles.stamp}
        />
      )}
      <Divider />
      <ListRow
        leading={<VenueMarker size={30} />}
        title={battle.venueName}
        trailing={<Icon name="forward" size={16} color={colors.foregroundTertiary} />}
        onPress={() => navigation.navigate('Venue', { venueId }, { pop: true })}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: spacing.lg, paddingBottom: 0 },
  summary: {
    alignItems: 'center',
    gap: spacing.xs,
    paddingTop: spacing.xs,
    paddingBottom: spacing.md,
  },
  dimmed: { opacity: 0.45 },
  schedule: { ...layout.row, flexWrap: 'wrap', justifyContent: 'center' },
  stamp: { position: 'absolute', top: spacing.lg, right: spacing.md },
});
