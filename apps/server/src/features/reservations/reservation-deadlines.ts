import { runInTransaction } from '../../database/transaction';
import type { Dependencies } from '../../dependencies';
import { listReservations, type ReservationFilter } from './reservation-lists.queries';
import { notifyGuest } from './reservation-notifications';
import { clearReminder, lockReservation } from './reservations.queries';
import { applyStatusChange } from './status-changes';

const UNANSWERED = { status: 'declined', statusChangedBy: 'system', reason: null } as const;

/**
 * Declines the requests in `scope` that are still pending at their start time. It precedes every read and write, in
 * transactions of its own, so that a refusal of the write does not roll it back.
 */
export async function declineUnansweredRequests(
  dependencies: Dependencies,
  scope: Pick<ReservationFilter, 'userId' | 'placeId'>,
  now: Date,
): Promise<void> {
  const { pool } = dependencies;
  for (const { id } of await listReservations(pool, { ...scope, isUnanswered: true }, now)) {
    await runInTransaction(pool, async (client) => {
      const reservation = await lockReservation(client, id);
      if (reservation?.status === 'pending') {
        await applyStatusChange(dependencies, client, reservation, UNANSWERED);
      }
    });
  }
}

export async function queueReservationReminders(dependencies: Dependencies): Promise<void> {
  const { pool, clock } = dependencies;
  const now = clock.now();
  for (const reservation of await listReservations(pool, { isReminderDue: true }, now)) {
    await runInTransaction(pool, async (client) => {
      const isStillDue = await clearReminder(client, reservation.id);
      if (isStillDue && new Date(reservation.dateTime) > now) {
        await notifyGuest(dependencies, client, reservation, 'reminder');
      }
    });
  }
}
