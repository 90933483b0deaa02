import { useEffect } from 'react';
import {
  cancelAnimation,
  Easing,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { useIsVisible } from './useIsVisible';

/**
 * Returns a shared value that rises by 1 every `periodMs` and wraps, while the screen is visible.
 * Use it in periodic expressions only: after a pause it continues from where it stopped.
 * A `periodMs` of null keeps it still.
 */
export function useLoopProgress(periodMs, initialProgress = 0) {
  const progress = useSharedValue(initialProgress);
  const isVisible = useIsVisible();
  const isReducedMotion = useReducedMotion();

  useEffect(() => {
    if (!periodMs || !isVisible || isReducedMotion) return undefined;
    const loop = withTiming(progress.get() + 1, { duration: periodMs, easing: Easing.linear });
    progress.set(withRepeat(loop, -1));
    return () => cancelAnimation(progress);
  }, [isVisible, isReducedMotion, periodMs, progress]);

  return progress;
}
