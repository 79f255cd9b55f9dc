import { expect, test } from './support/fixtures';
import {
  createRedeemedCode,
  createTestCampaign,
  createTestCode,
  createTestVenue,
  readRecord,
  SERVER_URL,
} from './support/records';

const readCodeStatus = async ({ guest }) => (await readRecord('/codes', guest)).items[0].status;

test('shows the reward of a loosely typed code without using it', async ({ page, panel, venue, openVenuePage }) => {
  const code = await createTestCode(await createTestCampaign(venue));
  await openVenuePage('redeem');

  await panel.checkCode(`${code.value.slice(0, 4)} ${code.value.slice(4)} `.toLowerCase());

  await expect(page.getByRole('status')).toContainText('Bir fincan Türk kahvesi');
  expect(await readCodeStatus(code)).toBe('active');
});

test('redeems a code, also over plain HTTP', async ({ page, panel, venue, staff }) => {
  const code = await createTestCode(await createTestCampaign(venue));
  await panel.openPage(
    `/venues/${venue.id}/redeem`,
    staff.session.sessionToken,
    SERVER_URL.replace('127.0.0.1', 'panel.semt.test'),
  );

  await panel.checkCode(code.value);
  await panel.clickButton('Redeem now');

  await expect(page.getByRole('alert')).toContainText('Give the guest: Bir fincan Türk kahvesi');
  expect(await readCodeStatus(code)).toBe('redeemed');
});

test('reports success when a redemption is retried after a lost response', async ({
  page,
  panel,
  venue,
  openVenuePage,
}) => {
  const code = await createTestCode(await createTestCampaign(venue));
  await page.route('**/redemptions', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await openVenuePage('redeem');
  await panel.checkCode(code.value);
  await panel.clickButton('Redeem now');
  await expect(page.getByRole('alert')).toContainText('No answer yet');

  await panel.clickButton('Try again');

  await expect(page.getByRole('alert')).toContainText('Redeemed');
});

const REFUSED_CODES = {
  'There is no such code': async () => ({ value: '22222222' }),
  'This code has already been used': async (venue) => createRedeemedCode(await createTestCampaign(venue)),
  'This campaign isn’t valid at this venue': async () =>
    createTestCode(await createTestCampaign(await createTestVenue())),
  'Today’s quota for this campaign is used up': async (venue) => {
    const campaign = await createTestCampaign(venue, { dailyQuotaPerVenue: 1 });
    await createRedeemedCode(campaign);
    return createTestCode(campaign);
  },
};

for (const [expectedCause, createCode] of Object.entries(REFUSED_CODES)) {
  test(`refuses with the cause "${expectedCause}"`, async ({ page, panel, venue, openVenuePage }) => {
    const code = await createCode(venue);
    await openVenuePage('redeem');

    await panel.checkCode(code.value);

    await expect(page.getByRole('alert')).toContainText(`Don’t give the reward${expectedCause}`);
  });
}

test('explains a camera that does not open', async ({ page, panel, openVenuePage }) => {
  await openVenuePage('redeem');

  await panel.clickButton('Scan QR code');

  await expect(page.getByRole('alert')).toContainText('The camera didn’t open');
});
