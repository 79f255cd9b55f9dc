import { expect, it } from 'vitest';

import { startTestServer } from '../../../test/test-server';
import { consumeRateLimit } from './rate-limits.service';

const { pool, clock } = await startTestServer();

async function exhaustCodeLimit(subject) {
  await Promise.all(Array.from({ length: 30 }, () => consumeRateLimit(pool, 'codes', subject, clock.now())));
}

it('refuses the first use past the limit and names the limit', async () => {
  await exhaustCodeLimit('first-user');

  await expect(consumeRateLimit(pool, 'codes', 'first-user', clock.now())).rejects.toMatchObject({
    code: 'rate_limited',
    message: 'codes exceeds the limit of 30 per day',
  });
});

it('counts each subject separately', async () => {
  await exhaustCodeLimit('first-user');

  await expect(consumeRateLimit(pool, 'codes', 'second-user', clock.now())).resolves.toBeUndefined();
});

it('resets a daily limit at midnight in Istanbul', async () => {
  await exhaustCodeLimit('first-user');

  clock.setTime('2027-01-08T00:00+03:00');

  await expect(consumeRateLimit(pool, 'codes', 'first-user', clock.now())).resolves.toBeUndefined();
});
