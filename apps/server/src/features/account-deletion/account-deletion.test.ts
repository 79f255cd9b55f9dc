import { expect, it, vi } from 'vitest';

import { createDailyHours } from '../../../test/test-records';
import { createTestReview, uploadPhoto } from '../../../test/test-reviews';
import { createRewardFactories, createTestCode, postRedemption } from '../../../test/test-rewards';
import { startTestServer } from '../../../test/test-server';
import { createSignInHelpers } from '../../../test/test-sign-in';

const testServer = await startTestServer();
const { guest, pool, mailer, jobQueue, photoStore, runDueJobs, runMaintenance } = testServer;
const { createTestUser, createTestStaff, createTestPlace } = testServer;
const { createTestCampaign, createUserWithPoints } = createRewardFactories(testServer);
const { requestSignInMail, verifyToken } = createSignInHelpers(testServer);

async function createUserWithReservation() {
  const venue = await createTestPlace({ hours: createDailyHours('09:00', '23:00'), features: { reservation: true } });
  const [user, staff] = [await createTestUser(), await createTestStaff(venue)];
  await user
    .post('/reservations')
    .send({ placeId: venue.id, dateTime: '2027-01-08T16:00:00Z', partySize: 4 })
    .expect(201);
  return { user, staff };
}

it('recomputes the rating without the deleted review', async () => {
  const [user, place] = [await createTestUser(), await createTestPlace()];
  await createTestReview(user, place, { stars: 5 });
  await createTestReview(await createTestUser(), place, { stars: 3 });

  await user.delete('/me');

  expect((await guest.get(`/places/${place.id}`)).body).toMatchObject({ ratingAvg: 3, ratingCount: 1 });
});

it("keeps a deleted user's redemption in its day's quota", async () => {
  const { campaign, venue, staff } = await createTestCampaign({ dailyQuotaPerVenue: 1 });
  const user = await createUserWithPoints(200);
  const otherCode = await createTestCode(await createUserWithPoints(200), campaign);
  await postRedemption(staff, venue, (await createTestCode(user, campaign)).value);

  await user.delete('/me').expect(204);

  expect(await postRedemption(staff, venue, otherCode.value)).toBeApiError(409, 'quota_full');
});

it('tells staff that an upcoming reservation is cancelled', async () => {
  const { user, staff } = await createUserWithReservation();

  await user.delete('/me');

  await runDueJobs();
  expect(mailer.listMails(staff.email)[0].subject).toMatch(/cancelled/i);
});

it('keeps the account when a step of the deletion fails', async () => {
  const { user } = await createUserWithReservation();
  vi.spyOn(jobQueue, 'send').mockRejectedValue(new Error('Job insertion failed'));

  await user.delete('/me').expect(500);

  expect((await user.get('/reservations')).body.items).toMatchObject([{ status: 'pending' }]);
});

it('deletes the photo files later when the photo store is unavailable', async () => {
  const user = await createTestUser();
  await uploadPhoto(user);
  photoStore.isAvailable = false;
  await user.delete('/me').expect(204);
  expect(photoStore.files.size).toBe(2);

  photoStore.isAvailable = true;
  await runMaintenance();

  expect(photoStore.files.size).toBe(0);
});

it('starts a new account, without the old role, for the same address', async () => {
  const venue = await createTestPlace();
  const staff = await createTestStaff(venue);
  await staff.delete('/me');

  const { body } = await verifyToken((await requestSignInMail(staff.email)).token);

  const response = await guest
    .get(`/staff/places/${venue.id}/reservations`)
    .auth(body.sessionToken, { type: 'bearer' });
  expect(response).toBeApiError(403, 'forbidden');
});

it('deletes in parallel users who share places and block each other', async () => {
  const users = await Promise.all(Array.from({ length: 6 }, () => createTestUser()));
  const places = await Promise.all(Array.from({ length: 4 }, () => createTestPlace()));
  for (const user of users) {
    await Promise.all(places.map((place) => createTestReview(user, place)));
    await Promise.all(users.map(({ id }) => user.put(`/me/blocked-users/${id}`)));
  }

  const responses = await Promise.all(users.map((user) => user.delete('/me')));

  expect(responses.map(({ status }) => status)).toEqual([204, 204, 204, 204, 204, 204]);
});

it.each(['/me/favourites', '/me/push-tokens'])(
  'answers 401 when the account is deleted during a PUT to %s',
  async (path) => {
    const [user, place] = [await createTestUser(), await createTestPlace()];
    vi.spyOn(pool, 'query').mockImplementationOnce(async (sessionQuery) => {
      const sessionResult = await pool.query(sessionQuery);
      await user.delete('/me');
      return sessionResult;
    });

    expect(await user.put(`${path}/${place.id}`).send({ platform: 'ios' })).toBeApiError(401, 'unauthenticated');
  },
);
