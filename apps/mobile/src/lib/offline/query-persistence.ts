import type { QueryClient, QueryPersister } from '@tanstack/react-query';
import type { z } from 'zod';

import type { OfflineCache } from './offline-cache';

/** A query is kept on the phone when its `meta.offline` holds this. */
export interface OfflinePolicy {
  /** Validates the stored data when it is read back. */
  schema: z.ZodType;
  /** Marks the data as part of a place page, which is evicted as a whole. */
  placeId?: string;
}

/** Shows a query's stored data before its first request is sent. The data stays if that request fails. */
export function createQueryRestorer(offlineCache: OfflineCache): QueryPersister {
  return async (fetchData, context, query) => {
    const policy = query.meta?.offline;
    if (policy && query.state.data === undefined) {
      const entry = await offlineCache.readEntry(query.queryHash, policy.schema);
      // A mutation may have set newer data during the read.
      if (entry && query.state.data === undefined) {
        query.setState({ ...entry, status: 'success' });
      }
    }
    return fetchData(context);
  };
}

/** Stores a query whenever it receives data, from the server or from a mutation. Returns the unsubscribe function. */
export function persistQueries(queryClient: QueryClient, offlineCache: OfflineCache): () => void {
  return queryClient.getQueryCache().subscribe((event) => {
    const { meta, queryHash, state } = event.query;
    if (meta?.offline && event.type === 'updated' && event.action.type === 'success') {
      const entry = { data: state.data, dataUpdatedAt: state.dataUpdatedAt };
      void offlineCache.writeEntry(queryHash, entry, meta.offline.placeId);
    }
  });
}
