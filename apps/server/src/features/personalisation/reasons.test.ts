import { expect, it } from 'vitest';

import { buildPlaceRecord } from '../../../test/test-records';
import { buildReason } from './reasons';
import { GUEST_TASTE_PROFILE } from './taste-profile.queries';

const quietCafe = buildPlaceRecord({ tags: ['quiet'], amenities: ['wifi'] });

it.each([
  ['en', 1, 'Quiet, has Wi-Fi · you often pick cafés'],
  ['tr', 1, 'Sakin, Wi-Fi var · kafeleri sık tercih ediyorsun'],
  ['en', 0.5, 'Quiet, has Wi-Fi · you have picked cafés before'],
  ['en', -1, 'Quiet, has Wi-Fi'],
])('words a reason in %s for an affinity of %d', (locale, affinity, expectedReason) => {
  const profile = { ...GUEST_TASTE_PROFILE, categoryAffinities: { cafe: affinity } };

  expect(buildReason(quietCafe, profile, locale)).toBe(expectedReason);
});

it('leads with requested facts, then taste tags, and omits what the place lacks', () => {
  const place = buildPlaceRecord({ tags: ['budget', 'view'], amenities: ['pets', 'wifi'] });
  const profile = { ...GUEST_TASTE_PROFILE, tasteTags: ['view', 'romantic'] };

  const reason = buildReason(place, profile, 'en', { tags: ['quiet'], amenities: ['wifi'], cuisines: [] });

  expect(reason).toBe('Has Wi-Fi, great view');
});

it('names the category and area of a place with no other facts', () => {
  expect(buildReason(buildPlaceRecord({ neighbourhood: 'Moda' }), GUEST_TASTE_PROFILE, 'en')).toBe('Café, Moda');
});
