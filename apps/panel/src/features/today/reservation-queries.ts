import type { ReservationTotals, StaffReservation, StaffReservationListQuery } from '@semt/domain';
import { useQuery } from '@tanstack/react-query';

import { queryKeys } from '@/api/query-keys';
import { usePagedQuery, type PagedQuery } from '@/hooks/use-paged-query';
import { getReservationTotals, listReservations } from '@/services/reservations.service';

const POLL_INTERVAL_MS = 5000;

export function useReservations(placeId: string, filter: StaffReservationListQuery): PagedQuery<StaffReservation> {
  return usePagedQuery(
    queryKeys.reservations(placeId, filter),
    (cursor) => listReservations(placeId, { ...filter, cursor }),
    POLL_INTERVAL_MS,
  );
}

export function useReservationTotals(placeId: string, date: string): ReservationTotals | undefined {
  return useQuery({
    queryKey: queryKeys.reservationTotals(placeId, date),
    queryFn: () => getReservationTotals(placeId, date),
    refetchInterval: POLL_INTERVAL_MS,
    // The title of a background tab shows the pending count.
    refetchIntervalInBackground: true,
  }).data;
}
