import { useQueryClient } from '@tanstack/react-query';

/** For pull to refresh. Hidden screens disable their queries, and listeners need no refresh. */
export function useRefetchActiveQueries() {
  const queryClient = useQueryClient();
  return () => queryClient.refetchQueries({ type: 'active' });
}
