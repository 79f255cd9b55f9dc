import type { Reservation, ReservationRequest } from '@semt/domain';
import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';

import { i18n } from '@/i18n/i18n';
import { queryKeys } from '@/lib/query/query-keys';
import { cancelReservation, createReservation } from '@/services/reservations.service';
import { showToast } from '@/store/toast-store';

import { useIdempotentRequest } from './use-idempotent-request';

/** Also for a failure: a refusal means that a slot or status has changed, and a timeout may have taken effect. */
function useRefreshReservations(): (reservation: Reservation | undefined) => void {
  const queryClient = useQueryClient();
  return (reservation) => {
    if (reservation) {
      queryClient.setQueryData(queryKeys.reservations.detail(reservation.id), reservation);
    }
    void queryClient.invalidateQueries({ queryKey: queryKeys.reservations.all });
  };
}

export function useCreateReservation(): UseMutationResult<Reservation, Error, ReservationRequest> {
  return useMutation({
    mutationFn: useIdempotentRequest(createReservation),
    meta: { hasInlineError: true },
    onSuccess: () => showToast({ message: i18n.t('reservations.form.sent'), tone: 'success' }),
    onSettled: useRefreshReservations(),
  });
}

export function useCancelReservation(): UseMutationResult<Reservation, Error, string> {
  return useMutation({
    mutationFn: cancelReservation,
    onSuccess: () => showToast({ message: i18n.t('reservations.cancellation.done'), tone: 'success' }),
    onSettled: useRefreshReservations(),
  });
}
