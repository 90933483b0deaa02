import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';

import { getCurrentPlayerId } from '../store/sessionStore';

/** Spread into a query's options to keep its data on the device across restarts. */
export const PERSISTED_QUERY_OPTIONS = { gcTime: Infinity, meta: { isPersisted: true } };

function getCacheStorageKey(playerId) {
  return `gatuo.cache.v1.${playerId}`;
}

export function createPersistOptions(playerId) {
  const storage = {
    getItem: (key) => AsyncStorage.getItem(key),
    removeItem: (key) => AsyncStorage.removeItem(key),
    // The persister throttles writes, so one can arrive after sign-out has removed the cache.
    setItem: async (key, value) => {
      if (getCurrentPlayerId() === playerId) await AsyncStorage.setItem(key, value);
    },
  };
  return {
    persister: createAsyncStoragePersister({ storage, key: getCacheStorageKey(playerId) }),
    maxAge: Infinity,
    dehydrateOptions: {
      shouldDehydrateMutation: () => false,
      // Unlike the default, this keeps the data of a query whose last refresh failed.
      shouldDehydrateQuery: ({ meta = {}, state }) => {
        const { isPersisted = false, expiresAt = Infinity } = meta;
        return isPersisted && Boolean(state.data) && Date.now() < expiresAt;
      },
    },
    hydrateOptions: { defaultOptions: { queries: { gcTime: Infinity } } },
  };
}

export function removePersistedCache(playerId) {
  return AsyncStorage.removeItem(getCacheStorageKey(playerId));
}
