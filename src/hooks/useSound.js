import { useCallback, useEffect, useRef } from 'react';

import { loadSound } from '../services/sounds';
import { useSettingsStore } from '../store/settingsStore';
import { useIsVisible } from './useIsVisible';

/**
 * Returns a function that plays the sound `name`; 'music' plays by itself. A sound is loaded only
 * while it may be heard, so muting, leaving the screen or leaving the app stops it.
 */
export function useSound(name, { isEnabled }) {
  const soundRef = useRef(null);
  const isMusic = name === 'music';
  const isAllowed = useSettingsStore(
    (state) => !state.isMuted && (isMusic ? state.isMusicEnabled : state.isSoundEnabled),
  );
  const isAudible = useIsVisible() && isEnabled && isAllowed;

  useEffect(() => {
    if (!isAudible) return undefined;
    const sound = loadSound(name);
    soundRef.current = sound;
    if (isMusic) sound.play();
    return () => {
      soundRef.current = null;
      sound.release();
    };
  }, [isAudible, isMusic, name]);

  return useCallback(() => soundRef.current?.play(), []);
}
