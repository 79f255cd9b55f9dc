import { expect, it } from 'vitest';

import { getCurrentOccupancy } from './occupancy';

const report = { level: 'low', updatedAt: '2027-01-08T10:00:00.000Z' } as const;

it('keeps a report that is 60 minutes old', () => {
  expect(getCurrentOccupancy(report, new Date('2027-01-08T11:00:00Z'))).toEqual(report);
});

it('discards a report that is 61 minutes old', () => {
  expect(getCurrentOccupancy(report, new Date('2027-01-08T11:01:00Z'))).toBeNull();
});
