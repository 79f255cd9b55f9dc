import { randomUUID } from 'node:crypto';

import sharp from 'sharp';

import type { CheckResult } from '../../bench/harness/bench-context';
import { createDevClient } from '../../server/dev-client';
import type { Deployment } from '../deployment';
import type { Visit } from '../visit';
import { checkCount } from './check-count';

async function checkEach<Item>(
  name: string,
  items: Item[],
  assertItem: (item: Item) => Promise<void>,
): Promise<CheckResult> {
  let passedCount = 0;
  for (const item of items) {
    try {
      await assertItem(item);
      passedCount += 1;
    } catch (error) {
      console.error(String(error));
    }
  }
  return checkCount(name, passedCount, items.length);
}

export function checkPhotos({ url }: Deployment, visits: Visit[]): Promise<CheckResult> {
  const guest = createDevClient(url);
  const photoUrls = visits.flatMap(({ photo }) => [photo.url, photo.thumbnailUrl]);
  return checkEach('Each photo and thumbnail is served', photoUrls, async (photoUrl) => {
    const { data } = await guest.get(photoUrl, { responseType: 'arraybuffer' });
    await sharp(data).raw().toBuffer();
  });
}

/** Bypasses nginx, which would hide an instance that has ended. */
export function checkInstances({ instances }: Deployment): Promise<CheckResult> {
  return checkEach('Each instance reaches PostgreSQL, mail and photos', instances, async ({ url }) => {
    const guest = createDevClient(url);
    await guest.get('/health');
    await guest.post('/auth/magic-link', { email: `${randomUUID()}@semt.test` });
    // Without the photo store the answer would be 503.
    await guest.get(`/photos/${randomUUID()}.jpg`, { validateStatus: (status) => status === 404 });
  });
}
