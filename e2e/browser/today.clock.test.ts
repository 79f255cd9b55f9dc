import { expect, test } from './support/fixtures';
import { createTestReservation, operator, TODAY } from './support/records';

const setServerTime = (time: string) => operator.put('/dev/clock', { now: `${TODAY}T${time}+03:00` });

test.beforeEach(() => setServerTime('12:00:00'));

test('offers no-show only after the start time', async ({ page, panel, venue, openVenuePage }) => {
  await createTestReservation(venue, { time: '13:00', isConfirmed: true });
  await openVenuePage('today');
  await expect(page.getByRole('article').getByRole('button')).toHaveText(['Cancel', 'Complete']);

  await setServerTime('13:20:00');
  await page.reload();
  await panel.clickButton('No-show');
  await panel.submitSheet('Mark as no-show');

  await expect(page.getByRole('article')).toContainText('Didn’t come');
});

for (const [time, expectedText] of [
  ['12:25:30', 'Full, reported 25 minutes ago'],
  ['13:01:30', 'Last reported 61 minutes ago. Guests now see “unknown”.'],
]) {
  test(`shows the age of a noon occupancy report at ${time}`, async ({ panel, venue, openVenuePage }) => {
    await operator.put(`/staff/places/${venue.id}/occupancy`, { level: 'full' });
    await setServerTime(time);

    await openVenuePage('today');

    await expect(panel.getSection('How full are you?')).toContainText(expectedText);
  });
}
