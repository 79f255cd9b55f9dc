import { expect, test } from './support/fixtures';
import { createPhotoFile, operator, readRecord } from './support/records';

const readPlace = ({ id }) => readRecord(`/places/${id}`);
const updatePlace = ({ id }, fields) => operator.patch(`/staff/places/${id}`, fields);

test('switches a feature off', async ({ page, venue, openVenuePage }) => {
  await openVenuePage('details');

  await page.getByRole('switch', { name: 'Digital menu' }).click();

  await page.getByText('Saved').waitFor();
  expect((await readPlace(venue)).features).toEqual({ menu: false, reservation: true, occupancy: true });
});

test('explains that reservations need opening hours', async ({ page, venue, openVenuePage }) => {
  await updatePlace(venue, { hours: [], features: { reservation: false } });
  await openVenuePage('details');

  await page.getByRole('switch', { name: 'Reservations' }).click();

  await expect(page.getByRole('alert')).toContainText('Reservations need opening hours');
  await expect(page.getByRole('switch', { name: 'Reservations' })).not.toBeChecked();
});

test.describe('details', () => {
  test.beforeEach(async ({ page, panel, openVenuePage }) => {
    await openVenuePage('redeem');
    await page.getByRole('link', { name: 'Venue' }).click();
    await panel.clickButton('Edit: Details');
    await panel.fillFields({ Address: 'Moda Caddesi 12' });
  });

  test('saves only the changed fields', async ({ panel, venue }) => {
    await updatePlace(venue, { phone: '0216 555 01 23' });

    await panel.fillFields({ Website: 'lokanta.test' });
    await panel.submitSheet();

    expect(await readPlace(venue)).toMatchObject({
      address: 'Moda Caddesi 12',
      website: 'https://lokanta.test',
      phone: '0216 555 01 23',
    });
  });

  test('names the limit beside an invalid field', async ({ panel }) => {
    await panel.fillFields({ Name: 'a'.repeat(201) });

    await panel.clickButton('Save');

    await expect(panel.getField('Name')).toHaveAccessibleDescription('Use at most 200 characters.');
    await expect(panel.getField('Name')).toBeFocused();
  });

  test('keeps typed text through a failed save and a refetch', async ({ page, panel, venue }) => {
    await updatePlace(venue, { address: 'Bahariye Caddesi 3' });
    await page.route(`**/staff/places/${venue.id}`, (route) => route.abort(), { times: 1 });

    await panel.clickButton('Save');

    await expect(page.getByRole('alert')).toContainText('No connection');
    await expect(page.getByText('Bahariye Caddesi 3')).toBeAttached();
    await expect(panel.getField('Address')).toHaveValue('Moda Caddesi 12');
  });

  test('asks before discarding typed text', async ({ page, panel }) => {
    await panel.clickButton('Close');

    await expect(page.getByRole('alert')).toHaveText('Close without saving your changes?');
  });

  test('restores typed text after Back', async ({ page, panel }) => {
    await page.goBack();
    await page.goForward();

    await panel.clickButton('Edit: Details');

    await expect(panel.getField('Address')).toHaveValue('Moda Caddesi 12');
  });
});

test('saves a split day that ends after midnight', async ({ page, panel, venue, openVenuePage }) => {
  await updatePlace(venue, { hours: [{ day: 6, open: '11:00', close: '15:00' }] });
  await openVenuePage('details');
  await panel.clickButton('Edit: Opening hours');
  const saturday = page.getByRole('group', { name: 'Saturday' });

  await saturday.getByRole('button', { name: 'Add hours' }).click();
  await saturday.getByLabel('Opens').last().fill('18:00');
  await saturday.getByLabel('Closes').last().fill('02:00');
  await expect(saturday).toContainText('Closes the next day');
  await panel.submitSheet();

  expect((await readPlace(venue)).hours).toEqual([
    { day: 6, open: '11:00', close: '15:00' },
    { day: 6, open: '18:00', close: '02:00' },
  ]);
});

test('copies one day’s hours to the whole week', async ({ page, panel, venue, openVenuePage }) => {
  await updatePlace(venue, { hours: [{ day: 1, open: '08:00', close: '17:00' }] });
  await openVenuePage('details');
  await panel.clickButton('Edit: Opening hours');

  await panel.clickButton('Use for every day');
  await panel.submitSheet();

  await expect(page.getByText('08:00–17:00')).toHaveCount(7);
});

test('saves amenities, tags and cuisines', async ({ page, panel, venue, openVenuePage }) => {
  await openVenuePage('details');
  await panel.clickButton('Edit: Amenities and tags');

  for (const label of ['Wi-Fi', 'Quiet', 'Seafood']) {
    await page.getByText(label).click();
  }
  await panel.submitSheet();

  expect(await readPlace(venue)).toMatchObject({ amenities: ['wifi'], tags: ['quiet'], cuisines: ['seafood'] });
});

test('adds and removes a photo', async ({ page, panel, venue, openVenuePage }) => {
  await openVenuePage('details');

  await panel.chooseFile(await createPhotoFile());
  await page.getByRole('img', { name: 'Photo 1' }).waitFor();
  expect((await readPlace(venue)).photos).toHaveLength(1);

  await panel.clickButton('Remove: Photo 1');
  await panel.submitSheet('Remove photo');
  expect((await readPlace(venue)).photos).toEqual([]);
});

test('names the file that is not a photo', async ({ page, panel, openVenuePage }) => {
  await openVenuePage('details');

  await panel.chooseFile({ name: 'notes.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('text') });

  await expect(page.getByRole('alert', { name: 'notes.jpg' })).toContainText('Choose a JPEG, PNG or WebP');
});
