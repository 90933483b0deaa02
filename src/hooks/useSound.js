import { useCallback, useEffect, useRef } from 'react';

import { loadSound } from '../services/sounds';
import { useIsVisible } from './useIsVisible';

/**
 * Returns a function that plays the sound `name`. The sound exists only while `isEnabled` and the
 * screen is visible, so muting, leaving the screen or leaving the app stops it.
 */
export function useSound(name, { isEnabled, shouldAutoPlay = false }) {
  const soundRef = useRef(null);
  const isAudible = useIsVisible() && isEnabled;

  useEffect(() => {
    if (!isAudible) return undefined;
    const sound = loadSound(name);
    soundRef.current = sound;
    if (shouldAutoPlay) sound.play();
    return () => {
      soundRef.current = null;
      sound.release();
    };
  }, [isAudible, name, shouldAutoPlay]);

  return useCallback(() => soundRef.current?.play(), []);
}
