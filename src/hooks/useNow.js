import { useEffect, useState } from 'react';

import { useIsVisible } from './useIsVisible';

/** The current time in epoch milliseconds, updated every `intervalMs` while the screen is visible. */
export function useNow(intervalMs) {
  const [nowMs, setNowMs] = useState(Date.now);
  const isVisible = useIsVisible();
  useEffect(() => {
    if (!isVisible) return undefined;
    const updateNow = () => setNowMs(Date.now());
    updateNow();
    const timer = setInterval(updateNow, intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs, isVisible]);
  return nowMs;
}
