import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../../components/Card';
import { Divider } from '../../../components/Divider';
import { Icon } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import { SpinningTop } from '../../../components/SpinningTop';
import { Stamp } from '../../../components/Stamp';
import { GenerationTag } from '../../../components/Tag';
import { Text } from '../../../components/Text';
import { VenueMarker } from '../../../components/VenueMarker';
import { formatStartTime } from '../../../lib/formatTime';
import { colors, generationColors, layout, spacing } from '../../../theme';
import { BATTLE_STATE_COLORS } from '../battleStateColors';
import { useRoom } from './RoomContext';

const IDLE_SPIN_PERIOD_MS = 6000;

/** The room's main card: its state, `children`, generation, time and venue. */
export function RoomCard({ hasArtwork = true, children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { battle, state } = useRoom();
  const { generation, venueId } = battle;
  const isUnscored = ['DISPUTED', 'CANCELLED', 'EXPIRED'].includes(state);
  const color = isUnscored ? BATTLE_STATE_COLORS[state] : generationColors[generation];

  return (
    <Card tintColor={color} bracketColor={color} style={styles.card}>
      <View style={styles.summary}>
        {hasArtwork && (
          <View style={isUnscored && styles.dimmed}>
            <SpinningTop
              generation={generation}
              size={88}
              periodMs={isUnscored ? null : IDLE_SPIN_PERIOD_MS}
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
