import { pointTransactionSchema } from '@semt/domain';
import { describe, expect, it } from 'vitest';

import { createRewardFactories, createTestCode, getRewards, listPointMovements } from '../../../test/test-rewards';
import { startTestServer } from '../../../test/test-server';

const server = await startTestServer();
const { clock, createTestUser } = server;
const { createUserWithPoints, createTestCampaign } = createRewardFactories(server);

async function reportVisitAt(user, istanbulTime) {
  clock.setTime(`${istanbulTime}+03:00`);
  const response = await user.post('/me/daily-visits').expect(200);
  return response.body;
}

describe('GET /me/rewards', () => {
  it('starts a new account at 0 points and Bronze', async () => {
    expect(await getRewards(await createTestUser())).toEqual({
      availablePoints: 0,
      pendingPoints: 0,
      lifetimePoints: 0,
      level: 'bronze',
      streak: { current: 1, lastDay: '2027-01-07' },
      badges: [],
    });
  });

  it('keeps the level when points are held', async () => {
    const user = await createUserWithPoints(500);
    const { campaign } = await createTestCampaign({ costPoints: 200 });

    await createTestCode(user, campaign);

    expect(await getRewards(user)).toMatchObject({ availablePoints: 300, level: 'silver' });
  });
});

describe('POST /me/daily-visits', () => {
  it('awards nothing on the sign-up day', async () => {
    const user = await createTestUser();

    expect(await reportVisitAt(user, '2027-01-07T18:00')).toMatchObject({ availablePoints: 0, streak: { current: 1 } });
  });

  it('counts 23:50 and 00:10 in Istanbul as two days', async () => {
    const user = await createTestUser();
    await reportVisitAt(user, '2027-01-07T23:50');

    expect(await reportVisitAt(user, '2027-01-08T00:10')).toMatchObject({ availablePoints: 5, streak: { current: 2 } });
  });

  it('counts two visits of one day once', async () => {
    const user = await createTestUser();
    await reportVisitAt(user, '2027-01-08T00:10');

    expect(await reportVisitAt(user, '2027-01-08T23:50')).toMatchObject({ availablePoints: 5, streak: { current: 2 } });
  });

  it('resets the streak to 1 after a missed day', async () => {
    const user = await createTestUser();
    await reportVisitAt(user, '2027-01-08T12:00');

    expect(await reportVisitAt(user, '2027-01-10T12:00')).toMatchObject({
      availablePoints: 10,
      streak: { current: 1 },
    });
  });

  it('awards the seventh consecutive day one row of 30 points', async () => {
    const user = await createTestUser();

    for (const day of ['08', '09', '10', '11', '12', '13']) {
      await reportVisitAt(user, `2027-01-${day}T12:00`);
    }

    const movements = await listPointMovements(user);
    expect(movements.map(([, amount]) => amount)).toEqual([30, 5, 5, 5, 5, 5]);
  });
});

describe('GET /me/point-transactions', () => {
  it("names a hold's campaign", async () => {
    const user = await createUserWithPoints(200);
    const { campaign } = await createTestCampaign({ title: 'Free baklava' });
    await createTestCode(user, campaign);

    const response = await user.get('/me/point-transactions');

    expect(pointTransactionSchema.parse(response.body.items[0])).toMatchObject({
      type: 'codeHold',
      campaignTitle: 'Free baklava',
    });
  });

  it('pages 25 rows of one instant as 20 and 5', async () => {
    const user = await createUserWithPoints(25 * 50);

    const { body: firstPage } = await user.get('/me/point-transactions');
    const { body: secondPage } = await user.get('/me/point-transactions').query({ cursor: firstPage.nextCursor });

    expect([firstPage.items.length, secondPage.items.length, secondPage.nextCursor]).toEqual([20, 5, null]);
  });
});
