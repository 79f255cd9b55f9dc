import { expect, test } from './support/fixtures';
import { createRedeemedCode, createTestCampaign, createTestReview, operator, readRecord } from './support/records';

test('finds a place by name', async ({ page, panel, venue }) => {
  await panel.openPage('/');

  await page.getByRole('searchbox').fill(venue.name.toUpperCase());
  await expect(page.getByRole('main').getByRole('link')).toHaveCount(1);
  await page.getByRole('link', { name: venue.name }).click();

  await expect(page.getByRole('heading', { level: 1 })).toHaveText(venue.name);
});

test('adds a place', async ({ page, panel }) => {
  await panel.openPage('/admin/places');
  await panel.clickButton('Add place');

  await panel.fillFields({ Name: 'Rıhtım Tatlıcısı', District: 'Kadıköy', Latitude: '40,99', Longitude: '29.025' });
  await panel.getField('Category').selectOption('Dessert shop');
  await panel.submitSheet();

  await expect(page.getByRole('heading', { level: 1 })).toHaveText('Rıhtım Tatlıcısı');
  expect(await readRecord(`/places/${page.url().split('/').at(-1)}`)).toMatchObject({
    category: 'dessert',
    lat: 40.99,
    lng: 29.025,
  });
});

test('opens the first place when adding is retried after a lost response', async ({ page, panel }) => {
  let firstPlace;
  await page.route(
    (url) => url.pathname === '/admin/places',
    async (route) => {
      firstPlace = await (await route.fetch()).json();
      await route.abort();
    },
    { times: 1 },
  );
  await panel.openPage('/admin/places');
  await panel.clickButton('Add place');
  await panel.fillFields({ Name: 'İskele Çaycısı', District: 'Kadıköy', Latitude: '40.99', Longitude: '29.025' });
  await panel.clickButton('Save');
  await expect(page.getByRole('dialog').getByRole('alert')).toBeVisible();

  await panel.submitSheet();

  await expect(page).toHaveURL(`/panel/admin/places/${firstPlace.id}`);
});

test('archives a place and restores it from the archive', async ({ page, panel, venue }) => {
  await panel.openPage(`/admin/places/${venue.id}`);

  await panel.clickButton('Archive place');
  await panel.submitSheet('Archive place');
  await page.getByRole('navigation').getByRole('link', { name: 'Places' }).click();
  await page.getByText('Archived', { exact: true }).click();
  await expect(page.getByRole('searchbox')).toBeHidden();
  await page.getByRole('link', { name: venue.name }).click();
  await panel.clickButton('Restore place');

  await expect(panel.getButton('Archive place')).toBeVisible();
});

test('grants the staff role to an address', async ({ panel, venue }) => {
  await panel.openPage(`/admin/places/${venue.id}`);

  await panel.fillFields({ 'Staff e-mail address': 'Garson+Moda@Semt.test' });
  await panel.clickButton('Give access');

  await expect(panel.getSection('Staff')).toContainText('garson+moda@semt.test');
});

test('removes the staff role', async ({ panel, venue, staff }) => {
  await panel.openPage(`/admin/places/${venue.id}`);

  await panel.clickButton(`Remove: ${staff.email}`);
  await panel.submitSheet('Remove access');

  await expect(staff.get(`/staff/places/${venue.id}`)).rejects.toThrow('forbidden');
});

test('creates a campaign in Istanbul time', async ({ page, panel, venue }) => {
  await panel.openPage('/admin/campaigns');
  await panel.clickButton('New campaign');
  await expect(panel.getField('Reward')).toHaveAccessibleDescription('A reward cannot be alcohol or tobacco.');

  await panel.fillFields({
    Title: 'Çay saati',
    Reward: 'İki çay',
    'Cost in points': '150',
    'Daily quota per venue': '20',
    'Starts (Istanbul time)': '2040-03-01T09:00',
    'Ends (Istanbul time)': '2040-04-01T00:00',
    Venues: venue.name,
  });
  await page.getByRole('button', { name: venue.name }).click();
  await panel.submitSheet('Create campaign');

  await expect(page.getByRole('heading', { level: 1 })).toHaveText('Çay saati');
  expect(await readRecord(`/campaigns/${page.url().split('/').at(-1)}`)).toMatchObject({
    costPoints: 150,
    startsAt: '2040-03-01T06:00:00.000Z',
    endsAt: '2040-03-31T21:00:00.000Z',
    venueIds: [venue.id],
  });
});

test('counts redemptions per venue and day', async ({ page, panel, venue }) => {
  const campaign = await createTestCampaign(venue);
  await Promise.all([createRedeemedCode(campaign), createRedeemedCode(campaign)]);

  await panel.openPage(`/admin/campaigns/${campaign.id}`);

  await expect(page.getByRole('row', { name: venue.name }).getByRole('cell')).toHaveText([
    /^\d+ \w+ \d{4}$/,
    venue.name,
    '2',
  ]);
});

test('ends a campaign', async ({ page, panel, venue }) => {
  await panel.openPage(`/admin/campaigns/${(await createTestCampaign(venue)).id}`);

  await panel.clickButton('End campaign');
  await panel.submitSheet('End campaign');

  await expect(page.getByText('Ended', { exact: true })).toBeVisible();
});

test('approves a pending review, which awards its author 20 points', async ({ page, panel, venue }) => {
  const { author } = await createTestReview(venue, 'Menünün tamamı www.lokanta.com adresinde.');
  await panel.openPage('/admin/reviews');
  const card = page.getByRole('article', { name: venue.name });
  await expect(card).toContainText('Has a link');

  await card.getByRole('button', { name: 'Approve' }).click();

  await expect(card).toBeHidden();
  expect(await readRecord('/me/rewards', author)).toMatchObject({ availablePoints: 20 });
});

test('hides a reported review', async ({ page, panel, venue, staff }) => {
  await staff.post(`/reviews/${(await createTestReview(venue)).id}/reports`, { reason: 'Başka bir mekânı anlatıyor' });
  await panel.openPage('/admin/reviews');
  const card = page.getByRole('article', { name: venue.name });
  await expect(card).toContainText('Başka bir mekânı anlatıyor');

  await card.getByRole('button', { name: 'Hide' }).click();
  await panel.submitSheet('Hide review');
  await page.getByText('Hidden', { exact: true }).click();

  await expect(card.getByRole('button')).toHaveText(['Restore', 'Delete author’s account']);
});

test("deletes the account of a hidden review's author", async ({ page, panel, venue }) => {
  await operator.patch(`/admin/reviews/${(await createTestReview(venue)).id}`, { status: 'hidden' });
  await panel.openPage('/admin/reviews');
  await page.getByText('Hidden', { exact: true }).click();
  const card = page.getByRole('article', { name: venue.name });

  await card.getByRole('button', { name: 'Delete author’s account' }).click();
  await panel.submitSheet('Delete account permanently');

  await expect(card).toBeHidden();
});
