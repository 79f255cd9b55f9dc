import { expect, it } from 'vitest';

import { parseConversation, summarizeCriteria } from '../../../../test/test-assistant';

it.each([
  ['daha ucuz', 'cafe quiet budget Moda'],
  ['somewhere cheaper', 'cafe quiet budget Moda'],
  ['closer', 'cafe quiet Moda nearby'],
  ['near me', 'cafe quiet nearby'],
  ['wifi de olsun', 'cafe quiet wifi Moda'],
  ['daha hareketli', 'cafe lively Moda'],
  ['what about Balat?', 'cafe quiet Balat'],
  ['peki bar?', 'bar quiet Moda'],
  ['Moda olmasın', 'cafe quiet -Moda'],
])('adjusts the previous request: %s', async (text, expected) => {
  expect(await summarizeCriteria("Moda'da sakin kafe", text)).toBe(expected);
});

it('starts a new request when the text names its own kind of place', async () => {
  expect(await summarizeCriteria("Moda'da sakin kafe", 'müze')).toBe('museum');
});

it('counts each request for more', async () => {
  const { criteria } = await parseConversation('kafe', 'more', 'başka var mı?');

  expect(criteria).toMatchObject({ categories: ['cafe'], pageIndex: 2 });
});

it('returns to the first page when the criteria change', async () => {
  const { criteria } = await parseConversation('kafe', 'more', 'daha ucuz');

  expect(criteria.pageIndex).toBeUndefined();
});

it.each(['thanks', 'en yakın eczane', 'my dog is sick'])('does not continue with off-topic text: %s', async (text) => {
  expect(await parseConversation('kafe', text)).toMatchObject({ intent: 'out_of_scope' });
});
