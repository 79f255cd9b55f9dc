import {
  addDaysToDate,
  formatTimeOfDay,
  getIstanbulDate,
  getWeekday,
  normalizeSearchText,
  type RequestedSchedule,
} from '@semt/domain';

import {
  CLOCK_TIME_PATTERNS,
  DAY_PARTS,
  IGNORED_SCHEDULE_PHRASES,
  NAMED_DAYS,
  NEXT_WEEK_PHRASE,
  RELATIVE_DAYS,
  SCHEDULE_SUFFIX,
} from '../vocabulary/schedule';

const MONDAY = 1;
/** A clock time this long after the part of the day belongs to a later stop. */
const LATER_STOP_HOURS = 6;
/** Without a part of the day, "at 7" is 19:00 and "at 8" is 08:00. */
const EARLIEST_IMPLIED_MORNING_HOUR = 8;

function createPhrasePattern(phrase: string): RegExp {
  return new RegExp(`\\b(?:${phrase})(?:${SCHEDULE_SUFFIX})?\\b`, 'g');
}

function findFirstMention<Entry extends { phrase: string }>(text: string, entries: Entry[]): Entry | undefined {
  return entries
    .map((entry) => ({ entry, index: text.search(createPhrasePattern(entry.phrase)) }))
    .filter(({ index }) => index >= 0)
    .sort((first, second) => first.index - second.index)[0]?.entry;
}

/** `firstDate` itself can be the result. */
function findNextDate(firstDate: string, weekdays: number[]): string {
  return addDaysToDate(firstDate, Math.min(...weekdays.map((weekday) => (weekday - getWeekday(firstDate) + 7) % 7)));
}

function parseDate(text: string, today: string): string | null {
  const day = findFirstMention(text, [...RELATIVE_DAYS, ...NAMED_DAYS]);
  if (!day) {
    return null;
  }
  if ('dayOffset' in day) {
    return addDaysToDate(today, day.dayOffset);
  }
  const isNextWeek = createPhrasePattern(NEXT_WEEK_PHRASE).test(text);
  return findNextDate(isNextWeek ? findNextDate(addDaysToDate(today, 1), [MONDAY]) : today, day.weekdays);
}

function isAfterNoon(hour: string, meridiem: string | undefined, dayPartHour: number | undefined): boolean {
  if (meridiem) {
    return meridiem === 'p';
  }
  if (Number(hour) >= 12 || hour.startsWith('0')) {
    return Number(hour) >= 12;
  }
  // Of the two readings, 12 hours apart, select the one nearer to dayPartHour.
  return dayPartHour ? dayPartHour - Number(hour) >= 6 : Number(hour) < EARLIEST_IMPLIED_MORNING_HOUR;
}

function parseStart(text: string): string | null {
  const dayPartHour = findFirstMention(text, DAY_PARTS)?.startHour;
  const clockMatch = CLOCK_TIME_PATTERNS.map((pattern) => pattern.exec(text)).find(Boolean);
  const { hour, minute = '0', meridiem } = clockMatch?.groups ?? {};
  if (!hour) {
    return dayPartHour ? formatTimeOfDay(dayPartHour * 60) : null;
  }
  const hourOfDay = (Number(hour) % 12) + (isAfterNoon(hour, meridiem, dayPartHour) ? 12 : 0);
  const isLaterStop = dayPartHour !== undefined && hourOfDay - dayPartHour >= LATER_STOP_HOURS;
  return formatTimeOfDay(isLaterStop ? dayPartHour * 60 : hourOfDay * 60 + Number(minute));
}

/** Reads `text` instead of its tokens, which do not distinguish "10:30" from "10-30". */
export function parseSchedule(text: string, now: Date): RequestedSchedule | null {
  const scheduleText = text
    .replace(/[\p{L}\p{M}'’‘`´]+/gu, normalizeSearchText)
    .replace(/\s+/g, ' ')
    .replace(createPhrasePattern(Object.values(IGNORED_SCHEDULE_PHRASES).join('|')), ',');
  const date = parseDate(scheduleText, getIstanbulDate(now));
  const start = parseStart(scheduleText);
  return date || start ? { date, start } : null;
}
