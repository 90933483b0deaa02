import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

// A change to a stored shape needs a higher version and a `migrate` option.
const STORAGE_FORMAT_VERSION = 1;

const persistedStores = [];

export function createPersistedStore(name, initialState) {
  const useStore = create(
    persist(() => initialState, {
      name: `gatuo.${name}`,
      version: STORAGE_FORMAT_VERSION,
      storage: createJSONStorage(() => AsyncStorage),
      skipHydration: true,
    }),
  );
  persistedStores.push(useStore);
  return useStore;
}

/** Loads every persisted store from the device. The app renders after it resolves. */
export function hydrateStores() {
  return Promise.all(persistedStores.map((store) => store.persist.rehydrate()));
}
