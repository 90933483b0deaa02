import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import { rivalImages } from '../../../assets/artwork';
import { Glow } from '../../../components/Glow';
import { SpinningTop } from '../../../components/SpinningTop';
import { useLoopProgress } from '../../../hooks/useLoopProgress';
import { colors, generationColors, layout, spacing } from '../../../theme';
import { ArenaFloor } from './ArenaFloor';

const ORBIT_PERIOD_MS = 7200;
const COLLISIONS_PER_ORBIT = 4;
// A full turn would take the tops out of the flattened arena.
const SWING_RADIANS = 0.6;
const SPIN_PERIOD_MS = 520;
const SPARK_PATH = 'M44 30L38 6M55 28L66 2M62 36L80 22M45 70L37 95M56 72L64 97M36 62L20 76';

/** 0 when the tops touch and 1 when they are farthest apart. */
function getSeparation(progress) {
  'worklet';
  return Math.abs(Math.sin(progress * COLLISIONS_PER_ORBIT * Math.PI));
}

function OrbitingTop({ side, progress, impact, size, maxGap, ...topProps }) {
  const orbitStyle = useAnimatedStyle(() => {
    const angle = SWING_RADIANS * Math.sin(progress.get() * 2 * Math.PI);
    const gap = maxGap * getSeparation(progress.get()) * (1 - impact.get());
    const contactDistance = size * 0.45;
    return {
      transform: [
        { translateX: side * (contactDistance + gap) * Math.cos(angle) },
        { translateY: side * contactDistance * Math.sin(angle) },
      ],
    };
  });
  return (
    <Animated.View style={[styles.centered, orbitStyle]}>
      <SpinningTop size={size} periodMs={SPIN_PERIOD_MS} {...topProps} />
    </Animated.View>
  );
}

/** Two tops that circle and collide. `impact` is a shared value that rises to 1 for a clash effect. */
export function Arena({ generation, impact }) {
  const windowSize = useWindowDimensions();
  const width = windowSize.width - 2 * spacing.gutter;
  const height = Math.min(204, windowSize.height * 0.24);
  const progress = useLoopProgress(ORBIT_PERIOD_MS);
  const topProps = {
    progress,
    impact,
    size: height * 0.5,
    maxGap: width * 0.15,
    generation,
  };

  const sparkStyle = useAnimatedStyle(() => {
    const intensity = Math.max(impact.get(), 1 - getSeparation(progress.get()) * 2.5, 0);
    return {
      opacity: intensity,
      transform: [{ scale: 0.7 + 0.4 * intensity + 0.5 * impact.get() }],
    };
  });

  return (
    <View aria-hidden style={[layout.center, { width, height }]}>
      <Glow color={generationColors[generation]} opacity={0.22} />
      <ArenaFloor width={width} height={height} />
      <OrbitingTop side={-1} {...topProps} />
      <OrbitingTop side={1} image={rivalImages[generation]} {...topProps} />
      <Animated.View style={[styles.centered, sparkStyle]}>
        <Glow color={colors.warning} opacity={0.55} />
        <Svg width={height * 0.75} height={height * 0.75} viewBox="0 0 100 100">
          <Path d={SPARK_PATH} stroke={colors.warning} strokeWidth={2} strokeLinecap="round" />
        </Svg>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  centered: { position: 'absolute' },
});
