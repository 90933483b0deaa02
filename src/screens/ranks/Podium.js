import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '../../components/Avatar';
import { Icon } from '../../components/Icon';
import { Caption, Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { formatPlayerName } from '../../lib/formatPlayerName';
import { formatNumber, formatWinRate } from '../../lib/formatStats';
import { applyOpacity, colors, layout, medalColors, spacing } from '../../theme';
import { formatRowLabel, getRowPlayer } from './rankRows';

// In display order, left to right.
export const PODIUM_STEPS = [
  { rank: 2, color: medalColors.silver, height: 70, avatarSize: 52 },
  { rank: 1, color: medalColors.gold, height: 92, avatarSize: 64 },
  { rank: 3, color: medalColors.bronze, height: 56, avatarSize: 52 },
];

function Pedestal({ step: { color, height }, children }) {
  return (
    <LinearGradient
      colors={[applyOpacity(color, 0.22), applyOpacity(color, 0)]}
      style={[styles.pedestal, { minHeight: height, borderTopColor: color }]}
    >
      {children}
    </LinearGradient>
  );
}

function PodiumStep({ step, row, isOwn, onPress }) {
  const { t } = useTranslation();
  const { rank, color, avatarSize } = step;
  const rankLabel = t('ranks.position', { rank });

  if (!row) {
    return (
      <View style={styles.step}>
        <Caption>{t('ranks.vacant')}</Caption>
        <Pedestal step={{ ...step, color: colors.borderStrong }}>
          <Caption>{rankLabel}</Caption>
        </Pedestal>
      </View>
    );
  }
  return (
    <Touchable
      label={formatRowLabel(row, rank, isOwn)}
      onPress={() => onPress(row)}
      style={styles.step}
    >
      {rank === 1 && <Icon name="crown" size={24} color={color} />}
      <Avatar hasGlow player={getRowPlayer(row)} size={avatarSize} color={color} />
      <Text
        variant="control"
        color={isOwn ? colors.accent : colors.foreground}
        numberOfLines={1}
        style={styles.name}
      >
        {formatPlayerName(row, isOwn)}
      </Text>
      <Pedestal step={step}>
        <Text variant="subtitle">{formatNumber(row.points)}</Text>
        <View style={styles.details}>
          {[rankLabel, formatWinRate(row)].map((detail) => (
            <Text
              key={detail}
              variant="tag"
              color={colors.foregroundSecondary}
              style={styles.detail}
            >
              {detail}
            </Text>
          ))}
        </View>
      </Pedestal>
    </Touchable>
  );
}

export function Podium({ rows, ownPlayerId, onPress }) {
  return (
    <View style={styles.podium}>
      {PODIUM_STEPS.map((step) => {
        const row = rows[step.rank - 1];
        return (
          <PodiumStep
            key={step.rank}
            step={step}
            row={row}
            isOwn={row?.playerId === ownPlayerId}
            onPress={onPress}
          />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  podium: { ...layout.columns, ...layout.gutter, alignItems: 'flex-end', paddingTop: spacing.sm },
  step: { flex: 1, alignItems: 'center', gap: spacing.xs },
  name: { fontWeight: '700', maxWidth: '100%', marginVertical: 2 },
  pedestal: {
    alignSelf: 'stretch',
    alignItems: 'center',
    paddingTop: spacing.xs,
    borderTopWidth: 2,
  },
  details: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.sm,
    paddingHorizontal: spacing.xs,
  },
  detail: { fontWeight: '400' },
});
