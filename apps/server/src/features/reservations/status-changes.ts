import { findStatusChangeError, type Reservation, type ReservationActor, type ReservationStatus } from '@semt/domain';
import { subHours } from 'date-fns/subHours';
import type { PoolClient } from 'pg';

import type { Dependencies } from '../../dependencies';
import { ApiError } from '../../http/api-error';
import type { GuestEvent } from './reservation-messages';
import { notifyGuest } from './reservation-notifications';
import { updateReservationStatus, type StatusChange } from './reservations.queries';

const REMINDER_LEAD_HOURS = 3;

export function assertStatusChange(
  reservation: Reservation,
  nextStatus: ReservationStatus,
  actor: ReservationActor,
  now: Date,
): void {
  const errorCode = findStatusChangeError(reservation, nextStatus, actor, now);
  if (errorCode) {
    const { id, status, dateTime } = reservation;
    throw new ApiError(
      errorCode,
      `actor=${actor} cannot change reservationId=${id} with dateTime=${dateTime} ` +
        `from status=${status} to status=${nextStatus} at now=${now.toISOString()}`,
      { status },
    );
  }
}

function getGuestEvent({ status, statusChangedBy }: StatusChange): GuestEvent {
  if (statusChangedBy === 'system') {
    return 'unanswered';
  }
  return status === 'cancelled' && statusChangedBy === 'staff' ? 'cancelledByVenue' : status;
}

/** Stores the change and queues its push. The caller holds the reservation's lock. */
export async function applyStatusChange(
  dependencies: Dependencies,
  client: PoolClient,
  reservation: Reservation,
  change: StatusChange,
): Promise<Reservation> {
  const remindAt = subHours(reservation.dateTime, REMINDER_LEAD_HOURS);
  // After remindAt, the confirmation itself serves as the reminder.
  const needsReminder = change.status === 'confirmed' && remindAt > dependencies.clock.now();
  await updateReservationStatus(client, reservation.id, change, needsReminder ? remindAt : null);
  await notifyGuest(dependencies, client, reservation, getGuestEvent(change));
  return { ...reservation, ...change };
}
