import {
  addDaysToDate,
  getIstanbulDate,
  getIstanbulTime,
  getWeekday,
  listSlots,
  type OpeningPeriod,
  type Place,
  type Slot,
} from '@semt/domain';

const SLOT_GROUP_KEYS = ['previousNight', 'morning', 'afternoon', 'evening', 'afterMidnight'] as const;
type SlotGroupKey = (typeof SLOT_GROUP_KEYS)[number];

// Hours repeat weekly, so a venue that has any slot has one within this many dates.
const SEARCHED_DATE_COUNT = 8;

export function isReservable({ features, isArchived }: Place): boolean {
  return features.reservation && !isArchived;
}

export function isAfterMidnight({ date, dateTime }: Slot): boolean {
  return getIstanbulDate(new Date(dateTime)) !== date;
}

function getSlotGroupKey(slot: Slot, selectedDate: string): SlotGroupKey {
  if (isAfterMidnight(slot)) {
    return slot.date < selectedDate ? 'previousNight' : 'afterMidnight';
  }
  const time = getIstanbulTime(new Date(slot.dateTime));
  if (time < '12:00') {
    return 'morning';
  }
  return time < '17:00' ? 'afternoon' : 'evening';
}

/** Returns the groups that have slots, earliest first. */
export function groupSlots(slots: Slot[], selectedDate: string): { key: SlotGroupKey; slots: Slot[] }[] {
  return SLOT_GROUP_KEYS.map((key) => ({
    key,
    slots: slots.filter((slot) => getSlotGroupKey(slot, selectedDate) === key),
  })).filter((group) => group.slots.length > 0);
}

/** Today is not closed while yesterday's period still has slots. */
export function isClosedDate(hours: OpeningPeriod[], date: string, now: Date): boolean {
  const hasPeriod = hours.some(({ day }) => day === getWeekday(date));
  return !hasPeriod && (date !== getIstanbulDate(now) || listSlots(hours, date, now).length === 0);
}

export function findDateWithSlots(hours: OpeningPeriod[], firstDate: string, now: Date): string | undefined {
  const dates = Array.from({ length: SEARCHED_DATE_COUNT }, (_, index) => addDaysToDate(firstDate, index));
  return dates.find((date) => listSlots(hours, date, now).length > 0);
}
