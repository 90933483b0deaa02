import { useIsRestoring, useQueryClient } from '@tanstack/react-query';
import { createContext, useContext, useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { useIsOnline } from '../../hooks/useIsOnline';
import { useServices } from '../../services/ServicesContext';
import { useSession } from '../SessionContext';
import { createTopSync } from './createTopSync';

const TopSyncContext = createContext(null);

/** Sends the account's queued edits whenever the device is online, on whichever screen. */
export function TopSyncProvider({ children }) {
  const services = useServices();
  const queryClient = useQueryClient();
  const session = useSession();
  const isOnline = useIsOnline();
  const [topSync] = useState(() => createTopSync({ services, queryClient, session }));

  // A sent edit is applied to the cache, so the cache must have been restored first.
  const canSend = !useIsRestoring() && isOnline;
  useEffect(() => {
    if (!canSend) return undefined;
    topSync.queue.start();
    return topSync.queue.stop;
  }, [canSend, topSync]);

  return <TopSyncContext value={topSync}>{children}</TopSyncContext>;
}

export function useTopSync() {
  return useContext(TopSyncContext);
}

export function usePendingEdits() {
  return useStore(useTopSync().queue.store, (state) => state.edits);
}

export function useRefusedEdits() {
  return useStore(useTopSync().queue.store, (state) => state.refusedEdits);
}
