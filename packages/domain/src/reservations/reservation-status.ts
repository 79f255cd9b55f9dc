import { subHours } from 'date-fns/subHours';

import type { Reservation, ReservationStatus } from './reservation-schemas';

export const CANCELLATION_LIMIT_HOURS = 2;

/** The least time between a user's open reservations at one venue. */
export const MIN_RESERVATION_GAP_HOURS = 2;

/** A guest who is running late still finds the reservation under upcoming. */
export const UPCOMING_HOURS_AFTER_START = 1;

export const OPEN_RESERVATION_STATUSES: ReservationStatus[] = ['pending', 'confirmed'];

export type ReservationActor = 'guest' | 'staff';

type ReservationState = Pick<Reservation, 'status' | 'dateTime'>;

const ALLOWED_STATUS_CHANGES: Record<ReservationActor, Partial<Record<ReservationStatus, ReservationStatus[]>>> = {
  guest: { pending: ['cancelled'], confirmed: ['cancelled'] },
  staff: { pending: ['confirmed', 'declined'], confirmed: ['completed', 'noShow', 'cancelled'] },
};

export function isUpcomingReservation({ status, dateTime }: ReservationState, now: Date): boolean {
  return OPEN_RESERVATION_STATUSES.includes(status) && new Date(dateTime) > subHours(now, UPCOMING_HOURS_AFTER_START);
}

export function getCancellationDeadline(dateTime: string): Date {
  return subHours(dateTime, CANCELLATION_LIMIT_HOURS);
}

export function isTooLateToCancel(dateTime: string, now: Date): boolean {
  return now > getCancellationDeadline(dateTime);
}

/** Returns the error code that refuses the change, or null when `actor` may make it. */
export function findStatusChangeError(
  { status, dateTime }: ReservationState,
  nextStatus: ReservationStatus,
  actor: ReservationActor,
  now: Date,
): 'reservation_status_conflict' | 'cancellation_too_late' | 'no_show_too_early' | null {
  if (!ALLOWED_STATUS_CHANGES[actor][status]?.includes(nextStatus)) {
    return 'reservation_status_conflict';
  }
  if (actor === 'guest' && isTooLateToCancel(dateTime, now)) {
    return 'cancellation_too_late';
  }
  if (nextStatus === 'noShow' && now < new Date(dateTime)) {
    return 'no_show_too_early';
  }
  return null;
}

export function listAllowedStatuses(
  reservation: ReservationState,
  actor: ReservationActor,
  now: Date,
): ReservationStatus[] {
  const nextStatuses = ALLOWED_STATUS_CHANGES[actor][reservation.status] ?? [];
  return nextStatuses.filter((nextStatus) => !findStatusChangeError(reservation, nextStatus, actor, now));
}
