import { expect, it } from 'vitest';

import { startTestServer } from '../../../test/test-server';

const { guest, pool, createTestUser } = await startTestServer();

async function getDislikedTags(user) {
  return (await user.get('/me')).body.dislikedTags;
}

it("returns a new user's profile", async () => {
  const user = await createTestUser({ email: 'gezgin@semt.test' });

  expect((await user.get('/me')).body).toEqual({
    id: user.id,
    email: 'gezgin@semt.test',
    displayName: 'Deniz',
    tasteTags: [],
    favouritePlaceIds: [],
    visitedPlaceIds: [],
    dislikedPlaceIds: [],
    dislikedTags: [],
    locale: 'en',
    notificationSettings: { reservationUpdates: true, reservationReminders: true, codeReminders: true },
    createdAt: '2027-01-07T09:00:00.000Z',
  });
});

it.each(['get', 'patch', 'delete'])("refuses a guest's %s", async (method) => {
  expect(await guest[method]('/me')).toBeApiError(401, 'unauthenticated');
});

it.each([
  { displayName: '🐈'.repeat(80) },
  { displayName: '' },
  { tasteTags: ['view', 'local'] },
  { tasteTags: [] },
  { locale: 'tr' },
])('changes only the field in %o', async (changes) => {
  const user = await createTestUser({ tasteTags: ['quiet'] });
  const { body: profile } = await user.get('/me');

  const response = await user.patch('/me').send(changes);

  expect(response.body).toEqual({ ...profile, ...changes });
});

it('keeps the notification settings that a change omits', async () => {
  const user = await createTestUser();
  await user.patch('/me').send({ notificationSettings: { codeReminders: false } });

  const { body } = await user.patch('/me').send({ notificationSettings: { reservationReminders: false } });

  expect(body.notificationSettings).toEqual({
    reservationUpdates: true,
    reservationReminders: false,
    codeReminders: false,
  });
});

it('does not let a user change the address', async () => {
  const user = await createTestUser({ email: 'gezgin@semt.test' });

  const response = await user.patch('/me').send({ email: 'operator@semt.test' });

  expect(response.body.email).toBe('gezgin@semt.test');
});

it.each([
  { displayName: 'a'.repeat(81) },
  { displayName: null },
  { tasteTags: ['loud'] },
  { locale: 'de' },
  { notificationSettings: { codeReminders: 'no' } },
])('refuses the change %o', async (changes) => {
  const user = await createTestUser();

  expect(await user.patch('/me').send(changes)).toBeApiError(422, 'invalid_value');
});

it('stores each disliked tag once', async () => {
  const user = await createTestUser();

  for (const tag of ['tag:lively', 'tag:lively', 'category:bar', 'cuisine:seafood', 'area:Beyoğlu']) {
    await user.put(`/me/disliked-tags/${encodeURIComponent(tag)}`).expect(204);
  }

  expect(await getDislikedTags(user)).toEqual(['tag:lively', 'category:bar', 'cuisine:seafood', 'area:Beyoğlu']);
});

it('removes a disliked tag', async () => {
  const user = await createTestUser();
  await user.put('/me/disliked-tags/tag:lively');
  await user.put('/me/disliked-tags/area:Taksim');

  await user.delete('/me/disliked-tags/area:Taksim').expect(204);

  expect(await getDislikedTags(user)).toEqual(['tag:lively']);
});

it('refuses a disliked tag outside the vocabulary', async () => {
  const user = await createTestUser();

  expect(await user.put('/me/disliked-tags/category:casino')).toBeApiError(422, 'invalid_value');
});

it('refuses the 201st disliked tag', async () => {
  const user = await createTestUser();
  await pool.query(`update users set disliked_tags = array(select 'area:' || generate_series(1, 199))`);
  await user.put('/me/disliked-tags/tag:lively').expect(204);

  expect(await user.put('/me/disliked-tags/tag:quiet')).toBeApiError(422, 'invalid_value');
});
