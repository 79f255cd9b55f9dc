import { OPEN_RESERVATION_STATUSES, type Locale } from '@semt/domain';
import type { PoolClient } from 'pg';

import type { Dependencies } from '../../dependencies';
import { getUser } from '../users/users.queries';
import { listReservations } from './reservation-lists.queries';
import { lockReservation } from './reservations.queries';
import { applyStatusChange } from './status-changes';

const REASONS: Record<Locale, string> = {
  tr: 'Bu mekân artık Semt’te yer almıyor.',
  en: 'This venue is no longer on Semt.',
};

/** Declines the place's future requests and cancels its future confirmed reservations, with a push to each guest. */
export async function cancelArchivedPlaceReservations(
  dependencies: Dependencies,
  client: PoolClient,
  placeId: string,
  now: Date,
): Promise<void> {
  for (const { id } of await listReservations(
    client,
    { placeId, status: OPEN_RESERVATION_STATUSES, isFuture: true },
    now,
  )) {
    const reservation = await lockReservation(client, id);
    if (reservation && OPEN_RESERVATION_STATUSES.includes(reservation.status)) {
      const { locale } = await getUser(client, reservation.userId);
      await applyStatusChange(dependencies, client, reservation, {
        status: reservation.status === 'pending' ? 'declined' : 'cancelled',
        statusChangedBy: 'staff',
        reason: REASONS[locale],
      });
    }
  }
}
