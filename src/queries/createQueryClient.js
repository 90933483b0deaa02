import { SECOND_MS } from '@gatuo/functions/domain';
import { MutationCache, QueryCache, QueryClient } from '@tanstack/react-query';

import { ClientReason } from '../lib/errors';
import { isCurrentSession } from '../store/sessionStore';
import { showErrorToast } from '../store/toastStore';
import { handleRequestError } from './handleRequestError';

export function createQueryClient(services, sessionId) {
  const handleError = (error) => handleRequestError(services, sessionId, error);

  return new QueryClient({
    queryCache: new QueryCache({ onError: handleError }),
    mutationCache: new MutationCache({
      onError: (error, _input, _context, mutation) => {
        handleError(error);
        const hasSignedOut = !isCurrentSession(sessionId);
        const isShownInline = mutation.meta?.inlineReasons?.includes(error.reason);
        if (!hasSignedOut && !isShownInline) showErrorToast(error);
      },
    }),
    defaultOptions: {
      queries: {
        staleTime: 30 * SECOND_MS,
        retry: (failureCount, error) =>
          failureCount < 1 && error.reason === ClientReason.NETWORK_FAILED,
      },
      // TanStack would otherwise hold a mutation made offline and send it at an unknown later time.
      mutations: { networkMode: 'always' },
    },
  });
}
