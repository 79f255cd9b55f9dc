import {
  OPEN_RESERVATION_STATUSES,
  type OpeningPeriod,
  type Reservation,
  type ReservationRequest,
  type Slot,
} from '@semt/domain';
import type { PoolClient } from 'pg';

import { executeStatement, queryOptionalRow, queryRow, type Database } from '../../database/query';
import { requireRecord } from '../../http/api-error';

export type StatusChange = Pick<Reservation, 'status' | 'statusChangedBy' | 'reason'>;

/** Selects a Reservation. */
export const SELECT_RESERVATIONS_SQL = `
  select reservations.id, user_id as "userId", place_id as "placeId", date_time as "dateTime", date,
         party_size as "partySize", note, reservations.phone, status, status_changed_by as "statusChangedBy", reason,
         reservations.created_at as "createdAt",
         (select display_name from users where users.id = user_id) as "guestName",
         (select json_build_object(
                   'id', id, 'name', name, 'englishName', english_name, 'category', category, 'district', district,
                   'neighbourhood', neighbourhood, 'address', address, 'lat', lat, 'lng', lng, 'phone', phone,
                   'coverPhoto', cover_photo
                 )
          from places
          where places.id = place_id) as place
  from reservations`;

export async function getReservation(database: Database, reservationId: string): Promise<Reservation> {
  const row = await queryOptionalRow<Reservation>(database, `${SELECT_RESERVATIONS_SQL} where id = $1`, [
    reservationId,
  ]);
  return requireRecord(row, 'reservationId', reservationId);
}

/** The lock lets only one of several concurrent status changes see the current status. */
export function lockReservation(client: PoolClient, reservationId: string): Promise<Reservation | undefined> {
  return queryOptionalRow<Reservation>(client, `${SELECT_RESERVATIONS_SQL} where id = $1 for update`, [reservationId]);
}

export async function getReservationSettings(
  database: Database,
  placeId: string,
): Promise<{ hours: OpeningPeriod[]; isEnabled: boolean }> {
  const row = await queryOptionalRow<{ hours: OpeningPeriod[]; isEnabled: boolean }>(
    database,
    `select hours, is_reservation_enabled and not is_archived as "isEnabled"
     from places
     where id = $1`,
    [placeId],
  );
  return requireRecord(row, 'placeId', placeId);
}

/** Returns the user's open reservation at the place that is less than `gapHours` from `dateTime`. */
export function findOverlappingReservation(
  database: Database,
  userId: string,
  { placeId, dateTime }: Pick<Reservation, 'placeId' | 'dateTime'>,
  gapHours: number,
): Promise<Pick<Reservation, 'id' | 'dateTime'> | undefined> {
  return queryOptionalRow(
    database,
    `select id, date_time as "dateTime"
     from reservations
     where user_id = $1
       and place_id = $2
       and status = any($3)
       and date_time > $4::timestamptz - make_interval(hours => $5)
       and date_time < $4::timestamptz + make_interval(hours => $5)
     limit 1`,
    [userId, placeId, OPEN_RESERVATION_STATUSES, dateTime, gapHours],
  );
}

export async function insertReservation(
  client: PoolClient,
  userId: string,
  { placeId, dateTime, date, partySize, note, phone }: ReservationRequest & Slot,
  now: Date,
): Promise<string> {
  const row = await queryRow<{ id: string }>(
    client,
    `insert into reservations (
       user_id, place_id, date_time, date, party_size, note, phone, status, status_changed_by, created_at
     )
     values ($1, $2, $3, $4, $5, $6, $7, 'pending', 'guest', $8)
     returning id`,
    [userId, placeId, dateTime, date, partySize, note ?? '', phone, now],
  );
  return row.id;
}

export async function updateReservationStatus(
  client: PoolClient,
  reservationId: string,
  { status, statusChangedBy, reason }: StatusChange,
  remindAt: Date | null,
): Promise<void> {
  await executeStatement(
    client,
    `update reservations
     set status = $2, status_changed_by = $3, reason = $4, remind_at = $5
     where id = $1`,
    [reservationId, status, statusChangedBy, reason, remindAt],
  );
}

/** Returns false when another transaction has already sent the reminder or changed the status. */
export async function clearReminder(client: PoolClient, reservationId: string): Promise<boolean> {
  const rowCount = await executeStatement(
    client,
    `update reservations
     set remind_at = null
     where id = $1 and remind_at is not null`,
    [reservationId],
  );
  return rowCount > 0;
}
