import { GENERATIONS } from '@gatuo/functions/domain';
import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { generationImages, logoImage } from '../../assets/artwork';
import { Dial, DIAL_MARGIN } from '../../components/Dial';
import { Glow } from '../../components/Glow';
import { useLoopProgress } from '../../hooks/useLoopProgress';
import { colors, layout } from '../../theme';

const ORBIT_PERIOD_MS = 60_000;

function OrbitingTop({ generation, phase, progress, orbitRadius, size }) {
  const orbitStyle = useAnimatedStyle(() => {
    const angle = (progress.get() + phase) * 2 * Math.PI;
    return {
      transform: [
        { translateX: orbitRadius * Math.sin(angle) },
        { translateY: -orbitRadius * Math.cos(angle) },
      ],
    };
  });
  return (
    <Animated.View style={[styles.top, orbitStyle]}>
      <Image source={generationImages[generation]} style={{ width: size, height: size }} />
    </Animated.View>
  );
}

/** The logo on a radar dial, orbited by a top of each generation. */
export function SignInArtwork({ size }) {
  const progress = useLoopProgress(ORBIT_PERIOD_MS, 0.12);
  return (
    <View aria-hidden style={[layout.center, { width: size, height: size }]}>
      <Glow color={colors.accent} opacity={0.26} style={{ inset: -size * 0.25 }} />
      <Dial size={size} color={colors.accent} ringRatios={[0.42, 0.71]} />
      <Image source={logoImage} style={{ width: size * 0.54, height: size * 0.54 }} />
      {GENERATIONS.map((generation, generationIndex) => (
        <OrbitingTop
          key={generation}
          generation={generation}
          phase={generationIndex / GENERATIONS.length}
          progress={progress}
          orbitRadius={size / 2 - DIAL_MARGIN}
          size={size * 0.15}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  top: { position: 'absolute' },
});
