import type { Page } from '@semt/domain';
import { useInfiniteQuery, type QueryKey, type UseInfiniteQueryResult } from '@tanstack/react-query';

export type PagedQuery<Item> = UseInfiniteQueryResult<Item[]>;

/** `getPage` receives an empty cursor for the first page. */
export function usePagedQuery<Item>(
  queryKey: QueryKey,
  getPage: (cursor: string) => Promise<Page<Item>>,
  refetchInterval?: number,
): PagedQuery<Item> {
  return useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => getPage(pageParam),
    initialPageParam: '',
    getNextPageParam: ({ nextCursor }) => nextCursor,
    select: ({ pages }) => pages.flatMap(({ items }) => items),
    refetchInterval,
  });
}
