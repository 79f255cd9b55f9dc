import { expect, it } from 'vitest';

import { raceRequests, waitForBlockedConnections } from '../../../test/race-requests';
import { createRewardFactories, createTestCode, getRewards, postRedemption } from '../../../test/test-rewards';
import { startTestServer } from '../../../test/test-server';
import { runInTransaction } from '../../database/transaction';
import { awardPoints } from './ledger.service';

const server = await startTestServer();
const { clock, pool, createTestUser } = server;
const { createUserWithPoints, createTestCampaign } = createRewardFactories(server);

it('issues one code when 300 points race for two 200-point campaigns', async () => {
  const user = await createUserWithPoints(300);
  const offers = [await createTestCampaign({ costPoints: 200 }), await createTestCampaign({ costPoints: 200 })];

  const statuses = await raceRequests(
    pool,
    'point_transactions',
    offers.map(({ campaign }) => user.post('/codes').send({ campaignId: campaign.id })),
  );

  expect(statuses).toEqual([201, 409]);
});

it('issues one code for parallel requests to one campaign', async () => {
  const user = await createUserWithPoints(400);
  const { campaign } = await createTestCampaign({ costPoints: 200 });
  const requestCode = () => user.post('/codes').send({ campaignId: campaign.id });

  expect(await raceRequests(pool, 'codes', [requestCode(), requestCode()])).toEqual([201, 409]);
});

it('awards a day once when two devices report it', async () => {
  const user = await createTestUser();
  clock.advanceTime({ days: 1 });

  await raceRequests(pool, 'streaks', [user.post('/me/daily-visits'), user.post('/me/daily-visits')]);

  expect(await getRewards(user)).toMatchObject({ availablePoints: 5, streak: { current: 2 } });
});

it('continues the streak when a report before midnight commits during a report after it', async () => {
  const user = await createTestUser();
  const pendingResponses = [];

  await runInTransaction(pool, async (client) => {
    await client.query('lock table streaks in share mode');
    for (const time of ['2027-01-08T23:59:59+03:00', '2027-01-09T00:00:00+03:00']) {
      clock.setTime(time);
      pendingResponses.push(Promise.resolve(user.post('/me/daily-visits')));
      await waitForBlockedConnections(pool, pendingResponses.length);
    }
  });
  await Promise.all(pendingResponses);

  expect(await getRewards(user)).toMatchObject({ availablePoints: 10, streak: { current: 3 } });
});

it('awards one source once in parallel transactions', async () => {
  const user = await createTestUser();
  const earning = { userId: user.id, type: 'reservation', sourceId: 'reservation-1' };
  const awardEarning = () => runInTransaction(pool, (client) => awardPoints(client, earning, clock.now()));

  await Promise.all([awardEarning(), awardEarning()]);

  expect(await getRewards(user)).toMatchObject({ availablePoints: 50 });
});

it('redeems one of ten codes that race for the last slot', async () => {
  const { campaign, venue, staff } = await createTestCampaign({ costPoints: 50, dailyQuotaPerVenue: 1 });
  const users = await Promise.all(Array.from({ length: 10 }, () => createUserWithPoints(50)));
  const codes = await Promise.all(users.map((user) => createTestCode(user, campaign)));

  const responses = await Promise.all(codes.map((code) => postRedemption(staff, venue, code.value)));

  expect(responses.map(({ status }) => status).sort()).toEqual([201, ...Array(9).fill(409)]);
});

it('redeems a code once for two parallel redemptions', async () => {
  const { campaign, venue, staff } = await createTestCampaign();
  const code = await createTestCode(await createUserWithPoints(200), campaign);
  const requests = [postRedemption(staff, venue, code.value), postRedemption(staff, venue, code.value)];

  expect(await raceRequests(pool, 'redemption_counts', requests)).toEqual([201, 409]);
});

it('refuses one of a parallel redemption and cancellation', async () => {
  const user = await createUserWithPoints(300);
  const { campaign, venue, staff } = await createTestCampaign();
  const code = await createTestCode(user, campaign);

  const statuses = await raceRequests(pool, 'point_transactions', [
    postRedemption(staff, venue, code.value),
    user.post(`/codes/${code.id}/cancel`),
  ]);

  expect(statuses).toEqual([expect.toBeOneOf([200, 201]), 409]);
});
