import { SECOND_MS } from '@gatuo/functions/domain';
import {
  hashKey,
  skipToken,
  useIsRestoring,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { useEffect, useEffectEvent, useReducer, useRef, useState } from 'react';

import { useIsOnline } from '../hooks/useIsOnline';
import { AppError, ClientReason } from '../lib/errors';
import { useServices } from '../services/ServicesContext';
import { registerDroppedListener } from '../store/connectionStore';

const SERVER_SNAPSHOT_TIMEOUT_MS = 8 * SECOND_MS;
const RESUBSCRIBE_DELAY_MS = 5 * SECOND_MS;

/**
 * Keeps the query `queryKey` current through a Firestore listener, which runs while `isEnabled`
 * and online. `subscribe(firebase, observer)` starts it and returns its unsubscribe function.
 */
export function useLiveQuery({ queryKey, subscribe, isEnabled = true, ...queryOptions }) {
  const { firebase, crashReporter } = useServices();
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const isRestoring = useIsRestoring();
  const [subscriptionIndex, resubscribe] = useReducer((index) => index + 1, 0);
  const [error, setError] = useState(null);
  const hasReportedErrorRef = useRef(false);
  const { data, dataUpdatedAt, isPlaceholderData } = useQuery({
    queryKey,
    queryFn: skipToken,
    ...queryOptions,
  });

  const startListener = useEffectEvent(() => {
    let timer = null;
    let unregisterDrop = null;

    function reportDrop(dropError) {
      setError(dropError);
      unregisterDrop ??= registerDroppedListener();
    }
    function clearDrop() {
      clearTimeout(timer);
      timer = null;
      unregisterDrop?.();
      unregisterDrop = null;
      setError(null);
    }
    // A healthy listener also emits a cached snapshot first, so a drop is reported after a delay.
    function expectServerSnapshot() {
      timer ??= setTimeout(
        () => reportDrop(new AppError(ClientReason.TIMEOUT, 'No snapshot from the server')),
        SERVER_SNAPSHOT_TIMEOUT_MS,
      );
    }

    expectServerSnapshot();
    const unsubscribe = subscribe(firebase, {
      onData(serverData) {
        clearDrop();
        queryClient.setQueryData(queryKey, serverData);
      },
      onCachedSnapshot: expectServerSnapshot,
      // The SDK ends a listener after an error.
      onError(listenerError) {
        // Once, because an error such as a missing index repeats with every subscription.
        if (!(listenerError instanceof AppError) && !hasReportedErrorRef.current) {
          hasReportedErrorRef.current = true;
          crashReporter.reportError(listenerError);
        }
        clearTimeout(timer);
        reportDrop(listenerError);
        timer = setTimeout(resubscribe, RESUBSCRIBE_DELAY_MS);
      },
    });
    return () => {
      unsubscribe();
      clearDrop();
    };
  });

  const shouldListen = isEnabled && isOnline && !isRestoring;
  const queryHash = hashKey(queryKey);
  useEffect(
    () => (shouldListen ? startListener() : undefined),
    [shouldListen, queryHash, subscriptionIndex],
  );

  return { data, dataUpdatedAt, isPlaceholderData, error, refetch: resubscribe };
}
