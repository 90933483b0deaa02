import { createCounterStore } from './createCounterStore';

const { useStore, register } = createCounterStore();

/** Shows the reconnecting bar until the returned function is called. */
export const registerDroppedListener = register;

export const useHasDroppedListener = () => useStore(({ count }) => count > 0);
