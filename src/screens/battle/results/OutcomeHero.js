import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Glow } from '../../../components/Glow';
import { RollingNumber } from '../../../components/RollingNumber';
import { SpinningTop } from '../../../components/SpinningTop';
import { Stamp } from '../../../components/Stamp';
import { Text } from '../../../components/Text';
import { useSound } from '../../../hooks/useSound';
import { formatNumber, formatPointChange } from '../../../lib/formatStats';
import { playSuccessHaptic } from '../../../lib/haptics';
import { colors, spacing } from '../../../theme';
import { useRoom } from '../room/RoomContext';
import { countResults } from './countResults';

const RESULT_COLORS = { WIN: colors.accent, DRAW: colors.warning, LOSS: colors.danger };
const SPIN_PERIOD_MS = 4000;

function getResult({ matchResults }, playerId) {
  const { wins, losses } = countResults(matchResults, playerId);
  if (wins === losses) return 'DRAW';
  return wins > losses ? 'WIN' : 'LOSS';
}

export function OutcomeHero({ outcome: { pointsBefore, pointsAfter } }) {
  const { t } = useTranslation();
  const { battle, playerId, hasJustEnded } = useRoom();
  const { generation } = battle;
  const result = getResult(battle, playerId);
  const color = RESULT_COLORS[result];

  const shouldCelebrate = hasJustEnded && result === 'WIN';
  const playVictory = useSound('victory', { isEnabled: shouldCelebrate });
  useEffect(() => {
    if (!shouldCelebrate) return;
    playVictory();
    playSuccessHaptic();
  }, [playVictory, shouldCelebrate]);

  return (
    <View style={styles.hero}>
      <Glow color={color} opacity={0.3} style={styles.glow} />
      <SpinningTop generation={generation} size={116} periodMs={SPIN_PERIOD_MS} />
      <RollingNumber
        text={formatPointChange(pointsAfter - pointsBefore)}
        color={color}
        fontSize={64}
      />
      <Text color={colors.foregroundSecondary}>
        {t(`stats.pointsTitles.${generation}`)} {formatNumber(pointsBefore)} →{' '}
        <Text variant="label">{formatNumber(pointsAfter)}</Text>
      </Text>
      <Stamp
        label={t(`outcome.stamps.${result}`)}
        color={color}
        variant="heading"
        style={styles.stamp}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { alignItems: 'center', paddingTop: spacing.sm, paddingBottom: spacing.lg },
  glow: { top: -spacing.sm, left: -spacing.gutter, right: -spacing.gutter, bottom: -spacing.xl },
  stamp: { position: 'absolute', top: spacing.md, right: spacing.sm },
});
