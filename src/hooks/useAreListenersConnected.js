import { useHasDroppedListener } from '../store/connectionStore';
import { useIsOnline } from './useIsOnline';

/** True when the device is online and every listener is receiving updates. */
export function useAreListenersConnected() {
  const isOnline = useIsOnline();
  const hasDroppedListener = useHasDroppedListener();
  return isOnline && !hasDroppedListener;
}
