import { PHOTO_LIMITS } from '@semt/domain';
import pLimit from 'p-limit';
import sharp from 'sharp';

import { ApiError } from '../../http/api-error';

const FULL_SIZE_PIXELS = 1600;
const THUMBNAIL_SIZE_PIXELS = 640;
const SUPPORTED_FORMATS = ['jpeg', 'png', 'webp'];

/** The bytes of an image file, or its path. */
export type ImageInput = Buffer | string;

export interface ProcessedImage {
  fullSize: Buffer;
  thumbnail: Buffer;
}

// No image is read twice, so the operation cache would only retain memory.
sharp.cache(false);
// With MALLOC_ARENA_MAX set, the default is one thread per core, and each thread has its own buffers.
sharp.concurrency(1);

// A progressive JPEG or interlaced PNG is decoded whole. One image at a time bounds the server's memory.
const limitConcurrency = pLimit(1);

function rejectUnreadableImage(): never {
  throw new ApiError('photo_invalid', 'file cannot be decoded, expected a complete JPEG, PNG or WebP image');
}

async function assertSupportedImage(image: ImageInput): Promise<void> {
  if (image.length === 0) {
    rejectUnreadableImage();
  }
  const header = sharp(image, { limitInputPixels: false });
  const { format, width, height } = await header.metadata().catch(rejectUnreadableImage);
  if (!SUPPORTED_FORMATS.includes(format)) {
    throw new ApiError('photo_invalid', `file has format=${format}, expected JPEG, PNG or WebP`);
  }
  if (width * height > PHOTO_LIMITS.maxMegapixels * 1_000_000) {
    throw new ApiError(
      'payload_too_large',
      `file has ${width}x${height} pixels, which exceeds the limit of ${PHOTO_LIMITS.maxMegapixels} megapixels`,
    );
  }
}

function encodeJpeg(image: ImageInput, maxSidePixels: number): Promise<Buffer> {
  // The default, failOn: 'warning', refuses readable JPEG files that some phone cameras write.
  return sharp(image, { failOn: 'error' })
    .autoOrient()
    .resize(maxSidePixels, maxSidePixels, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: 80 })
    .toBuffer()
    .catch(rejectUnreadableImage);
}

/** Returns upright JPEG files without metadata. Answers 413 or 422 for an image that is too large or unreadable. */
export async function processImage(image: ImageInput): Promise<ProcessedImage> {
  await assertSupportedImage(image);
  return limitConcurrency(async () => {
    const fullSize = await encodeJpeg(image, FULL_SIZE_PIXELS);
    return { fullSize, thumbnail: await encodeJpeg(fullSize, THUMBNAIL_SIZE_PIXELS) };
  });
}
