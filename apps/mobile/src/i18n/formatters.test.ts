import { FORMATTERS } from './formatters';

const NOW = new Date('2027-01-08T12:00:00Z');

it.each([
  ['formatDateTime', ['2027-01-08T21:30:00Z'], '9 Jan, 00:30', '9 Oca, 00:30'],
  ['formatDate', ['2027-01-08', 'weekday'], 'Friday 8 January', '8 Ocak Cuma'],
  ['formatWeekday', [2, 'abbreviated'], 'Tue', 'Sal'],
  ['formatAge', ['2027-01-08T12:00:30Z', NOW], 'just now', 'az önce'],
  ['formatAge', ['2027-01-08T11:01:00Z', NOW], '59 min ago', '59 dk önce'],
  ['formatAge', ['2027-01-08T11:00:00Z', NOW], '1 hour ago', '1 saat önce'],
  ['formatAge', ['2027-01-06T11:00:00Z', NOW], '2 days ago', '2 gün önce'],
  ['formatDuration', [45], '45 min', '45 dk'],
  ['formatDuration', [90], '1 h 30 min', '1 sa 30 dk'],
  ['formatDuration', [120], '2 h', '2 sa'],
  ['formatPrice', [1250], '₺1,250', '₺1.250'],
  ['formatPrice', [42.5], '₺42.50', '₺42,50'],
  ['formatDistance', [344], '340 m', '340 m'],
  ['formatDistance', [997], '1 km', '1 km'],
  ['formatDistance', [1240], '1.2 km', '1,2 km'],
  ['formatDistance', [14_400], '14 km', '14 km'],
])('%s(%j) is "%s" in English and "%s" in Turkish', (name, args, expectedEnglish, expectedTurkish) => {
  expect([FORMATTERS.en[name](...args), FORMATTERS.tr[name](...args)]).toEqual([expectedEnglish, expectedTurkish]);
});
