import { expect, it } from 'vitest';

import { askAssistant } from '../../../test/test-assistant';
import { startTestServer } from '../../../test/test-server';

const { createTestPlace, createTestUser } = await startTestServer();

it('leaves out a place after "Not for me"', async () => {
  const user = await createTestUser();
  await createTestPlace({ name: 'First', tags: ['quiet', 'work_friendly'], prominenceScore: 10 });
  await createTestPlace({ name: 'Second', tags: ['quiet', 'work_friendly'] });
  const { cards, criteria } = await askAssistant(user, 'quiet café to work');

  await user.put(`/me/disliked-places/${cards[0].place.id}`);

  expect(await askAssistant(user, 'quiet café to work', { previousCriteria: criteria })).toMatchObject({
    names: ['Second'],
  });
});

it('saves a typed dislike and applies it, even to the only match', async () => {
  const user = await createTestUser();
  await createTestPlace({ tags: ['lively'] });

  const answer = await askAssistant(user, 'kalabalık sevmiyorum');

  expect(answer).toMatchObject({
    intent: 'add_dislike',
    message: 'Got it. I’ll leave “Lively” out of my suggestions.',
    cards: [],
  });
  expect(await askAssistant(user, 'cafe')).toMatchObject({ cards: [] });
});

it.each([
  ['öğleden sonra Balat rotası', { date: null, start: '14:00' }],
  ['a café for tomorrow', null],
])('returns a schedule only for a route request: %s', async (text, expected) => {
  const { schedule } = await askAssistant(await createTestUser(), text);

  expect(schedule).toEqual(expected);
});

it('reports only the dislikes that are new, for Undo', async () => {
  const user = await createTestUser();
  await user.put('/me/disliked-tags/category:bar');

  const { addedDislikedTags } = await askAssistant(user, 'I hate bars and museums');

  expect(addedDislikedTags).toEqual(['category:museum']);
});

it.each([
  ['category:bar', 'a bar'],
  ['area:kadikoy', 'somewhere in Kadıköy'],
])('overrides the dislike %s for the request "%s"', async (dislikedTag, text) => {
  const user = await createTestUser();
  await createTestPlace({ name: 'Liman', category: 'bar' });
  await user.put(`/me/disliked-tags/${dislikedTag}`);

  expect(await askAssistant(user, text)).toMatchObject({ names: ['Liman'] });
});

it('adds the dislikes in the body to the stored ones', async () => {
  const user = await createTestUser();
  const cafe = await createTestPlace();
  await createTestPlace({ category: 'bar' });
  await createTestPlace({ category: 'museum' });
  await createTestPlace({ name: 'Koru', category: 'park' });
  await user.put('/me/disliked-tags/category:museum');

  const { names } = await askAssistant(user, 'surprise me', {
    dislikedPlaceIds: [cafe.id],
    dislikedTags: ['category:bar'],
  });

  expect(names).toEqual(['Koru']);
});

it.each(['tr', 'en'])('answers off-topic text with example requests that it understands, in %s', async (locale) => {
  const user = await createTestUser({ locale });
  await createTestPlace();

  const { cards, exampleRequests } = await askAssistant(user, 'will it rain tomorrow?');
  const answers = await Promise.all(exampleRequests.map((text) => askAssistant(user, text)));

  expect(cards).toEqual([]);
  expect(answers.map(({ intent }) => intent)).toEqual(['recommend', 'recommend', 'plan_route']);
});

it.each([
  [2000, 200],
  [2001, 422],
])('answers a text of %i characters with %i', async (length, expectedStatus) => {
  const user = await createTestUser();

  const response = await user.post('/assistant').send({ text: 'cafe near '.padEnd(length, 'xy') });

  expect(response.status).toBe(expectedStatus);
});

it('refuses the 61st request in a minute', async () => {
  const user = await createTestUser();
  await Promise.all(Array.from({ length: 60 }, () => askAssistant(user, 'hello')));

  const response = await user.post('/assistant').send({ text: 'hello' });

  expect(response).toBeApiError(429, 'rate_limited');
});
