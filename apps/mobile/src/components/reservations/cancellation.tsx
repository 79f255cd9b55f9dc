import { getCancellationDeadline, isTooLateToCancel, type Reservation } from '@semt/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { usePlaceText } from '@/components/places/use-place-text';
import { Banner, Button, Column, DestructiveAction, Text } from '@/components/ui';
import { useCancelReservation } from '@/hooks/mutations/use-reservation-mutations';
import { useFormatters } from '@/i18n/use-formatters';
import { callPhone } from '@/lib/external-links';

import { useReservationText } from './use-reservation-text';

function CancelButton({ reservation }: { reservation: Reservation }): ReactNode {
  const { t } = useTranslation();
  const { mutate: cancelReservation, isPending } = useCancelReservation();
  const place = usePlaceText().formatName(reservation.place);
  const summary = useReservationText().formatSummary(reservation, reservation.partySize);
  const deadline = useFormatters().formatDateTime(getCancellationDeadline(reservation.dateTime));

  return (
    <Column>
      <DestructiveAction
        label={t('reservations.cancellation.action')}
        dialog={{
          title: t('reservations.cancellation.title'),
          message: t('reservations.cancellation.message', { place, summary }),
          confirmLabel: t('reservations.cancellation.confirm'),
          cancelLabel: t('reservations.cancellation.keep'),
        }}
        isLoading={isPending}
        onConfirm={(closeDialog) => cancelReservation(reservation.id, { onSettled: closeDialog })}
      />
      <Text variant="detail" color="textMuted" align="center">
        {t('reservations.cancellation.deadline', { deadline })}
      </Text>
    </Column>
  );
}

/** Cancels an upcoming reservation or, past the deadline, offers to call the venue. */
export function Cancellation({ reservation, now }: { reservation: Reservation; now: Date }): ReactNode {
  const { t } = useTranslation();
  const { phone } = reservation.place;

  if (!isTooLateToCancel(reservation.dateTime, now)) {
    return <CancelButton reservation={reservation} />;
  }
  return (
    <Column>
      <Banner icon="time-outline" message={t('reservations.cancellation.tooLate')} />
      {phone !== null && (
        <Button
          variant="secondary"
          icon="call-outline"
          label={t('reservations.cancellation.call')}
          onPress={() => callPhone(phone)}
        />
      )}
    </Column>
  );
}
