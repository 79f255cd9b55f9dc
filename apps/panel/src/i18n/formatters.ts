import { getIstanbulDate, getIstanbulTime, type PlaceLabel } from '@semt/domain';

import { i18n } from './i18n';

/** Day numbers in display order: Monday first, and Sunday, which is 0, last. */
export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 0];

/** From these values on, an age is shown in the next larger unit. */
const AGE_LIMITS = { minutes: 120, hours: 48 };

function formatDate(date: string | number, options: Intl.DateTimeFormatOptions): string {
  return new Date(date).toLocaleDateString(i18n.t('common.localeTag'), { ...options, timeZone: 'UTC' });
}

/** `date` is `YYYY-MM-DD`. */
export function formatDay(date: string): string {
  return formatDate(date, { weekday: 'short', day: 'numeric', month: 'short' });
}

export function formatFullDate(date: string): string {
  return formatDate(date, { dateStyle: 'medium' });
}

export function formatInstant(instant: string): string {
  return `${formatFullDate(getIstanbulDate(new Date(instant)))} ${getIstanbulTime(new Date(instant))}`;
}

export function formatWeekday(day: number): string {
  // 1 January 2023 is a Sunday.
  return formatDate(Date.UTC(2023, 0, 1 + day), { weekday: 'long' });
}

export function formatAge(instant: string, now: Date): string {
  const minutes = Math.floor((now.getTime() - Date.parse(instant)) / 60_000);
  if (minutes < 1) {
    return i18n.t('common.justNow');
  }
  const format = new Intl.RelativeTimeFormat(i18n.language);
  if (minutes < AGE_LIMITS.minutes) {
    return format.format(-minutes, 'minute');
  }
  const hours = Math.floor(minutes / 60);
  return hours < AGE_LIMITS.hours ? format.format(-hours, 'hour') : format.format(-Math.floor(hours / 24), 'day');
}

export function formatAmount(amount: number, options?: Intl.NumberFormatOptions): string {
  return amount.toLocaleString(i18n.language, { minimumFractionDigits: Number.isInteger(amount) ? 0 : 2, ...options });
}

export function describePlace({ category, neighbourhood, district }: Omit<PlaceLabel, 'isArchived'>): string {
  return `${i18n.t(`vocabulary.category.${category}`)} · ${[neighbourhood, district].filter(Boolean).join(', ')}`;
}
