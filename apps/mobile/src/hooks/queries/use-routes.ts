import { savedRouteSchema, type SavedRoute } from '@semt/domain';
import { useQuery } from '@tanstack/react-query';

import type { QueryFallbackProps } from '@/components/ui';
import { queryKeys } from '@/lib/query/query-keys';
import { getRoute, listRoutes } from '@/services/routes.service';
import { useIsSignedIn } from '@/store/session-store';

import { usePagedQuery, type PagedQuery } from './use-paged-query';

// Any visit can complete a route, so each opened screen reads it again.
const ROUTE_STALE_TIME_MS = 0;

export function useSavedRoutes(): PagedQuery<SavedRoute> {
  return usePagedQuery({
    queryKey: queryKeys.routes.list,
    fetchPage: listRoutes,
    enabled: useIsSignedIn(),
    staleTime: ROUTE_STALE_TIME_MS,
    offlineItemSchema: savedRouteSchema,
  });
}

/** Until its own request succeeds, it has the copy from the list that the phone keeps. */
export function useSavedRoute(routeId: string): QueryFallbackProps<SavedRoute>['query'] {
  const { data: routes, dataUpdatedAt } = useSavedRoutes();
  const query = useQuery({
    queryKey: queryKeys.routes.detail(routeId),
    queryFn: () => getRoute(routeId),
    staleTime: ROUTE_STALE_TIME_MS,
  });
  const listedRoute = routes?.find(({ id }) => id === routeId);
  return query.data ? query : { ...query, data: listedRoute, dataUpdatedAt, isRefetchError: query.isError };
}
