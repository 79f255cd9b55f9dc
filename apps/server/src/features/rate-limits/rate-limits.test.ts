import { expect, it } from 'vitest';

import { startTestServer } from '../../../test/test-server';
import { consumeRateLimit } from './rate-limits.service';

const { pool, clock } = await startTestServer();

function consumeUses(limitName, useCount, subject = 'first-user') {
  return Promise.all(Array.from({ length: useCount }, () => consumeRateLimit(pool, limitName, subject, clock.now())));
}

it('refuses the first use past the limit and names the limit', async () => {
  await consumeUses('codes', 30);

  await expect(consumeUses('codes', 1)).rejects.toMatchObject({
    code: 'rate_limited',
    message: 'codes exceeds the limit of 30 per day',
  });
});

it('counts each subject separately', async () => {
  await consumeUses('codes', 30);

  await expect(consumeUses('codes', 1, 'second-user')).resolves.toHaveLength(1);
});

it.each([
  ['assistantRequests', 60, '2027-01-07T12:21:30+03:00'],
  ['signInMailsPerAddress', 10, '2027-01-07T13:20:30+03:00'],
  ['codes', 30, '2027-01-08T00:00:00+03:00'],
])('resets %s, used %i times at 12:20:30, at %s', async (limitName, limit, expectedResetTime) => {
  clock.setTime('2027-01-07T12:20:30+03:00');
  await consumeUses(limitName, limit);

  clock.setTime(expectedResetTime);
  clock.advanceTime({ seconds: -1 });
  await expect(consumeUses(limitName, 1)).rejects.toMatchObject({ details: { retryAfterSeconds: 1 } });

  clock.setTime(expectedResetTime);
  await expect(consumeUses(limitName, limit)).resolves.toHaveLength(limit);
});

it('does not lengthen a window when the clock moves back', async () => {
  await consumeUses('signInMailsPerAddress', 10);

  clock.advanceTime({ hours: -3 });

  await expect(consumeUses('signInMailsPerAddress', 1)).rejects.toMatchObject({ details: { retryAfterSeconds: 3600 } });
});
