import { create } from 'zustand';

export const useSheetStore = create(() => ({ openSheetCount: 0 }));

function addOpenSheets(difference) {
  useSheetStore.setState((state) => ({ openSheetCount: state.openSheetCount + difference }));
}

/** Hides the screens from screen readers until the returned function is called. */
export function registerOpenSheet() {
  addOpenSheets(1);
  return () => addOpenSheets(-1);
}
