import type { Campaign, Place } from '@semt/domain';
import { grantOperator } from '@semt/server/features/roles/roles.queries';
import type { Pool } from 'pg';

import { createBenchUser, type BenchUser } from '../bench/harness/bench-context';
import { getFutureDate } from '../bench/harness/bench-venues';
import type { RetryingClient } from './retrying-client';

export const CODE_COST_POINTS = 60;

const EXPLORER_COUNT = 500;
/** One venue each. The quotas fill at different times of the run, and the last one never does. */
const DAILY_QUOTAS = [10, 25, 50, 100, 150, 1000];

export interface Venue {
  id: string;
  campaignId: string;
  staff: BenchUser;
}

export interface Participants {
  explorers: BenchUser[];
  venues: Venue[];
}

async function createVenue(pool: Pool, client: RetryingClient, operator: BenchUser, quota: number): Promise<Venue> {
  const { id } = await client.sendWrite<Place>(operator, {
    method: 'POST',
    path: '/admin/places',
    body: {
      name: `Moda Kahvesi ${quota}`,
      category: 'cafe',
      lat: 40.9868,
      lng: 29.0262,
      district: 'Kadıköy',
      hours: [0, 1, 2, 3, 4, 5, 6].map((day) => ({ day, open: '00:00', close: '00:00' })),
      features: { reservation: true },
    },
  });
  const campaign = await client.sendWrite<Campaign>(operator, {
    method: 'POST',
    path: '/admin/campaigns',
    body: {
      title: 'Free filter coffee',
      rewardText: 'One filter coffee',
      costPoints: CODE_COST_POINTS,
      startsAt: new Date(),
      endsAt: new Date(getFutureDate(7)),
      codeTtlHours: 24,
      dailyQuotaPerVenue: quota,
      venueIds: [id],
    },
  });
  const staff = await createBenchUser({ pool });
  await client.sendWrite(operator, { method: 'PUT', path: `/admin/places/${id}/staff/${staff.email}` });
  return { id, campaignId: campaign.id, staff };
}

/** An explorer's push token is their id. */
async function createExplorer(pool: Pool, client: RetryingClient): Promise<BenchUser> {
  const explorer = await createBenchUser({ pool });
  await client.sendWrite(explorer, {
    method: 'PUT',
    path: `/me/push-tokens/${explorer.id}`,
    body: { platform: 'ios' },
  });
  return explorer;
}

export async function createParticipants(pool: Pool, client: RetryingClient): Promise<Participants> {
  const operator = await createBenchUser({ pool });
  await grantOperator(pool, operator.email);
  const venues = await Promise.all(DAILY_QUOTAS.map((quota) => createVenue(pool, client, operator, quota)));
  const explorers = [];
  while (explorers.length < EXPLORER_COUNT) {
    explorers.push(await createExplorer(pool, client));
  }
  return { explorers, venues };
}
