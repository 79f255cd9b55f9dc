import { expect, it } from 'vitest';

import { startTestServer } from '../../../test/test-server';
import { grantOperator } from './roles.queries';

const { pool, createTestPlace, createTestUser, createTestStaff, createTestOperator } = await startTestServer();

it('tells an account without a role whom to ask', async () => {
  const user = await createTestUser();

  const { body } = await user.get('/staff/me');

  expect(body).toEqual({ email: user.email, isOperator: false, places: [], supportEmail: 'destek@semt.test' });
});

it('grants the operator role before the account exists, also twice', async () => {
  await grantOperator(pool, 'yonetici@semt.test');
  await grantOperator(pool, 'yonetici@semt.test');

  const operator = await createTestUser({ email: 'yonetici@semt.test' });

  expect((await operator.get('/staff/me')).body.isOperator).toBe(true);
});

it('grants the staff role to an address in any letter case, before its account exists', async () => {
  const place = await createTestPlace({ name: 'Moda Kahvesi' });
  const operator = await createTestOperator();

  await operator.put(`/admin/places/${place.id}/staff/GARSON@Semt.test`).expect(204);

  const staff = await createTestUser({ email: 'garson@semt.test' });
  expect((await staff.get('/staff/me')).body.places).toMatchObject([{ id: place.id, name: 'Moda Kahvesi' }]);
  expect((await operator.get(`/admin/places/${place.id}/staff`)).body.items).toEqual([{ email: 'garson@semt.test' }]);
});

it('ends the access of removed staff on their next request', async () => {
  const place = await createTestPlace();
  const staff = await createTestStaff(place);
  const operator = await createTestOperator();
  await staff.get(`/staff/places/${place.id}`).expect(200);

  await operator.delete(`/admin/places/${place.id}/staff/${staff.email}`);

  expect(await staff.get(`/staff/places/${place.id}`)).toBeApiError(403, 'forbidden');
});

it('does not let staff grant the staff role', async () => {
  const place = await createTestPlace();
  const staff = await createTestStaff(place);

  expect(await staff.put(`/admin/places/${place.id}/staff/garson@semt.test`)).toBeApiError(403, 'forbidden');
});
