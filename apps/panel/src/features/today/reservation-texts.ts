import { addDaysToDate, getIstanbulDate, getIstanbulTime, type GuestTotal, type Reservation } from '@semt/domain';

import { getServerNow } from '@/api/server-clock';
import { formatDay } from '@/i18n/formatters';
import { i18n } from '@/i18n/i18n';

export function describeDate(date: string): string {
  const today = getIstanbulDate(getServerNow());
  if (date === today) {
    return i18n.t('today.todayLabel');
  }
  return date === addDaysToDate(today, 1) ? i18n.t('today.tomorrowLabel') : formatDay(date);
}

export function describeGuestTotal({ reservationCount, guestCount }: GuestTotal): string {
  return `${i18n.t('today.reservationCount', { count: reservationCount })} · ${i18n.t('today.guestCount', { count: guestCount })}`;
}

function describeStatus({ status, statusChangedBy }: Reservation): string {
  if (status === 'cancelled' && statusChangedBy === 'guest') {
    return i18n.t('today.cancelledByGuest');
  }
  return i18n.t(
    status === 'declined' && statusChangedBy === 'system' ? 'today.unanswered' : `today.statuses.${status}`,
  );
}

export function describeReservation(
  reservation: Reservation,
): Record<'guest' | 'party' | 'day' | 'time' | 'status', string> {
  const start = new Date(reservation.dateTime);
  const day = describeDate(reservation.date);
  return {
    guest: reservation.guestName || i18n.t('today.unnamedGuest'),
    party: i18n.t('today.guestCount', { count: reservation.partySize }),
    day: getIstanbulDate(start) === reservation.date ? day : i18n.t('today.afterMidnight', { day }),
    time: getIstanbulTime(start),
    status: describeStatus(reservation),
  };
}
