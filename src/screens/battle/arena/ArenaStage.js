import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSharedValue, withSequence, withTiming } from 'react-native-reanimated';

import { Button } from '../../../components/Button';
import { GenerationTag } from '../../../components/Tag';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { useSound } from '../../../hooks/useSound';
import { playTapHaptic } from '../../../lib/haptics';
import { colors, layout, radius, spacing } from '../../../theme';
import { Clock } from '../room/Clock';
import { useRoom } from '../room/RoomContext';
import { Arena } from './Arena';
import { LaunchCountdown } from './LaunchCountdown';

/** The arena with its clock. Participants also get the music and the launch and clash effects. */
export function ArenaStage() {
  const { t } = useTranslation();
  const { battle, isParticipant } = useRoom();
  useSound('music', { isEnabled: isParticipant });
  const playLaunch = useSound('launch', { isEnabled: isParticipant });
  const playClash = useSound('clash', { isEnabled: isParticipant });
  const countdown = useDisclosure();
  const impact = useSharedValue(0);

  function startCountdown() {
    playLaunch();
    countdown.open();
  }

  function triggerClash() {
    playClash();
    playTapHaptic();
    impact.set(withSequence(withTiming(1, { duration: 60 }), withTiming(0, { duration: 380 })));
  }

  return (
    <View style={layout.stack}>
      <View style={styles.status}>
        <GenerationTag generation={battle.generation} />
        <Clock isElapsed variant="label" targetAt={battle.startedAt} />
      </View>
      <View>
        <Arena generation={battle.generation} impact={impact} />
        {countdown.isOpen && <LaunchCountdown onFinish={countdown.close} />}
      </View>
      {isParticipant && (
        <View style={layout.columns}>
          <Button
            isCompact
            variant="secondary"
            icon="flash"
            iconColor={colors.warning}
            label={t('arena.launch')}
            isDisabled={countdown.isOpen}
            onPress={startCountdown}
            style={styles.button}
          />
          <Button
            isCompact
            variant="secondary"
            icon="battle"
            iconColor={colors.venue}
            label={t('arena.clash')}
            onPress={triggerClash}
            style={styles.button}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  status: { ...layout.row, justifyContent: 'center', marginBottom: -spacing.sm },
  button: { flex: 1, borderRadius: radius.control },
});
