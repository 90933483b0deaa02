import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

/**
 * A list read through `fetchPage(cursor)`, which returns `{ items, nextCursor }`. Only the first
 * page is refreshed or persisted, so opening the list costs one page however far it was scrolled.
 */
export function usePagedQuery({ queryKey, fetchPage, ...firstPageOptions }) {
  const firstPage = useQuery({ queryKey, queryFn: () => fetchPage(null), ...firstPageOptions });
  const cursor = firstPage.data?.nextCursor ?? null;

  // Keyed by the cursor, so that a changed first page discards the pages after it.
  const laterPages = useInfiniteQuery({
    queryKey: [...queryKey, cursor],
    queryFn: ({ pageParam }) => fetchPage(pageParam),
    initialPageParam: cursor,
    getNextPageParam: (page) => page.nextCursor,
    enabled: false,
    gcTime: 0,
  });

  const items = useMemo(
    () =>
      firstPage.data &&
      [firstPage.data, ...(laterPages.data?.pages ?? [])].flatMap((page) => page.items),
    [firstPage.data, laterPages.data],
  );
  const hasMore = laterPages.data ? laterPages.hasNextPage : cursor !== null;
  const loadMore = () => hasMore && laterPages.fetchNextPage({ cancelRefetch: false });

  return {
    data: items,
    error: firstPage.error,
    refetch: firstPage.refetch,
    loadMore,
    /** The state of the list's footer, or null at the end of the list. */
    nextPage: hasMore ? { error: laterPages.error, refetch: loadMore } : null,
  };
}
