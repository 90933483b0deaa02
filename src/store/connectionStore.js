import { create } from 'zustand';

export const useConnectionStore = create(() => ({ droppedListenerCount: 0 }));

function addDroppedListeners(difference) {
  useConnectionStore.setState((state) => ({
    droppedListenerCount: state.droppedListenerCount + difference,
  }));
}

/** Shows the reconnecting bar until the returned function is called. */
export function registerDroppedListener() {
  addDroppedListeners(1);
  return () => addDroppedListeners(-1);
}
