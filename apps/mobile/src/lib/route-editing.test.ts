import {
  appendStop,
  getDefaultSchedule,
  getPlanningSchedule,
  moveStop,
  removeStop,
  setStayMinutes,
} from './route-editing';

const PLACE = { id: 'd', category: 'cafe', lat: 41, lng: 29, landmass: 'Asia' };
// The route waits 30 minutes for b to open.
const STOPS = [
  { placeId: 'a', place: PLACE, start: '09:00', minutes: 30 },
  { placeId: 'b', place: PLACE, start: '10:00', minutes: 60 },
  { placeId: 'c', place: PLACE, start: '11:00', minutes: 45 },
];

it.each([
  ['2027-01-07T01:00:00+03:00', { date: '2027-01-07', start: '10:00' }],
  ['2027-01-07T12:10:00+03:00', { date: '2027-01-07', start: '12:30' }],
  ['2027-01-07T17:00:00+03:00', { date: '2027-01-08', start: '10:00' }],
  ['2027-01-07T23:50:00+03:00', { date: '2027-01-08', start: '10:00' }],
])('at %s defaults to %j', (now, expectedSchedule) => {
  expect(getDefaultSchedule(new Date(now))).toEqual(expectedSchedule);
});

it.each([
  ['appending a stop', appendStop(STOPS, PLACE), 'a 09:00, b 10:00, c 11:00, d 11:45'],
  ['removing the first stop', removeStop(STOPS, 0), 'b 09:00, c 10:00'],
  ['removing the last stop', removeStop(STOPS, 2), 'a 09:00, b 10:00'],
  ['moving a stop to the front', moveStop(STOPS, 1, 0), 'b 09:00, a 10:00, c 10:30'],
  ['extending a stay', setStayMinutes(STOPS, 1, 75), 'a 09:00, b 10:00, c 11:15'],
])('reschedules only from the change after %s', (_change, stops, expectedTimes) => {
  expect(stops.map(({ placeId, start }) => `${placeId} ${start}`).join(', ')).toBe(expectedTimes);
});

it.each([
  ['2027-01-09', { date: '2027-01-09', start: '09:00' }],
  ['2027-01-07', { date: '2027-01-07', start: '12:30' }],
])('plans a draft dated %s from %j', (date, expectedSchedule) => {
  expect(getPlanningSchedule({ date, stops: STOPS }, new Date('2027-01-07T12:10:00+03:00'))).toEqual(expectedSchedule);
});
