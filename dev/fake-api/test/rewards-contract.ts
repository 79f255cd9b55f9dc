import {
  badgeProgressListSchema,
  campaignSchema,
  codeSchema,
  createPageSchema,
  pointTransactionSchema,
  rewardsSummarySchema,
} from '@semt/domain';
import { expect, it } from 'vitest';

import { createRewardFactories, createTestCode, getRewards } from '../../../apps/server/test/test-rewards';
import { addPointTransaction } from '../features/rewards';

export default function defineRewardsContract(api) {
  const { awardTestPoints, createTestCampaign } = createRewardFactories(api.testServer);

  /** Gives the user 300 points, and returns a campaign that costs 200. */
  async function arrangeCampaign(fields) {
    const { campaign } = await createTestCampaign(fields);
    api.fakeData.campaigns.push(campaign);
    addPointTransaction(api.fakeData, { type: 'reservation', amount: 300 });
    // Only the server's client has an account id.
    if (api.user.id) {
      await awardTestPoints(api.user, 300);
    }
    return campaign;
  }

  async function listItems(path, itemSchema) {
    return createPageSchema(itemSchema).parse((await api.user.get(path).expect(200)).body).items;
  }

  it("answers the first day's visit with no points", async () => {
    const { body } = await api.user.post('/me/daily-visits').expect(200);

    expect(rewardsSummarySchema.parse(body)).toMatchObject({
      availablePoints: 0,
      level: 'bronze',
      streak: { current: 1, lastDay: '2027-01-07' },
    });
  });

  it('lists ten badges with their progress', async () => {
    const { items } = badgeProgressListSchema.parse((await api.user.get('/me/badges').expect(200)).body);

    expect(items).toHaveLength(10);
    expect(items[0]).toEqual({ key: 'first_review', currentCount: 0, targetCount: 1, earnedAt: null });
  });

  it('answers a campaign by id and in the list', async () => {
    const campaign = await arrangeCampaign();

    expect(campaignSchema.parse((await api.guest.get(`/campaigns/${campaign.id}`).expect(200)).body)).toEqual(campaign);
    expect(await listItems('/campaigns', campaignSchema)).toContainEqual(campaign);
  });

  it('holds points for a new code, and answers it by id and under active', async () => {
    const code = codeSchema.parse(await createTestCode(api.user, await arrangeCampaign()));

    expect(await getRewards(api.user)).toMatchObject({ availablePoints: 100, pendingPoints: 200, lifetimePoints: 300 });
    expect((await api.user.get(`/codes/${code.id}`).expect(200)).body).toEqual(code);
    expect(await listItems('/codes?status=active', codeSchema)).toEqual([code]);
  });

  it('returns the first code for a repeated idempotency key', async () => {
    const { id: campaignId } = await arrangeCampaign();
    const sendRequest = () => api.user.post('/codes').set('Idempotency-Key', 'key-1').send({ campaignId }).expect(201);

    expect((await sendRequest()).body.id).toBe((await sendRequest()).body.id);
  });

  it('releases the points of a cancelled code once', async () => {
    const { id } = await createTestCode(api.user, await arrangeCampaign());

    await api.user.post(`/codes/${id}/cancel`).expect(200);

    expect(await api.user.post(`/codes/${id}/cancel`)).toBeApiError(409, 'code_cancelled');
    expect((await listItems('/me/point-transactions', pointTransactionSchema)).slice(0, 2)).toMatchObject([
      { type: 'codeRelease', amount: 200, campaignTitle: 'Free filter coffee' },
      { type: 'codeHold', amount: -200 },
    ]);
  });

  it('refuses a second active code of a campaign', async () => {
    const { campaignId } = await createTestCode(api.user, await arrangeCampaign());

    expect(await api.user.post('/codes').send({ campaignId })).toBeApiError(409, 'code_already_active');
  });

  it.each([
    ['insufficient_points', { costPoints: 301 }],
    ['campaign_not_active', { startsAt: '2027-06-01T00:00:00.000Z' }],
  ])('refuses a code with %s', async (expectedCode, fields) => {
    const { id: campaignId } = await arrangeCampaign(fields);

    expect(await api.user.post('/codes').send({ campaignId })).toBeApiError(409, expectedCode);
  });
}
