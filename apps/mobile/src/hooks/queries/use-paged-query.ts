import { createPageSchema, type Page } from '@semt/domain';
import { useInfiniteQuery, type InfiniteData, type QueryKey, type UseInfiniteQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import { z } from 'zod';

import type { OfflinePolicy } from '@/lib/offline/query-persistence';

/** `data` holds the items of every loaded page. */
export type PagedQuery<Item> = UseInfiniteQueryResult<Item[]>;

interface PagedQueryOptions<Item> {
  queryKey: QueryKey;
  fetchPage: (cursor: string | undefined) => Promise<Page<Item>>;
  enabled?: boolean;
  staleTime?: number;
  /** Keeps the loaded pages on the phone. */
  offlineItemSchema?: z.ZodType<Item>;
}

function flattenPages<Item>({ pages }: InfiniteData<Page<Item>>): Item[] {
  return pages.flatMap(({ items }) => items);
}

function createOfflinePolicy(itemSchema: z.ZodType): OfflinePolicy {
  return {
    schema: z.object({ pages: z.array(createPageSchema(itemSchema)), pageParams: z.array(z.string().nullable()) }),
  };
}

export function usePagedQuery<Item>(options: PagedQueryOptions<Item>): PagedQuery<Item> {
  const { fetchPage, offlineItemSchema, ...queryOptions } = options;
  const offline = useMemo(() => offlineItemSchema && createOfflinePolicy(offlineItemSchema), [offlineItemSchema]);

  return useInfiniteQuery({
    ...queryOptions,
    queryFn: ({ pageParam }) => fetchPage(pageParam ?? undefined),
    initialPageParam: null as string | null,
    getNextPageParam: ({ nextCursor }) => nextCursor,
    select: flattenPages<Item>,
    meta: { offline },
  });
}
