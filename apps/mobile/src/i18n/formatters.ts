import { getIstanbulDate, getIstanbulTime, type Locale } from '@semt/domain';
import type { Day } from 'date-fns';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { format } from 'date-fns/format';
import { enGB } from 'date-fns/locale/en-GB';
import { tr } from 'date-fns/locale/tr';
import { parseISO } from 'date-fns/parseISO';

import { i18n } from './i18n';

const DATE_LOCALES = { en: enGB, tr };

const DATE_PATTERNS = {
  day: { en: 'd', tr: 'd' },
  month: { en: 'MMM', tr: 'MMM' },
  short: { en: 'd MMM', tr: 'd MMM' },
  long: { en: 'd MMMM yyyy', tr: 'd MMMM yyyy' },
  weekday: { en: 'EEEE d MMMM', tr: 'd MMMM EEEE' },
};

/** A Date, an ISO instant, or a `YYYY-MM-DD` date, whose UTC midnight falls on the same day in Istanbul. */
type Instant = Date | string;

/** Dates and times are Istanbul's, whatever the phone's time zone. */
export interface Formatters {
  /** "8 Jan", "8 January 2027" (the default) or "Friday 8 January". */
  formatDate(instant: Instant, style?: keyof typeof DATE_PATTERNS): string;
  formatTime(instant: Instant): string;
  /** "8 Jan, 19:00" by default. */
  formatDateTime(instant: Instant, style?: keyof typeof DATE_PATTERNS): string;
  /** Day 0 is Sunday. */
  formatWeekday(day: number, width?: 'wide' | 'abbreviated'): string;
  /** "just now", "5 min ago", "2 days ago". */
  formatAge(instant: Instant, now: Date): string;
  /** "45 min", "2 h", "1 h 30 min". */
  formatDuration(minutes: number): string;
  formatNumber(value: number, fractionDigits?: 0 | 1 | 2): string;
  /** "₺1,250", "₺42.50". */
  formatPrice(priceTRY: number): string;
  /** "350 m", "1.2 km", "14 km". */
  formatDistance(meters: number): string;
}

function createFormatters(locale: Locale): Formatters {
  const t = i18n.getFixedT(locale);
  const dateLocale = DATE_LOCALES[locale];
  const createNumberFormat = (digits: number): Intl.NumberFormat =>
    new Intl.NumberFormat(locale, { minimumFractionDigits: digits, maximumFractionDigits: digits });
  const numberFormats = [createNumberFormat(0), createNumberFormat(1), createNumberFormat(2)] as const;

  const formatters: Formatters = {
    formatDate: (instant, style = 'long') =>
      format(parseISO(getIstanbulDate(new Date(instant))), DATE_PATTERNS[style][locale], { locale: dateLocale }),
    formatTime: (instant) => getIstanbulTime(new Date(instant)),
    formatDateTime: (instant, style = 'short') =>
      `${formatters.formatDate(instant, style)}, ${formatters.formatTime(instant)}`,
    formatWeekday: (day, width = 'wide') => dateLocale.localize.day(day as Day, { width }),
    formatNumber: (value, fractionDigits = 0) => numberFormats[fractionDigits].format(value),
    formatPrice: (priceTRY) => `₺${formatters.formatNumber(priceTRY, Number.isInteger(priceTRY) ? 0 : 2)}`,

    formatAge(instant, now) {
      const minutes = differenceInMinutes(now, instant);
      const hours = Math.floor(minutes / 60);
      if (hours >= 24) {
        return t('units.daysAgo', { count: Math.floor(hours / 24) });
      }
      if (hours >= 1) {
        return t('units.hoursAgo', { count: hours });
      }
      return minutes >= 1 ? t('units.minutesAgo', { count: minutes }) : t('units.justNow');
    },

    formatDuration(totalMinutes) {
      const hours = t('units.hours', { count: Math.floor(totalMinutes / 60) });
      const minutes = t('units.minutes', { count: totalMinutes % 60 });
      if (totalMinutes < 60) {
        return minutes;
      }
      return totalMinutes % 60 === 0 ? hours : `${hours} ${minutes}`;
    },

    formatDistance(meters) {
      const roundedMeters = Math.max(Math.round(meters / 10) * 10, 10);
      if (roundedMeters < 1000) {
        return `${roundedMeters} m`;
      }
      const kilometers = Math.round(meters / 100) / 10;
      return `${formatters.formatNumber(kilometers, kilometers >= 10 || Number.isInteger(kilometers) ? 0 : 1)} km`;
    },
  };
  return formatters;
}

export const FORMATTERS: Record<Locale, Formatters> = { en: createFormatters('en'), tr: createFormatters('tr') };
