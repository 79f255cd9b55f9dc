import { randomUUID } from 'node:crypto';

import { EARNED_POINTS } from '@semt/domain';

import { awardPoints } from '../src/features/ledger/ledger.service';

export function buildCampaignBody(overrides = {}) {
  return {
    title: 'Free filter coffee',
    rewardText: 'One filter coffee',
    costPoints: 200,
    startsAt: '2027-01-01T00:00:00.000Z',
    endsAt: '2028-01-01T00:00:00.000Z',
    codeTtlHours: 3,
    dailyQuotaPerVenue: 10,
    ...overrides,
  };
}

export async function getRewards(user) {
  const response = await user.get('/me/rewards').expect(200);
  return response.body;
}

/** Returns `[type, amount]` of each row on the first page of the history, newest first. */
export async function listPointMovements(user) {
  const response = await user.get('/me/point-transactions').expect(200);
  return response.body.items.map(({ type, amount }) => [type, amount]);
}

export async function createTestCode(user, campaign) {
  const response = await user.post('/codes').send({ campaignId: campaign.id }).expect(201);
  return response.body;
}

export function postRedemption(staff, venue, codeValue) {
  return staff.post(`/staff/places/${venue.id}/redemptions`).send({ codeValue });
}

export function createRewardFactories({
  pool,
  clock,
  createTestUser,
  createTestPlace,
  createTestStaff,
  createTestOperator,
}) {
  /** `points` is a multiple of 50, earned as completed reservations. */
  async function awardTestPoints(user, points) {
    for (let earnedPoints = 0; earnedPoints < points; earnedPoints += EARNED_POINTS.reservation) {
      await awardPoints(pool, { userId: user.id, type: 'reservation', sourceId: randomUUID() }, clock.now());
    }
  }

  async function createUserWithPoints(points) {
    const user = await createTestUser();
    await awardTestPoints(user, points);
    return user;
  }

  /** Returns the campaign with its first `venue` and a member of that venue's `staff`. */
  async function createTestCampaign({ venues, ...overrides } = {}) {
    const campaignVenues = venues ?? [await createTestPlace()];
    const operator = await createTestOperator();
    const body = buildCampaignBody({ venueIds: campaignVenues.map(({ id }) => id), ...overrides });
    const response = await operator.post('/admin/campaigns').send(body).expect(201);
    return { campaign: response.body, venue: campaignVenues[0], staff: await createTestStaff(campaignVenues[0]) };
  }

  return { awardTestPoints, createUserWithPoints, createTestCampaign };
}
