import { expect, test } from './support/fixtures';
import { createTestReservation, readRecord } from './support/records';

const readAsGuest = ({ id, guest }) => readRecord(`/reservations/${id}`, guest);

test('shows a new request in Istanbul time without a reload', async ({ page, venue, openVenuePage }) => {
  await page.clock.install();
  await openVenuePage('today');
  await page.getByText('No requests waiting').waitFor();

  await createTestReservation(venue, { time: '19:00' });
  await page.clock.fastForward(5000);

  await expect(page.getByRole('article', { name: 'Deniz Aydın' })).toContainText('19:00 · 4 guests');
  await expect(page).toHaveTitle(`(1) ${venue.name} · Semt Panel`);
});

test('confirms a request', async ({ panel, venue, openVenuePage }) => {
  const reservation = await createTestReservation(venue);
  await openVenuePage('today');

  await panel.clickButton('Confirm');

  await expect(panel.getSection('Reservations')).toContainText('Confirmed');
  expect(await readAsGuest(reservation)).toMatchObject({ status: 'confirmed' });
});

test('declines a request with a reason', async ({ panel, venue, openVenuePage }) => {
  const reservation = await createTestReservation(venue);
  await openVenuePage('today');

  await panel.clickButton('Decline');
  await panel.fillFields({ 'Reason (optional)': 'Bu akşam doluyuz' });
  await panel.submitSheet('Decline request');

  expect(await readAsGuest(reservation)).toMatchObject({ status: 'declined', reason: 'Bu akşam doluyuz' });
});

test('completes a reservation, which awards the guest 50 points', async ({ panel, venue, openVenuePage }) => {
  const { guest } = await createTestReservation(venue, { isConfirmed: true });
  await openVenuePage('today');

  await panel.clickButton('Complete');

  await expect(panel.getSection('Reservations')).toContainText('Completed');
  expect(await readRecord('/me/rewards', guest)).toMatchObject({ availablePoints: 50 });
});

test('cancels a reservation only with a reason', async ({ page, panel, venue, openVenuePage }) => {
  const reservation = await createTestReservation(venue, { isConfirmed: true });
  await openVenuePage('today');
  await panel.clickButton('Cancel');

  await panel.clickButton('Cancel reservation');
  await expect(page.getByRole('alert')).toContainText('Write the reason');
  await panel.fillFields({ Reason: 'Elektrik kesintisi' });
  await panel.submitSheet('Cancel reservation');

  expect(await readAsGuest(reservation)).toMatchObject({ status: 'cancelled', reason: 'Elektrik kesintisi' });
});

test('counts a table after midnight in the totals of its evening', async ({ panel, venue, openVenuePage }) => {
  await createTestReservation(venue, { isConfirmed: true, partySize: 4 });
  await createTestReservation(venue, { isConfirmed: true, partySize: 3, dayOffset: 1, time: '00:30' });

  await openVenuePage('today');

  await expect(panel.getSection('Reservations')).toContainText('2 tables · 7 guests');
  await expect(panel.getSection('Reservations')).toContainText('Today, after midnight');
});

test('lists another day', async ({ panel, venue, openVenuePage }) => {
  await createTestReservation(venue, { isConfirmed: true, dayOffset: 1 });
  await openVenuePage('today');

  await panel.clickButton('Next day');

  await expect(panel.getSection('Reservations').getByRole('article')).toContainText('Tomorrow');
});

test('reports occupancy', async ({ page, panel, venue, openVenuePage }) => {
  await openVenuePage('today');

  await panel.clickButton('Busy');

  await expect(page.getByText('Busy, reported just now')).toBeVisible();
  expect(await readRecord(`/places/${venue.id}`)).toMatchObject({ occupancy: { level: 'busy' } });
});

test('keeps the list and warns when it cannot be refreshed', async ({ page, context, venue, openVenuePage }) => {
  await createTestReservation(venue);
  await page.clock.install();
  await openVenuePage('today');
  await page.getByRole('article').waitFor();

  await context.setOffline(true);
  await page.clock.fastForward(5000);

  await expect(page.getByRole('status')).toContainText('may be out of date');
  await expect(page.getByRole('article')).toBeVisible();
});
