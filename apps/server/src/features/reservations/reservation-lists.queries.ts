import {
  createIstanbulInstant,
  getIstanbulDate,
  MINUTES_PER_DAY,
  OPEN_RESERVATION_STATUSES,
  UPCOMING_HOURS_AFTER_START,
  type GuestTotal,
  type Reservation,
  type ReservationStatus,
} from '@semt/domain';
import { subHours } from 'date-fns/subHours';

import { queryRow, queryRows, type Database } from '../../database/query';
import { SqlParameters } from '../../database/sql-parameters';
import type { InstantCursor } from '../../http/paging';
import { SELECT_RESERVATIONS_SQL } from './reservations.queries';

export interface ReservationFilter {
  userId?: string;
  placeId?: string;
  status?: ReservationStatus[];
  date?: string;
  period?: 'upcoming' | 'past';
  isFuture?: true;
  isUnanswered?: true;
  isReminderDue?: true;
}

interface ListOptions {
  direction?: 'asc' | 'desc';
  after?: InstantCursor;
  limit?: number;
}

function buildStatusSql(parameters: SqlParameters, statuses: ReservationStatus[]): string {
  // Only a literal lets a prepared statement use the partial index on pending requests.
  const isOnlyPending = statuses.every((status) => status === 'pending');
  return isOnlyPending ? `status = 'pending'` : `status = any(${parameters.add(statuses, 'text[]')})`;
}

function buildDateSql(parameters: SqlParameters, date: string, now: Date): string {
  const start = parameters.add(createIstanbulInstant(date, 0), 'timestamptz');
  const end = parameters.add(createIstanbulInstant(date, 2 * MINUTES_PER_DAY), 'timestamptz');
  const comparison = date === getIstanbulDate(now) ? '<=' : '=';
  return `date_time >= ${start} and date_time < ${end} and date ${comparison} ${parameters.add(date, 'date')}`;
}

function buildUpcomingSql(parameters: SqlParameters, now: Date): string {
  const earliestStart = parameters.add(subHours(now, UPCOMING_HOURS_AFTER_START), 'timestamptz');
  return `date_time > ${earliestStart} and ${buildStatusSql(parameters, OPEN_RESERVATION_STATUSES)}`;
}

function buildFilterSql(parameters: SqlParameters, filter: ReservationFilter, now: Date): string {
  const conditions = [
    filter.userId && `user_id = ${parameters.add(filter.userId, 'uuid')}`,
    filter.placeId && `place_id = ${parameters.add(filter.placeId, 'uuid')}`,
    filter.status?.length && buildStatusSql(parameters, filter.status),
    filter.date && buildDateSql(parameters, filter.date, now),
    filter.period === 'upcoming' && buildUpcomingSql(parameters, now),
    filter.period === 'past' && `not (${buildUpcomingSql(parameters, now)})`,
    filter.isFuture && `date_time > ${parameters.add(now, 'timestamptz')}`,
    filter.isUnanswered && `status = 'pending' and date_time <= ${parameters.add(now, 'timestamptz')}`,
    filter.isReminderDue && `remind_at <= ${parameters.add(now, 'timestamptz')}`,
  ];
  return conditions.filter(Boolean).join(' and ');
}

/** Orders by start time. */
export function listReservations(
  database: Database,
  filter: ReservationFilter,
  now: Date,
  { direction = 'asc', after, limit }: ListOptions = {},
): Promise<Reservation[]> {
  const parameters = new SqlParameters();
  const comparison = direction === 'asc' ? '>' : '<';
  return queryRows<Reservation>(
    database,
    `${SELECT_RESERVATIONS_SQL}
     where ${buildFilterSql(parameters, filter, now)}
       and ${after ? `(date_time, id) ${comparison} ${parameters.addRow(after, ['timestamptz', 'uuid'])}` : 'true'}
     order by date_time ${direction}, id ${direction}
     limit ${limit ?? 'all'}`,
    parameters.values,
  );
}

export function getGuestTotal(database: Database, filter: ReservationFilter, now: Date): Promise<GuestTotal> {
  const parameters = new SqlParameters();
  return queryRow<GuestTotal>(
    database,
    `select count(*) as "reservationCount", coalesce(sum(party_size), 0) as "guestCount"
     from reservations
     where ${buildFilterSql(parameters, filter, now)}`,
    parameters.values,
  );
}
