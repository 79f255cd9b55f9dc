import { OPEN_RESERVATION_STATUSES, type Reservation } from '@semt/domain';
import type { PoolClient } from 'pg';

import type { Dependencies } from '../../dependencies';
import { queueDelivery, type DeliveryOrder } from '../../jobs/delivery';
import { composeMail } from '../../mail/mail-layout';
import { queuePush } from '../push/push.service';
import { listPlaceStaff } from '../roles/staff.queries';
import { listReservations } from './reservation-lists.queries';
import { createGuestPushText, createStaffMailContent, type GuestEvent, type StaffEvent } from './reservation-messages';

/** A retried confirmation or reminder must not arrive after the push that says the reservation has ended. */
function getPushOrder(reservationId: string, event: GuestEvent): DeliveryOrder {
  const sequence = ['confirmed', 'reminder', event];
  const precedingEvents = sequence.slice(0, sequence.indexOf(event));
  return {
    key: `${reservationId}:${event}`,
    precedingKeys: precedingEvents.map((precedingEvent) => `${reservationId}:${precedingEvent}`),
  };
}

export function notifyGuest(
  { jobQueue }: Dependencies,
  client: PoolClient,
  reservation: Reservation,
  event: GuestEvent,
): Promise<void> {
  return queuePush(jobQueue, client, {
    userId: reservation.userId,
    setting: event === 'reminder' ? 'reservationReminders' : 'reservationUpdates',
    data: { reservationId: reservation.id },
    order: getPushOrder(reservation.id, event),
    createText: (locale) => createGuestPushText(reservation, event, locale),
  });
}

export async function notifyStaff(
  { jobQueue, configuration }: Dependencies,
  client: PoolClient,
  reservation: Reservation,
  event: StaffEvent,
): Promise<void> {
  const panelUrl = `${configuration.publicUrl}/panel`;
  for (const { email, locale } of await listPlaceStaff(client, reservation.placeId)) {
    const { to, ...message } = composeMail(email, createStaffMailContent(reservation, event, locale, panelUrl));
    await queueDelivery(jobQueue, client, { queue: 'mail', recipient: to, message });
  }
}

/** Tells each venue that expects the user that the table is free. Call it before the user's row is deleted. */
export async function notifyStaffOfDeletedAccount(
  dependencies: Dependencies,
  client: PoolClient,
  userId: string,
): Promise<void> {
  const filter = { userId, status: OPEN_RESERVATION_STATUSES, isFuture: true } as const;
  for (const reservation of await listReservations(client, filter, dependencies.clock.now())) {
    await notifyStaff(dependencies, client, reservation, 'cancelled');
  }
}
