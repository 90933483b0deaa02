import { create } from 'zustand';

/** Returns a store of `{ count }`, and `registerEntry`, which adds 1 until its result is called. */
export function createCounterStore() {
  const useStore = create(() => ({ count: 0 }));
  const addToCount = (difference) =>
    useStore.setState(({ count }) => ({ count: count + difference }));

  function registerEntry() {
    addToCount(1);
    return () => addToCount(-1);
  }

  return { useStore, registerEntry };
}
