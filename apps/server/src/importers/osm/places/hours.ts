import { formatTimeOfDay, type OpeningPeriod } from '@semt/domain';
import { addDays } from 'date-fns/addDays';
import { startOfDay } from 'date-fns/startOfDay';
import OpeningHours from 'opening_hours';

import { splitValues } from '../element';

// opening_hours evaluates in the process's time zone. Local dates in a week without a clock change suit every zone.
const WEEK_START = new Date(2024, 0, 7);
const WEEK_END = addDays(WEEK_START, 7);

const RULE_SEPARATOR = /;|(?<=\d|off|closed), ?(?=[PS]H\b|[a-z, -]+ (?:off|closed)\b)/i;
const HOLIDAY_IN_DAY_LIST = /\b[PS]H ?, ?|, ?[PS]H\b/g;
const HOLIDAY_RULE = /^[PS]H\b/;
const CLOSING_RULE = /^(\D+) (?:off|closed)$/i;
const CLOSING_DATE_RULE = /^[a-z]{3} \d\d? (?:off|closed)$/i;
const TIME_RANGE = /\d ?[-–] ?\d|24\/7/;
const SOLAR_TIME = /sunrise|sunset|dawn|dusk/i;

function formatLocalTime(date: Date): string {
  return formatTimeOfDay(date.getHours() * 60 + date.getMinutes());
}

/** Cuts an interval longer than a day at each midnight, and keeps the periods that start in the week. */
function convertInterval(start: Date, end: Date): OpeningPeriod[] {
  if (end > addDays(start, 1)) {
    const midnight = startOfDay(addDays(start, 1));
    return [...convertInterval(start, midnight), ...convertInterval(midnight, end)];
  }
  const isInWeek = start >= WEEK_START && start < WEEK_END;
  return isInWeek ? [{ day: start.getDay(), open: formatLocalTime(start), close: formatLocalTime(end) }] : [];
}

/** Returns undefined unless `rule` gives the same definite times every week. */
function evaluateRule(rule: string): OpeningPeriod[] | undefined {
  if (!TIME_RANGE.test(rule) || SOLAR_TIME.test(rule)) {
    return undefined;
  }
  try {
    const schedule = new OpeningHours(rule);
    const intervals = schedule.getOpenIntervals(addDays(WEEK_START, -1), addDays(WEEK_END, 2));
    const isDefinite = schedule.isWeekStable() && intervals.every(([, , isUnknown]) => !isUnknown);
    return isDefinite ? intervals.flatMap(([start, end]) => convertInterval(start, end)) : undefined;
  } catch {
    return undefined;
  }
}

function listWeeklyRules(value: string): string[] {
  // "18:00-23:00+" is open until 23:00 at least.
  const definiteValue = value.replace(/(-\d\d:\d\d)\+/g, '$1').replaceAll('-23:59', '-24:00');
  return splitValues(definiteValue, RULE_SEPARATOR)
    .map((rule) => rule.replace(HOLIDAY_IN_DAY_LIST, ''))
    .filter((rule) => !HOLIDAY_RULE.test(rule) && !CLOSING_DATE_RULE.test(rule));
}

/**
 * Converts an `opening_hours` value to weekly periods. If any part is indefinite the result is empty, which means
 * unknown: the remaining periods would show the place as closed while it is open.
 *
 * Rules are evaluated one by one. Together, a rule for Friday would cut Thursday's night short at midnight.
 */
export function parseOpeningHours(value = ''): OpeningPeriod[] {
  let hours: OpeningPeriod[] = [];
  for (const rule of listWeeklyRules(value)) {
    const periods = evaluateRule(rule.replace(CLOSING_RULE, '$1 00:00-24:00'));
    if (!periods) {
      return [];
    }
    const otherDays = hours.filter(({ day }) => periods.every((period) => period.day !== day));
    hours = CLOSING_RULE.test(rule) ? otherDays : [...otherDays, ...periods];
  }
  return hours.sort((first, second) => first.day - second.day);
}
