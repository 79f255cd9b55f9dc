import { addDaysToDate, getIstanbulDate, getWeekday, type Slot } from '@semt/domain';
import { useTranslation } from 'react-i18next';

import { useNow } from '@/hooks/use-now';
import { useFormatters } from '@/i18n/use-formatters';
import { isAfterMidnight } from '@/lib/reservation-slots';

interface ReservationText {
  /** "Friday night". */
  formatNight(date: string): string;
  /** "Tomorrow, 19:00", "Sunday, 19:00" or, after midnight, "Friday night, 00:30". */
  formatSlot(slot: Slot): string;
  /** "8 Jan · Tomorrow, 19:00 · 4 people". */
  formatSummary(slot: Slot, partySize: number): string;
}

export function useReservationText(): ReservationText {
  const { t } = useTranslation();
  const { formatDate, formatTime, formatWeekday } = useFormatters();
  const today = getIstanbulDate(useNow());

  function formatNight(date: string): string {
    return t('reservations.night', { weekday: formatWeekday(getWeekday(date)) });
  }

  function formatDay(date: string): string {
    if (date === today) {
      return t('common.dates.today');
    }
    return date === addDaysToDate(today, 1) ? t('common.dates.tomorrow') : formatWeekday(getWeekday(date));
  }

  function formatSlot(slot: Slot): string {
    return `${isAfterMidnight(slot) ? formatNight(slot.date) : formatDay(slot.date)}, ${formatTime(slot.dateTime)}`;
  }

  function formatSummary(slot: Slot, partySize: number): string {
    const party = t('reservations.partySize', { count: partySize });
    return `${formatDate(slot.date, 'short')} · ${formatSlot(slot)} · ${party}`;
  }

  return { formatNight, formatSlot, formatSummary };
}
