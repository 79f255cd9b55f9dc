import { expect } from '@playwright/test';
import jsQR from 'jsqr';
import sharp from 'sharp';

import { test } from './support/app-fixtures';
import { createTestCampaign, createTestCode, createTestReview, createTestUser } from './support/records';

// One worker runs the whole file, so that the app is bundled once.
test.describe.configure({ mode: 'default' });

async function decodeQrCode(page) {
  await page.getByRole('img', { name: 'QR code' }).waitFor();
  const { data, info } = await sharp(await page.screenshot())
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  // Many scanners cannot read a light symbol on a dark ground.
  return jsQR(new Uint8ClampedArray(data), info.width, info.height, { inversionAttempts: 'dontInvert' })?.data;
}

for (const [colorScheme, textColor] of [
  ['light', 'rgb(28, 20, 16)'],
  ['dark', 'rgb(250, 247, 242)'],
]) {
  test(`shows a QR that holds exactly the code's value in ${colorScheme} mode`, async ({ venue, openApp }) => {
    const code = await createTestCode(await createTestCampaign(venue));
    const app = await openApp(`/codes/${code.id}`, code.guest);

    await app.emulateMedia({ colorScheme });

    await expect(app.getByRole('heading', { name: 'Your code' })).toHaveCSS('color', textColor);
    expect(await decodeQrCode(app)).toBe(code.value);
  });
}

test('shows in the app that the panel confirmed its request', async ({
  page,
  panel,
  venue,
  openVenuePage,
  openApp,
}) => {
  const app = await openApp(`/place/${venue.id}`, await createTestUser('Deniz Aydın'));
  await app.getByRole('button', { name: 'Reserve' }).click();
  await app.getByRole('button', { name: '19:00' }).click();
  await app.getByRole('button', { name: 'Send request' }).click();
  await expect(app.getByText('Pending', { exact: true }).filter({ visible: true })).toBeVisible();

  await openVenuePage('today');
  await expect(page.getByRole('article', { name: 'Deniz Aydın' })).toContainText('19:00 · 2 guests');
  await panel.clickButton('Confirm');

  await expect(app.getByText('Confirmed', { exact: true }).filter({ visible: true })).toBeVisible();
});

test('shows in the app that the panel redeemed its code', async ({ page, panel, venue, openVenuePage, openApp }) => {
  const campaign = await createTestCampaign(venue);
  const app = await openApp(`/campaigns/${campaign.id}`, (await createTestReview(venue)).author);
  await app.getByRole('button', { name: 'Get code' }).click();
  await app.getByRole('button', { name: 'Yes, get the code' }).click();
  const codeValue = await decodeQrCode(app);

  await openVenuePage('redeem');
  await panel.checkCode(codeValue);
  await panel.clickButton('Redeem now');

  await expect(page.getByRole('alert')).toContainText('Give the guest: Bir fincan Türk kahvesi');
  await expect(app.getByRole('heading', { name: 'Redeemed' })).toBeVisible();
  await expect(app.getByRole('img', { name: 'QR code' })).toBeHidden();
});
