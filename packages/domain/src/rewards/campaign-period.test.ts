import { expect, it } from 'vitest';

import { getCampaignStatus } from './campaign-period';

const campaign = { startsAt: '2027-01-01T00:00:00.000Z', endsAt: '2027-02-01T00:00:00.000Z' };

it.each([
  ['2026-12-31T23:59:59Z', 'scheduled'],
  ['2027-01-01T00:00:00Z', 'active'],
  ['2027-01-31T23:59:59Z', 'active'],
  ['2027-02-01T00:00:00Z', 'ended'],
])('reports a January campaign at %s as %s', (instant, expectedStatus) => {
  expect(getCampaignStatus(campaign, new Date(instant))).toBe(expectedStatus);
});
