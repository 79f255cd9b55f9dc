import { randomUUID } from 'node:crypto';

import { beforeEach, expect, it } from 'vitest';

import { createTestReview, listItems } from '../../../test/test-reviews';
import { startTestServer } from '../../../test/test-server';

const { guest, createTestUser, createTestPlace } = await startTestServer();

let user;
let place;

beforeEach(async () => {
  user = await createTestUser();
  place = await createTestPlace();
});

it("leaves a blocked author's reviews out of the blocker's list only", async () => {
  const review = await createTestReview(await createTestUser(), place);

  await user.put(`/me/blocked-users/${review.userId}`).expect(204);

  expect(await listItems(user, `/places/${place.id}/reviews`)).toEqual([]);
  expect(await listItems(guest, `/places/${place.id}/reviews`)).toEqual([review]);
});

it('shows the reviews again after unblocking', async () => {
  const review = await createTestReview(await createTestUser(), place);
  await user.put(`/me/blocked-users/${review.userId}`);

  await user.delete(`/me/blocked-users/${review.userId}`).expect(204);

  expect(await listItems(user, `/places/${place.id}/reviews`)).toEqual([review]);
});

it('lists a user who was blocked twice once', async () => {
  const author = await createTestUser({ displayName: 'Ekin' });

  await user.put(`/me/blocked-users/${author.id}`);
  await user.put(`/me/blocked-users/${author.id}`).expect(204);

  expect(await listItems(user, '/me/blocked-users')).toEqual([
    { id: author.id, displayName: 'Ekin', blockedAt: '2027-01-07T09:00:00.000Z' },
  ]);
});

it('refuses to block the caller', async () => {
  expect(await user.put(`/me/blocked-users/${user.id}`)).toBeApiError(422, 'invalid_value');
});

it('answers 404 for an unknown user', async () => {
  expect(await user.put(`/me/blocked-users/${randomUUID()}`)).toBeApiError(404, 'not_found');
});
