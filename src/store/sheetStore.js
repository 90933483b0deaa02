import { createCounterStore } from './createCounterStore';

const { useStore, registerEntry } = createCounterStore();

/** Hides the screens from screen readers until the returned function is called. */
export const registerOpenSheet = registerEntry;

export const useHasOpenSheet = () => useStore(({ count }) => count > 0);
