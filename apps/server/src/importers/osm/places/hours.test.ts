import { afterEach, expect, it, vi } from 'vitest';

import { parseOpeningHours } from './hours';

function formatHours(value) {
  return parseOpeningHours(value)
    .map(({ day, open, close }) => `${day} ${open}-${close}`)
    .join(', ');
}

afterEach(() => vi.unstubAllEnvs());

it.each([
  ['Mo,We 09:00-18:00', '1 09:00-18:00, 3 09:00-18:00'],
  ['Mo 09:00-12:00,13:00-17:00', '1 09:00-12:00, 1 13:00-17:00'],
  ['Sa 20:00-27:00', '6 20:00-03:00'],
  ['Sa 20:00-24:00', '6 20:00-00:00'],
  ['Th 10:00-02:00; Fr 11:00-04:00', '4 10:00-02:00, 5 11:00-04:00'],
  ['Sa-Mo 18:00-02:00; Mo off', '0 18:00-02:00, 6 18:00-02:00'],
  ['Sa-Mo 10:00-16:00, Su off', '1 10:00-16:00, 6 10:00-16:00'],
  ['Mo-Tu 09:00-18:00; Tu 12:00-14:00', '1 09:00-18:00, 2 12:00-14:00'],
  ['Mo,PH off; Tu 09:30-17:00', '2 09:30-17:00'],
  ['PH,Tu 09:30-17:00', '2 09:30-17:00'],
  ['Tu 09:30-17:00, PH off', '2 09:30-17:00'],
  ['Tu 09:30-17:00; Jan 01 off', '2 09:30-17:00'],
  ['24/7; Mo-Fr off', '0 00:00-00:00, 6 00:00-00:00'],
  ['Su 00:00-23:59', '0 00:00-00:00'],
  ['Fr 11:00-18:00+', '5 11:00-18:00'],
  ['mon 9.00 – 17.30', '1 09:00-17:30'],
  ['Salı-Çarşamba 10:00-19:00', '2 10:00-19:00, 3 10:00-19:00'],
])('converts %s', (value, expectedHours) => {
  expect(formatHours(value)).toBe(expectedHours);
});

it.each([
  undefined,
  'Hafta sonu kapalı',
  'Th',
  'Sa sunrise-sunset',
  'Sa 08:00-12:00,14:00-sunset',
  'Mo-Fr 12:00-15:00; Sa 19:00+',
  'Mo-Fr 12:00-15:00,19:00+',
  'Apr-Oct 09:00-19:00; Nov-Mar 09:00-17:00',
  '09:00-99:00',
])('leaves the hours unknown for %s', (value) => {
  expect(parseOpeningHours(value)).toEqual([]);
});

it.each(['Europe/Istanbul', 'America/New_York', 'Pacific/Auckland'])('gives the same hours with TZ=%s', (timeZone) => {
  vi.stubEnv('TZ', timeZone);

  expect(formatHours('Sa 22:00-03:00')).toBe('6 22:00-03:00');
});
