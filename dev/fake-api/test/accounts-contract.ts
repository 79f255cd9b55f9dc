import { authOptionsSchema, createPageSchema, placeSummarySchema, userSchema } from '@semt/domain';
import { expect, it } from 'vitest';

export default function defineAccountsContract(api) {
  async function getUser() {
    return userSchema.parse((await api.user.get('/me').expect(200)).body);
  }

  it('gives a guest the sign-in options', async () => {
    const { body } = await api.guest.get('/auth/options').expect(200);

    expect(authOptionsSchema.parse(body).supportEmail).toContain('@');
  });

  it.each([
    ['/auth/magic-link', { email: 'deniz@semt.test' }, 202],
    ['/auth/magic-link', { email: 'deniz@' }, 422],
    ['/auth/verify', {}, 422],
  ])('answers POST %s with body %j by status %i', async (path, body, expectedStatus) => {
    await api.guest.post(path).send(body).expect(expectedStatus);
  });

  it('changes only the given profile fields', async () => {
    await api.user
      .patch('/me')
      .send({ displayName: ' Defne ', notificationSettings: { codeReminders: false } })
      .expect(200);

    expect(await getUser()).toMatchObject({
      displayName: 'Defne',
      notificationSettings: { reservationUpdates: true, codeReminders: false },
    });
  });

  it.each([
    ['favourites', 'favouritePlaceIds'],
    ['visited', 'visitedPlaceIds'],
    ['disliked-places', 'dislikedPlaceIds'],
  ])('adds a place to /me/%s once, and removes it', async (listName, field) => {
    const { id } = await api.addPlace();

    await api.user.put(`/me/${listName}/${id}`).expect(204);
    await api.user.put(`/me/${listName}/${id}`).expect(204);
    const { body } = await api.user.get(`/me/${listName}`).expect(200);
    await api.user.delete(`/me/${listName}/${id}`).expect(204);

    expect(createPageSchema(placeSummarySchema).parse(body).items).toMatchObject([{ id }]);
    expect((await getUser())[field]).toEqual([]);
  });

  it('refuses an unknown place as a favourite', async () => {
    await api.user.put('/me/favourites/00000000-0000-4000-8000-00000000ffff').expect(404);
  });

  it('adds and removes disliked tags', async () => {
    await api.user.put('/me/disliked-tags/tag:lively').expect(204);
    await api.user.put('/me/disliked-tags/category:bar').expect(204);
    await api.user.put('/me/disliked-tags/lively').expect(422);
    await api.user.delete('/me/disliked-tags/tag:lively').expect(204);

    expect((await getUser()).dislikedTags).toEqual(['category:bar']);
  });

  it.each(['/auth/session', '/me'])('allows DELETE %s only with a session', async (path) => {
    await api.guest.delete(path).expect(401);
    await api.user.delete(path).expect(204);
  });
}
