import { createCounterStore } from './createCounterStore';

const { useStore, registerEntry } = createCounterStore();

/** Shows the reconnecting bar until the returned function is called. */
export const registerDroppedListener = registerEntry;

export const useHasDroppedListener = () => useStore(({ count }) => count > 0);
