import { expect, it } from 'vitest';

import { listTablesContaining } from '../../../test/database-scan';
import { startFakeAppleServer } from '../../../test/fake-apple-server';
import { createDailyHours } from '../../../test/test-records';
import { createTestReview, uploadPhoto, verifyAtPlace } from '../../../test/test-reviews';
import { createRewardFactories, createTestCode, postRedemption } from '../../../test/test-rewards';
import { startTestServer } from '../../../test/test-server';

/** Every free-text field of the user holds this value. */
const PERSONAL_TEXT = 'PersonalTextOfTheUser';
const PHONE_NUMBER = '5321234567';

const apple = await startFakeAppleServer();
const testServer = await startTestServer({ appleClient: apple.createClient() });
const { guest, pool, clock, photoStore, createTestUser, createTestOperator, createTestPlace, createTestDevice } =
  testServer;
const { createTestCampaign } = createRewardFactories(testServer);

async function createAccountRecords(user, venue) {
  await user.patch('/me').send({ displayName: PERSONAL_TEXT }).expect(200);
  await user.put(`/me/favourites/${venue.id}`).expect(204);
  await user.put(`/admin/places/${venue.id}/staff/${user.email}`).expect(204);
  await createTestDevice(user, { token: PERSONAL_TEXT });
  await guest.post('/auth/magic-link').send({ email: user.email }).expect(202);
  const credentials = await apple.authorizeUser(guest, { email: user.email, sub: PERSONAL_TEXT });
  await guest.post('/auth/apple').send(credentials).expect(200);
}

async function createReviewRecords(user, venue) {
  const [attachedPhoto] = await Promise.all([uploadPhoto(user), uploadPhoto(user)]);
  await verifyAtPlace(user, venue).expect(201);
  await createTestReview(user, venue, { text: PERSONAL_TEXT, photoIds: [attachedPhoto.body.id] });

  const otherUser = await createTestUser();
  const otherReview = await createTestReview(otherUser, venue);
  await user.post(`/reviews/${otherReview.id}/reports`).send({ reason: PERSONAL_TEXT }).expect(204);
  await user.put(`/me/blocked-users/${otherUser.id}`).expect(204);
  await otherUser.put(`/me/blocked-users/${user.id}`).expect(204);
  return { photoId: attachedPhoto.body.id };
}

async function createPlanRecords(user, { id: placeId }, staff) {
  const { body: reservation } = await user
    .post('/reservations')
    .set('Idempotency-Key', PERSONAL_TEXT)
    .send({ placeId, dateTime: '2027-01-09T16:00:00Z', partySize: 4, note: PERSONAL_TEXT, phone: `+90${PHONE_NUMBER}` })
    .expect(201);
  await staff.patch(`/staff/reservations/${reservation.id}`).send({ status: 'confirmed' }).expect(200);

  const park = await createTestPlace({ category: 'park' });
  const stops = [
    { placeId, start: '10:00', minutes: 60 },
    { placeId: park.id, start: '12:00', minutes: 60 },
  ];
  await user.post('/routes').send({ date: '2027-01-09', stops }).expect(201);
}

/** Returns a user who has used every feature, and the values that identify the user's data. */
async function createActiveUser() {
  const user = await createTestOperator();
  const venue = await createTestPlace({ hours: createDailyHours('09:00', '23:00'), features: { reservation: true } });
  const { campaign, staff } = await createTestCampaign({ venues: [venue], costPoints: 10 });
  await createAccountRecords(user, venue);
  const { photoId } = await createReviewRecords(user, venue);
  await createPlanRecords(user, venue, staff);
  await postRedemption(staff, venue, (await createTestCode(user, campaign)).value).expect(201);
  clock.advanceTime({ days: 1 });
  await user.post('/me/daily-visits').expect(200);
  return { user, personalValues: [user.id, user.email, photoId, PERSONAL_TEXT, PHONE_NUMBER] };
}

it('gives the test user a row in every table that references users or has an email column', async () => {
  const { personalValues } = await createActiveUser();

  const { rows } = await pool.query(
    `select conrelid::regclass::text as name from pg_constraint where confrelid = 'users'::regclass
     union
     select table_name from information_schema.columns where column_name = 'email'`,
  );

  const coveredTables = await listTablesContaining(pool, personalValues);
  expect(rows.filter(({ name }) => !coveredTables.includes(name))).toEqual([]);
});

it('leaves no trace of a deleted user in any table', async () => {
  const { user, personalValues } = await createActiveUser();

  await user.delete('/me').expect(204);

  expect(await listTablesContaining(pool, personalValues)).toEqual([]);
});

it("removes the files of a deleted user's attached and unattached photos", async () => {
  const { user } = await createActiveUser();
  expect(photoStore.files.size).toBe(4);

  await user.delete('/me').expect(204);

  expect(photoStore.files.size).toBe(0);
});
