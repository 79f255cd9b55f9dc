import type { OpeningPeriod } from '@semt/domain';
import { z } from 'zod';

const [SUN, MON, TUE, WED, THU, FRI, SAT] = [0, 1, 2, 3, 4, 5, 6] as const;
const TUE_TO_FRI = [TUE, WED, THU, FRI];
const MON_TO_FRI = [MON, ...TUE_TO_FRI];
const WEEKEND = [SAT, SUN];
const TUE_TO_SUN = [...TUE_TO_FRI, ...WEEKEND];
const DAILY = [MON, ...TUE_TO_SUN];

type ScheduleRule = [days: number[], open: string, close: string];

const SCHEDULES = {
  allDay: [[DAILY, '00:00', '00:00']],
  bar: [
    [[SUN, TUE, WED, THU], '17:00', '01:00'],
    [[FRI, SAT], '17:00', '03:00'],
  ],
  bookCafe: [[DAILY, '09:30', '22:00']],
  breakfast: [
    [MON_TO_FRI, '08:00', '16:00'],
    [WEEKEND, '08:00', '18:00'],
  ],
  cafe: [
    [MON_TO_FRI, '08:00', '22:00'],
    [WEEKEND, '09:00', '23:00'],
  ],
  closedMonday: [[TUE_TO_SUN, '12:00', '22:30']],
  dessert: [[DAILY, '10:00', '23:00']],
  lateCafe: [[DAILY, '09:00', '01:00']],
  lateKitchen: [[DAILY, '11:30', '02:00']],
  lokanta: [[[...MON_TO_FRI, SAT], '11:00', '17:00']],
  lunchAndDinner: [
    [DAILY, '12:00', '15:00'],
    [DAILY, '18:00', '23:00'],
  ],
  meyhane: [
    [[SUN, MON, TUE, WED, THU], '17:00', '00:00'],
    [[FRI, SAT], '17:00', '02:00'],
  ],
  neighbourhoodKitchen: [[DAILY, '11:00', '21:30']],
  restaurant: [[DAILY, '11:30', '23:30']],
  teaGarden: [[DAILY, '07:30', '21:00']],
  weekendNights: [[[FRI, SAT], '21:00', '04:00']],

  // The regular hours of real sights.
  arter: [
    [[TUE, WED, FRI, ...WEEKEND], '11:00', '19:00'],
    [[THU], '11:00', '20:00'],
  ],
  barisMancoHouse: [[TUE_TO_SUN, '09:00', '16:00']],
  grandBazaar: [[[...MON_TO_FRI, SAT], '09:00', '19:00']],
  islamicArtsMuseum: [[DAILY, '09:00', '18:30']],
  istanbulModern: [
    [[TUE, WED, THU, ...WEEKEND], '10:00', '18:00'],
    [[FRI], '10:00', '20:00'],
  ],
  mesher: [[TUE_TO_SUN, '11:00', '19:00']],
  museumExceptMonday: [[TUE_TO_SUN, '10:00', '18:00']],
  peraMuseum: [
    [[TUE, WED, THU, SAT], '10:00', '19:00'],
    [[FRI], '10:00', '22:00'],
    [[SUN], '12:00', '18:00'],
  ],
  salt: [
    [[...TUE_TO_FRI, SAT], '11:00', '19:00'],
    [[SUN], '11:00', '18:00'],
  ],
  spiceBazaar: [
    [[...MON_TO_FRI, SAT], '08:00', '19:00'],
    [[SUN], '09:30', '19:00'],
  ],
  tekfurPalace: [[TUE_TO_SUN, '09:00', '17:00']],
  topkapi: [[[MON, WED, THU, FRI, ...WEEKEND], '09:00', '18:00']],
} satisfies Record<string, ScheduleRule[]>;

const SCHEDULE_NAMES = Object.keys(SCHEDULES) as (keyof typeof SCHEDULES)[];

function expandRules(rules: ScheduleRule[]): OpeningPeriod[] {
  return rules.flatMap(([days, open, close]) => days.map((day) => ({ day, open, close })));
}

/** Converts a schedule's name to opening periods. An empty cell means that the hours are unknown. */
export const scheduleCellSchema = z
  .enum(['', ...SCHEDULE_NAMES])
  .transform((name) => (name ? expandRules(SCHEDULES[name]) : []));
