import { Image } from 'expo-image';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { generationImages } from '../assets/artwork';
import { useLoopProgress } from '../hooks/useLoopProgress';

const WOBBLE_DEGREES = 9;

/** The wooden top is drawn from the side, so it wobbles instead. */
export function SpinningTop({ generation, image = generationImages[generation], size, periodMs }) {
  const isSideView = generation === 'WOOD';
  const progress = useLoopProgress(periodMs);
  const spinStyle = useAnimatedStyle(() => {
    const degrees = isSideView
      ? WOBBLE_DEGREES * Math.sin(progress.get() * 2 * Math.PI)
      : progress.get() * 360;
    return { transform: [{ rotate: `${degrees}deg` }] };
  });
  return (
    <Animated.View style={spinStyle}>
      <Image source={image} style={{ width: size, height: size }} />
    </Animated.View>
  );
}
