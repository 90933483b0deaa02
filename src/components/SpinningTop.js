import { Image } from 'expo-image';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { useLoopProgress } from '../hooks/useLoopProgress';

const WOBBLE_DEGREES = 9;

/** `isSideView` is for the wooden top, which is drawn from the side and wobbles instead. */
export function SpinningTop({ image, size, periodMs, isSideView = false }) {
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
