import fc from 'fast-check';
import { expect, it } from 'vitest';

import { createTestReview, setReviewStatus, verifyAtPlace } from '../../../test/test-reviews';
import { createRewardFactories, getRewards, postRedemption } from '../../../test/test-rewards';
import { startTestServer } from '../../../test/test-server';

const server = await startTestServer();
const { clock, pool, createTestUser, createTestPlace, createTestOperator } = server;
const { createTestCampaign } = createRewardFactories(server);

const COST_POINTS = 40;
const UNMODERATED_REVIEWS_PER_DAY = 6;

/** The model derives balances from the state of reviews and codes; it has no ledger. */
function calculateExpectedBalances({ reviews, streakPoints, activeCode, redemptionCount }) {
  const visibleReviews = reviews.filter(({ status }) => status === 'visible');
  const lifetimePoints = visibleReviews.reduce((sum, { points }) => sum + points, streakPoints);
  const pendingPoints = activeCode ? COST_POINTS : 0;
  return {
    lifetimePoints,
    pendingPoints,
    availablePoints: lifetimePoints - pendingPoints - redemptionCount * COST_POINTS,
  };
}

async function postReview(model, { user }, isVerified) {
  const place = await createTestPlace();
  const review = await createTestReview(user, place);
  if (isVerified) {
    await verifyAtPlace(user, place).expect(201);
  }
  model.reviewCountToday += 1;
  const status = model.reviewCountToday <= UNMODERATED_REVIEWS_PER_DAY ? 'visible' : 'pending';
  model.reviews.push({ id: review.id, points: isVerified ? 50 : 20, status });
}

async function moderateLastReview(model, { operator }, status) {
  const review = model.reviews.at(-1);
  if (review) {
    await setReviewStatus(operator, review, status).expect(200);
    review.status = status;
  }
}

/** Each action applies one change to both the server and the model. */
const ACTIONS = {
  postUnverifiedReview: (model, clients) => postReview(model, clients, false),
  postVerifiedReview: (model, clients) => postReview(model, clients, true),
  hideReview: (model, clients) => moderateLastReview(model, clients, 'hidden'),
  restoreReview: (model, clients) => moderateLastReview(model, clients, 'visible'),
  async deleteReview(model, { user }) {
    const review = model.reviews.shift();
    if (review) {
      await user.delete(`/reviews/${review.id}`).expect(204);
    }
  },
  async buyCode(model, { user, campaign }) {
    const isAllowed = !model.activeCode && calculateExpectedBalances(model).availablePoints >= COST_POINTS;
    const response = await user
      .post('/codes')
      .send({ campaignId: campaign.id })
      .expect(isAllowed ? 201 : 409);
    model.activeCode = isAllowed ? response.body : model.activeCode;
  },
  async cancelCode(model, { user }) {
    if (model.activeCode) {
      await user.post(`/codes/${model.activeCode.id}/cancel`).expect(200);
      model.activeCode = null;
    }
  },
  async redeemCode(model, { staff, venue }) {
    if (model.activeCode) {
      await postRedemption(staff, venue, model.activeCode.value).expect(201);
      model.activeCode = null;
      model.redemptionCount += 1;
    }
  },
  async visitNextDayAfterCodeExpiry(model, { user }) {
    clock.advanceTime({ days: 1 });
    await user.post('/me/daily-visits').expect(200);
    model.streakDayCount += 1;
    model.streakPoints += model.streakDayCount % 7 === 0 ? 30 : 5;
    model.reviewCountToday = 0;
    model.activeCode = null;
  },
};

async function sumLedger(user) {
  const { rows } = await pool.query(
    'select coalesce(sum(amount), 0) as points from point_transactions where user_id = $1',
    [user.id],
  );
  return rows[0].points;
}

it(
  'keeps every balance equal to a simple model through random sequences of actions',
  { timeout: 120_000 },
  async () => {
    const operator = await createTestOperator();
    const offer = await createTestCampaign({ costPoints: COST_POINTS, dailyQuotaPerVenue: 1000 });
    const actionSequences = fc.array(fc.constantFrom(...Object.keys(ACTIONS)), { minLength: 20, maxLength: 30 });

    async function checkSequence(actionNames) {
      const user = await createTestUser();
      const model = {
        reviews: [],
        reviewCountToday: 0,
        streakDayCount: 1,
        streakPoints: 0,
        activeCode: null,
        redemptionCount: 0,
      };
      for (const actionName of actionNames) {
        await ACTIONS[actionName](model, { user, operator, ...offer });

        const expectedBalances = calculateExpectedBalances(model);
        expect(await getRewards(user)).toMatchObject(expectedBalances);
        expect(await sumLedger(user)).toBe(expectedBalances.availablePoints);
      }
    }

    await fc.assert(fc.asyncProperty(actionSequences, checkSequence), { seed: 1453, numRuns: 20, endOnFailure: true });
  },
);
