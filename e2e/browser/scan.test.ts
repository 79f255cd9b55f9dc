import { rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import QRCode from 'qrcode';
import sharp from 'sharp';

import { getLaunchOptions } from '../../dev/chromium';
import { expect, test } from './support/fixtures';
import { createTestCampaign, createTestCode } from './support/records';

// Chromium reads the file when the camera opens. One JPEG is a valid Motion JPEG video.
const VIDEO_PATH = path.join(tmpdir(), `semt-camera-${process.pid}.mjpeg`);

test.use({
  permissions: ['camera'],
  launchOptions: getLaunchOptions([
    '--use-fake-device-for-media-stream',
    `--use-file-for-fake-video-capture=${VIDEO_PATH}`,
  ]),
});

test.afterEach(() => rm(VIDEO_PATH, { force: true }));

async function writeCameraVideo(text: string) {
  const image = await QRCode.toBuffer(text, { width: 640, margin: 16 });
  await writeFile(VIDEO_PATH, await sharp(image).resize(640, 640).jpeg().toBuffer());
}

test('redeems a scanned code', async ({ page, panel, venue, openVenuePage }) => {
  const code = await createTestCode(await createTestCampaign(venue));
  await writeCameraVideo(code.value);
  await openVenuePage('redeem');

  await panel.clickButton('Scan QR code');
  await panel.clickButton('Redeem now');

  await expect(page.getByRole('alert')).toContainText('Redeemed');
});

test('keeps scanning after a QR code that is not a campaign code', async ({ page, panel, openVenuePage }) => {
  await writeCameraVideo('https://lokanta.test/menu');
  await openVenuePage('redeem');

  await panel.clickButton('Scan QR code');

  await expect(page.getByRole('status')).toContainText('That isn’t a Semt code');
  await expect(page.getByLabel('Camera view')).toBeVisible();
});
