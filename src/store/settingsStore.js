import { createPersistedStore } from './createPersistedStore';

export const useSettingsStore = createPersistedStore('settings', {
  nearbyMode: 'RADAR',
  nearbyGeneration: null,
});

export function updateSettings(changes) {
  useSettingsStore.setState(changes);
}
