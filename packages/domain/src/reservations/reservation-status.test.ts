import { expect, it } from 'vitest';

import { isUpcomingReservation, listAllowedStatuses } from './reservation-status';

it.each([
  ['guest', 'pending', '16:59:00', ['cancelled']],
  ['guest', 'confirmed', '17:00:00', ['cancelled']],
  ['guest', 'confirmed', '17:00:01', []],
  ['guest', 'completed', '12:00:00', []],
  ['staff', 'pending', '18:59:00', ['confirmed', 'declined']],
  ['staff', 'confirmed', '18:59:00', ['completed', 'cancelled']],
  ['staff', 'confirmed', '19:01:00', ['completed', 'noShow', 'cancelled']],
  ['staff', 'declined', '12:00:00', []],
  ['staff', 'cancelled', '12:00:00', []],
  ['staff', 'completed', '20:00:00', []],
  ['staff', 'noShow', '20:00:00', []],
])('lets %s change a %s reservation for 19:00 at %s to %j', (actor, status, time, expectedStatuses) => {
  const reservation = { status, dateTime: '2027-01-08T16:00:00.000Z' };

  expect(listAllowedStatuses(reservation, actor, new Date(`2027-01-08T${time}+03:00`))).toEqual(expectedStatuses);
});

it.each([
  ['confirmed', '19:59:00', true],
  ['confirmed', '20:00:00', false],
  ['cancelled', '12:00:00', false],
])('gives a %s reservation for 19:00 at %s isUpcoming=%s', (status, time, expectedResult) => {
  const reservation = { status, dateTime: '2027-01-08T16:00:00.000Z' };

  expect(isUpcomingReservation(reservation, new Date(`2027-01-08T${time}+03:00`))).toBe(expectedResult);
});
