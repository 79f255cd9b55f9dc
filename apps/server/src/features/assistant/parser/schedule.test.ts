import { expect, it } from 'vitest';

import { parseSchedule } from './schedule';

// Thursday in Istanbul, Wednesday in UTC.
const NOW = new Date('2027-01-07T01:00:00+03:00');

it.each([
  ['yarın öğleden sonra Balat rotası', '2027-01-08', '14:00'],
  ['plan my Saturday morning', '2027-01-09', '09:00'],
  ['the day after tomorrow at 2pm', '2027-01-09', '14:00'],
  ["öbür gün saat 14:00'te", '2027-01-09', '14:00'],
  ['SALIYA 14.30 için rota', '2027-01-12', '14:30'],
  ["bu akşam 8'de", '2027-01-07', '20:00'],
  ["pazar sabahı 7'de", '2027-01-10', '07:00'],
  ['pazartesi öğlen', '2027-01-11', '12:00'],
  ['hafta sonu rotası', '2027-01-09', null],
  ['haftaya cuma', '2027-01-15', null],
  ['bugün değil yarın', '2027-01-08', null],
  ['yarın müze ve akşam yemeği', '2027-01-08', null],
  ['sabahtan akşama kadar', null, '09:00'],
  ['a morning walk and a bar at 9pm', null, '09:00'],
  ['yarın sabah kahvaltı, akşam meyhane', '2027-01-08', '09:00'],
  ['start at 3', null, '15:00'],
])('reads the date and start of: %s', (text, date, start) => {
  expect(parseSchedule(text, NOW)).toEqual({ date, start });
});

it.each([
  'önce pazar sonra kahve',
  'Salı Pazarı ve Moda rotası',
  'a museum, then dinner at 8pm',
  "saat 18:00'e kadar rota",
  'good morning, plan a route until 6pm',
  '2.50 km, 15-20 dakika',
  'kahvaltı, müze, akşam meyhane',
  'a museum and drinks in the evening',
  '3 saat 2 müze',
  'saat 25:70',
])('finds no schedule in: %s', (text) => {
  expect(parseSchedule(text, NOW)).toBeNull();
});

it('reads the weekend as today on a Sunday', () => {
  expect(parseSchedule('this weekend', new Date('2027-01-10T09:00:00+03:00'))).toMatchObject({ date: '2027-01-10' });
});
