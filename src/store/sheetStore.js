import { createCounterStore } from './createCounterStore';

const { useStore, register } = createCounterStore();

/** Hides the screens from screen readers until the returned function is called. */
export const registerOpenSheet = register;

export const useHasOpenSheet = () => useStore(({ count }) => count > 0);
