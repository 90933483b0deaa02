import { useQueryClient } from '@tanstack/react-query';

import { queryKeys } from './queryKeys';

const [OWN_TOPS_KEY] = queryKeys.ownTops();

/** For pull to refresh. The own collection is always active and large, so its tab refreshes it. */
export function useRefetchActiveQueries() {
  const queryClient = useQueryClient();
  return () =>
    queryClient.refetchQueries({
      type: 'active',
      predicate: ({ queryKey }) => queryKey[0] !== OWN_TOPS_KEY,
    });
}
