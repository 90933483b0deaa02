import { useConnectionStore } from '../store/connectionStore';
import { useIsOnline } from './useIsOnline';

/** True when the device is online and every listener is receiving updates. */
export function useIsConnected() {
  const isOnline = useIsOnline();
  const hasDroppedListener = useConnectionStore((state) => state.droppedListenerCount > 0);
  return isOnline && !hasDroppedListener;
}
