import { reservationSchema, type Reservation, type ReservationListQuery, type Slot } from '@semt/domain';
import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';

import type { QueryFallbackProps } from '@/components/ui';
import { invalidateAffectedQueries } from '@/lib/query/invalidation';
import { queryKeys } from '@/lib/query/query-keys';
import { getReservation, listPlaceSlots, listReservations } from '@/services/reservations.service';
import { useIsSignedIn } from '@/store/session-store';

import { usePagedQuery, type PagedQuery } from './use-paged-query';

const POLL_INTERVAL_MS = 30_000;

// A phone may get no pushes, so each opened screen and each return to the foreground reads the status.
const STATUS_STALE_TIME_MS = 0;

/** Polls, because today's earliest slots expire while the form is open. */
export function useSlots(placeId: string, date: string): UseQueryResult<Slot[]> {
  return useQuery({
    queryKey: queryKeys.reservations.slots(placeId, date),
    queryFn: () => listPlaceSlots(placeId, date),
    refetchInterval: POLL_INTERVAL_MS,
  });
}

export function useReservations(query: ReservationListQuery): PagedQuery<Reservation> {
  return usePagedQuery({
    queryKey: queryKeys.reservations.list(query),
    fetchPage: (cursor) => listReservations({ ...query, cursor }),
    enabled: useIsSignedIn(),
    staleTime: STATUS_STALE_TIME_MS,
    offlineItemSchema: reservationSchema,
  });
}

function useListedCopy(
  reservationId: string,
  period: 'upcoming' | 'past',
): { data: Reservation | undefined; dataUpdatedAt: number } {
  const { data, dataUpdatedAt } = useReservations({ period });
  return { data: data?.find(({ id }) => id === reservationId), dataUpdatedAt };
}

/** Until its own request succeeds, it has the newest copy of the reservation, from the lists that the phone keeps. */
export function useReservation(reservationId: string): QueryFallbackProps<Reservation>['query'] {
  const queryClient = useQueryClient();
  const query = useQuery({
    queryKey: queryKeys.reservations.detail(reservationId),
    queryFn: () => getReservation(reservationId),
    staleTime: STATUS_STALE_TIME_MS,
    refetchInterval: ({ state }) => state.data?.status === 'pending' && POLL_INTERVAL_MS,
  });
  const upcomingCopy = useListedCopy(reservationId, 'upcoming');
  const pastCopy = useListedCopy(reservationId, 'past');

  // Without a push, only this query's poll or pull to refresh reads the venue's answer.
  const isListOutdated = query.data && upcomingCopy.data && query.data.status !== upcomingCopy.data.status;
  useEffect(() => {
    if (isListOutdated) {
      invalidateAffectedQueries(queryClient, 'reservationStatus');
    }
  }, [isListOutdated, queryClient]);

  const [newestCopy] = [query, upcomingCopy, pastCopy]
    .filter(({ data }) => data !== undefined)
    .sort((first, second) => second.dataUpdatedAt - first.dataUpdatedAt);

  if (query.isSuccess || !newestCopy) {
    return query;
  }
  return { ...query, data: newestCopy.data, dataUpdatedAt: newestCopy.dataUpdatedAt, isRefetchError: query.isError };
}
