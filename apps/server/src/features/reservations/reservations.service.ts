import type { Page, Reservation, ReservationListQuery } from '@semt/domain';

import { runInTransaction } from '../../database/transaction';
import type { Dependencies } from '../../dependencies';
import { requireRecord } from '../../http/api-error';
import { createPage, decodeCursor, instantCursorSchema, PAGE_QUERY_LIMIT } from '../../http/paging';
import { declineUnansweredRequests } from './reservation-deadlines';
import { listReservations, type ReservationFilter } from './reservation-lists.queries';
import { notifyStaff } from './reservation-notifications';
import { getReservation, lockReservation } from './reservations.queries';
import { applyStatusChange, assertStatusChange } from './status-changes';

const CANCELLED_BY_GUEST = { status: 'cancelled', statusChangedBy: 'guest', reason: null } as const;

/** Another user's reservation answers 404, like an unknown one. */
function requireOwnReservation(row: Reservation | undefined, userId: string, reservationId: string): Reservation {
  return requireRecord(row?.userId === userId ? row : undefined, 'reservationId', reservationId);
}

export async function listReservationPage(
  dependencies: Dependencies,
  { cursor, ...filter }: ReservationFilter & { cursor?: string },
  direction: 'asc' | 'desc',
): Promise<Page<Reservation>> {
  const now = dependencies.clock.now();
  const after = decodeCursor(instantCursorSchema, cursor);
  await declineUnansweredRequests(dependencies, { userId: filter.userId, placeId: filter.placeId }, now);
  const rows = await listReservations(dependencies.pool, filter, now, { direction, after, limit: PAGE_QUERY_LIMIT });
  return createPage(rows, ({ dateTime, id }) => [dateTime, id]);
}

export function listUserReservations(
  dependencies: Dependencies,
  userId: string,
  query: ReservationListQuery,
): Promise<Page<Reservation>> {
  return listReservationPage(dependencies, { ...query, userId }, query.period === 'upcoming' ? 'asc' : 'desc');
}

export async function getUserReservation(
  dependencies: Dependencies,
  userId: string,
  reservationId: string,
): Promise<Reservation> {
  await declineUnansweredRequests(dependencies, { userId }, dependencies.clock.now());
  return requireOwnReservation(await getReservation(dependencies.pool, reservationId), userId, reservationId);
}

export async function cancelReservation(
  dependencies: Dependencies,
  userId: string,
  reservationId: string,
): Promise<Reservation> {
  const now = dependencies.clock.now();
  await declineUnansweredRequests(dependencies, { userId }, now);

  return runInTransaction(dependencies.pool, async (client) => {
    const reservation = requireOwnReservation(await lockReservation(client, reservationId), userId, reservationId);
    assertStatusChange(reservation, 'cancelled', 'guest', now);
    await notifyStaff(dependencies, client, reservation, 'cancelled');
    return applyStatusChange(dependencies, client, reservation, CANCELLED_BY_GUEST);
  });
}
