import { QueryClientProvider } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useState } from 'react';

import { useServices } from '../services/ServicesContext';
import { createPersistOptions } from './cachePersistence';
import { createQueryClient } from './createQueryClient';
import { SessionContext } from './SessionContext';
import { TopSyncProvider } from './topEdits/TopSyncProvider';

/** Render with `key={session?.sessionId}`, so that no data passes from one session to the next. */
export function QueryProvider({ session, children }) {
  const services = useServices();
  const [queryClient] = useState(() => createQueryClient(services, session?.sessionId));
  const [persistOptions] = useState(() => session && createPersistOptions(session.playerId));

  if (!session) return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
  return (
    <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
      <SessionContext value={session}>
        <TopSyncProvider>{children}</TopSyncProvider>
      </SessionContext>
    </PersistQueryClientProvider>
  );
}
