// Writes the app's icons from the SVG files beside it: npx tsx dev/artwork/render-icons.ts

import path from 'node:path';

import sharp, { type Sharp } from 'sharp';

const OUTPUT_DIRECTORY = path.resolve(import.meta.dirname, '../../apps/mobile/assets');
const MARK_FILE = path.join(import.meta.dirname, 'tulip-pin.svg');
const BACKGROUND_FILE = path.join(import.meta.dirname, 'icon-background.svg');

/** Android's launchers may mask everything outside the central 66 of an adaptive icon's 108 dp. */
const ADAPTIVE_MARK_RATIO = 0.48;

/** Returns the mark, centred on a transparent square of which it spans `markRatio`. */
function renderMark(sizePixels: number, markRatio: number): Promise<Buffer> {
  const margin = Math.round((sizePixels * (1 - markRatio)) / 2);
  return sharp(MARK_FILE)
    .resize(sizePixels - 2 * margin)
    .extend({ top: margin, right: margin, bottom: margin, left: margin, background: 'transparent' })
    .toBuffer();
}

/** Sets every colour channel to 255 and keeps the alpha channel. */
function convertToWhite(image: Buffer): Sharp {
  return sharp(image).linear(0, 255);
}

async function writeAsset(fileName: string, image: Sharp): Promise<void> {
  await image.png({ compressionLevel: 9, adaptiveFiltering: true }).toFile(path.join(OUTPUT_DIRECTORY, fileName));
}

const icon = await sharp(BACKGROUND_FILE)
  .composite([{ input: await renderMark(640, 1), left: 192, top: 150 }])
  .toBuffer();
const adaptiveMark = await renderMark(1024, ADAPTIVE_MARK_RATIO);

// The App Store refuses an icon that has an alpha channel.
await writeAsset('icon.png', sharp(icon).removeAlpha());
await writeAsset('adaptive-icon.png', sharp(adaptiveMark));
await writeAsset('monochrome-icon.png', convertToWhite(adaptiveMark));
await writeAsset('notification-icon.png', convertToWhite(await renderMark(96, 0.92)));
await writeAsset('splash-icon.png', sharp(await renderMark(1024, 0.8)));
