import type { Catalogue } from '../catalogue';

export const units: Catalogue['units'] = {
  minutes: '{{count}} dk',
  hours: '{{count}} sa',
  justNow: 'az önce',
  minutesAgo: '{{count}} dk önce',
  hoursAgo_one: '{{count}} saat önce',
  hoursAgo_other: '{{count}} saat önce',
  daysAgo_one: '{{count}} gün önce',
  daysAgo_other: '{{count}} gün önce',
};
