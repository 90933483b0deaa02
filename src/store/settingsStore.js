import { createPersistedStore } from './createPersistedStore';

export const useSettingsStore = createPersistedStore('settings', {
  nearbyMode: 'RADAR',
  nearbyGeneration: null,
  isSoundEnabled: true,
  isMusicEnabled: true,
  isMuted: false,
});

export function updateSettings(changes) {
  useSettingsStore.setState(changes);
}
