import { expect, test } from './support/fixtures';
import { createTestUser, createTestVenue, operator, readRecord } from './support/records';

async function requestCode(page, email) {
  await page.goto('/panel');
  await page.getByLabel('E-mail address').fill(email);
  await page.getByRole('button', { name: 'Send me a code' }).click();
  await page.getByLabel('Sign-in code').waitFor();
  const { items } = await readRecord(`/dev/mail?to=${email}`);
  return items[0].text.match(/^[2-9A-Z]{8}$/m)[0];
}

test('signs in with the mailed code, even if the tab reloads meanwhile', async ({ page, panel, staff, venue }) => {
  const code = await requestCode(page, staff.email);
  await page.reload();

  await panel.fillFields({ 'Sign-in code': code.toLowerCase() });
  await panel.clickButton('Sign in');

  await expect(page.getByRole('banner')).toContainText(venue.name);
});

test('explains a wrong sign-in code', async ({ page, panel, staff }) => {
  await requestCode(page, staff.email);

  await panel.fillFields({ 'Sign-in code': '22222222' });
  await panel.clickButton('Sign in');

  await expect(page.getByRole('alert')).toContainText('That code is wrong or has expired');
});

test('lets staff of several venues choose one', async ({ page, panel, staff }) => {
  const secondVenue = await createTestVenue();
  await operator.put(`/admin/places/${secondVenue.id}/staff/${staff.email}`);
  await panel.openPage('/', staff.session.sessionToken);

  await page.getByRole('link', { name: secondVenue.name }).click();

  await expect(page.getByRole('banner')).toContainText(secondVenue.name);
});

test('tells an account without a role whom to ask', async ({ page, panel }) => {
  await panel.openPage('/', (await createTestUser()).session.sessionToken);

  await expect(page.getByRole('link', { name: 'destek@semt.test' })).toHaveAttribute('href', 'mailto:destek@semt.test');
});

test('closes the venue to removed staff on their next request', async ({
  page,
  panel,
  staff,
  venue,
  openVenuePage,
}) => {
  await page.route('**/occupancy', async (route) => {
    await operator.delete(`/admin/places/${venue.id}/staff/${staff.email}`);
    await route.continue();
  });
  await openVenuePage('today');

  await panel.clickButton('Full');

  await expect(page.getByRole('heading')).toHaveText(['You don’t have access to this page']);
  expect(await readRecord(`/places/${venue.id}`)).toMatchObject({ occupancy: null });
});

test('keeps staff out of the operator pages', async ({ page, panel, staff }) => {
  await panel.openPage('/admin/campaigns', staff.session.sessionToken);

  await expect(page.getByRole('heading')).toHaveText('You don’t have access to this page');
});

test('returns to sign-in when the session has ended', async ({ page, staff, openVenuePage }) => {
  await staff.delete('/auth/session');

  await openVenuePage('today');

  await expect(page.getByRole('status')).toContainText('Your session has ended');
});

test('ends the session on the server at sign-out', async ({ panel, staff, openVenuePage }) => {
  await openVenuePage('redeem');

  await panel.clickButton('Account');
  await panel.clickButton('Sign out');

  await expect(panel.getField('E-mail address')).toBeVisible();
  await expect(staff.get('/me')).rejects.toThrow('unauthenticated');
});

test('remembers the chosen language', async ({ page }) => {
  await page.goto('/panel');

  await page.getByText('Türkçe').click();
  await page.reload();

  await expect(page.getByRole('heading')).toHaveText('İşletme paneli');
  await expect(page.locator('html')).toHaveAttribute('lang', 'tr');
});
