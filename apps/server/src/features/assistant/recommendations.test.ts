import { assistantAnswerSchema } from '@semt/domain';
import { expect, it } from 'vitest';

import { askAssistant, getPositionAt } from '../../../test/test-assistant';
import { buildPlaceRecord, createDailyHours } from '../../../test/test-records';
import { createTestReview } from '../../../test/test-reviews';
import { startTestServer } from '../../../test/test-server';
import { replaceAreas } from '../geography/areas.queries';
import { replaceStops } from '../geography/stops.queries';
import { savePlaces } from '../places/place-records.queries';

const { createTestPlace, createTestUser, pool } = await startTestServer();

async function askAsNewUser(text, body = {}) {
  return askAssistant(await createTestUser(), text, body);
}

it('ranks by the request before taste, and labels what is unconfirmed', async () => {
  await createTestPlace({ name: 'Sessiz', tags: ['quiet'], amenities: ['wifi'] });
  await createTestPlace({ name: 'Manzara', tags: ['view', 'artsy', 'local'] });
  await createTestPlace({ name: 'Koru', category: 'park', tags: ['quiet'] });

  const answer = await askAsNewUser('quiet cafe with wifi', { tasteTags: ['view', 'artsy', 'local'] });

  expect(assistantAnswerSchema.parse(answer)).toMatchObject({
    message: 'The best matches come first. For the rest, I couldn’t confirm “Quiet, Wi-Fi”.',
    criteria: { categories: ['cafe'], tags: ['quiet'], amenities: ['wifi'] },
    cards: [
      { place: { name: 'Sessiz' }, reason: 'Quiet, has Wi-Fi', unconfirmedLabels: [] },
      { place: { name: 'Manzara' }, reason: 'Artsy, local spot, great view', unconfirmedLabels: ['Quiet', 'Wi-Fi'] },
    ],
  });
});

it('says in Turkish that nothing matches fully', async () => {
  await createTestPlace();

  const { message } = await askAssistant(await createTestUser({ locale: 'tr' }), 'otoparklı kafe');

  expect(message).toBe('Tam uyan bir yer bulamadım; en çok uyanlar bunlar ama “Otopark” bilgisi eksik.');
});

it('never relaxes wheelchair access', async () => {
  await createTestPlace();

  expect(await askAsNewUser('step-free cafe')).toMatchObject({
    cards: [],
    message: expect.stringContaining('wheelchair'),
  });
});

it('never relaxes an exclusion', async () => {
  await createTestPlace({ category: 'restaurant', cuisines: ['kebab'] });

  expect(await askAsNewUser('dinner, no kebab')).toMatchObject({ cards: [], addedDislikedTags: [] });
});

it('offers only restaurants of the requested cuisine', async () => {
  await createTestPlace({ name: 'Lüfer', category: 'restaurant', cuisines: ['seafood'] });
  await createTestPlace({ name: 'Ocak', category: 'restaurant', cuisines: ['kebab'] });

  expect(await askAsNewUser('fish restaurant')).toMatchObject({ names: ['Lüfer'] });
});

it('finds the best match by fact, taste, rating and distance among 400 places of one cuisine', async () => {
  const kebab = { category: 'restaurant', cuisines: ['kebab'] };
  await savePlaces(
    pool,
    Array.from({ length: 400 }, () => buildPlaceRecord({ ...kebab, prominenceScore: 10 })),
  );
  await createTestPlace({ ...kebab, name: 'Valeli', amenities: ['valet'] });
  await createTestPlace({ ...kebab, name: 'Teras', tags: ['view'] });
  await createTestPlace({ ...kebab, name: 'Komşu', ...getPositionAt(5000) });
  await createTestReview(await createTestUser(), await createTestPlace({ ...kebab, name: 'Sevilen' }), { stars: 5 });

  const answers = [
    await askAsNewUser('kebab with valet'),
    await askAsNewUser('kebab', { tasteTags: ['view'] }),
    await askAsNewUser('kebab'),
    await askAsNewUser('kebab', getPositionAt(5000)),
  ];

  expect(answers.map(({ names }) => names[0])).toEqual(['Valeli', 'Teras', 'Sevilen', 'Komşu']);
});

it('prefers a place whose name states the speciality', async () => {
  await createTestPlace({ name: 'Ünlü Pastane', category: 'dessert', prominenceScore: 50 });
  await createTestPlace({ name: 'Antep Baklavacısı', category: 'dessert' });

  expect(await askAsNewUser('baklava')).toMatchObject({ names: ['Antep Baklavacısı', 'Ünlü Pastane'] });
});

it('says so when no name states the speciality', async () => {
  await createTestPlace({ name: 'Ünlü Pastane', category: 'dessert' });

  expect(await askAsNewUser('baklava')).toMatchObject({
    message: 'I couldn’t confirm a place for exactly that, so here are similar ones.',
  });
});

it('keeps to the requested shore', async () => {
  await createTestPlace({ name: 'Asian' });
  await createTestPlace({ name: 'European', landmass: 'Europe', prominenceScore: 50 });

  expect(await askAsNewUser('cafe on the Asian side')).toMatchObject({ names: ['Asian'] });
});

it.each([
  ['the quarter with the pier', {}, 'In the quarter'],
  ['the district, for a user near it', getPositionAt(9000), 'In the district'],
])('reads the name of both a district and a quarter as %s', async (_description, position, expectedName) => {
  await createTestPlace({ name: 'In the quarter', neighbourhood: 'Arnavutköy (Kadıköy)' });
  await createTestPlace({ name: 'In the district', district: 'Arnavutköy', ...getPositionAt(10_000) });
  await replaceStops(pool, 'osm', [{ mode: 'ferry', name: 'Arnavutköy', ...getPositionAt(100) }]);
  await replaceAreas(pool, [
    { name: 'Arnavutköy', kind: 'district', district: 'Arnavutköy', ...getPositionAt(10_000) },
    {
      name: 'Arnavutköy (Kadıköy)',
      aliases: ['Arnavutköy'],
      kind: 'quarter',
      district: 'Kadıköy',
      ...getPositionAt(0),
    },
  ]);

  expect(await askAsNewUser('cafe in Arnavutköy', position)).toMatchObject({ names: [expectedName] });
});

it('locates a well-known quarter that no import describes by the place named after it', async () => {
  await createTestPlace({ name: 'Çamlıca Tepesi', category: 'viewpoint' });
  await createTestPlace({ name: 'Near' });
  await createTestPlace({ name: 'Far', ...getPositionAt(5000) });

  expect(await askAsNewUser('cafe in Çamlıca')).toMatchObject({ names: ['Near'] });
});

it('ranks late hours first and early closing last when asked for a late night', async () => {
  await createTestPlace({ name: 'Early', hours: createDailyHours('09:00', '22:00'), prominenceScore: 50 });
  await createTestPlace({ name: 'Unknown', prominenceScore: 20 });
  await createTestPlace({ name: 'Late', hours: createDailyHours('18:00', '01:00') });

  expect(await askAsNewUser('late night cafe')).toMatchObject({
    names: ['Late', 'Unknown', 'Early'],
    cards: [{ unconfirmedLabels: [] }, { unconfirmedLabels: ['Open late'] }, { unconfirmedLabels: ['Open late'] }],
  });
});

it.each(['dinner', 'akşam yemeği'])('ranks a restaurant that closes in the afternoon last for "%s"', async (text) => {
  const hours = createDailyHours('08:00', '15:00');
  await createTestPlace({ name: 'Closes early', category: 'restaurant', hours, prominenceScore: 50 });
  await createTestPlace({ name: 'Hours unknown', category: 'restaurant' });

  expect(await askAsNewUser(text)).toMatchObject({ names: ['Hours unknown', 'Closes early'] });
});

it('ranks a venue that takes reservations first when asked for a table', async () => {
  await createTestPlace({ name: 'Walk-in', prominenceScore: 50 });
  const features = { menu: false, reservation: true, occupancy: false };
  await createTestPlace({ name: 'Bookable', features, hours: createDailyHours('09:00', '22:00') });

  expect(await askAsNewUser('a table for four in Kadıköy')).toMatchObject({ names: ['Bookable', 'Walk-in'] });
});

it('leaves out closed places when asked for open ones, and puts unknown hours last', async () => {
  await createTestPlace({ name: 'Unknown', prominenceScore: 50 });
  await createTestPlace({ name: 'Open', hours: createDailyHours('09:00', '18:00') });
  await createTestPlace({ name: 'Closed', hours: createDailyHours('18:00', '23:00') });

  expect(await askAsNewUser('cafe open now')).toMatchObject({ names: ['Open', 'Unknown'] });
});

it('knows an area as soon as it is imported', async () => {
  await createTestPlace({ name: 'Inside', neighbourhood: 'Rasimpaşa' });
  await createTestPlace({ name: 'Outside' });
  await askAsNewUser("Rasimpaşa'da kafe");
  await replaceAreas(pool, [{ name: 'Rasimpaşa', kind: 'neighbourhood', district: 'Kadıköy', ...getPositionAt(0) }]);

  expect(await askAsNewUser("Rasimpaşa'da kafe")).toMatchObject({ criteria: { area: 'Rasimpaşa' }, names: ['Inside'] });
});

it('says how far it widened an area', async () => {
  await createTestPlace({ neighbourhood: 'Moda' });
  await createTestPlace({ name: 'Oyuncak', category: 'museum', ...getPositionAt(2500) });

  expect(await askAsNewUser('museum in Moda')).toMatchObject({
    names: ['Oyuncak'],
    message: 'I found none right around Moda, so I widened the search to 3 km. Here’s what I picked for you.',
  });
});

it('searches around a named place', async () => {
  await createTestPlace({ name: 'Süreyya Operası', category: 'historic', ...getPositionAt(5000) });
  await createTestPlace({ name: 'Beside', ...getPositionAt(5100) });
  await createTestPlace({ name: 'Distant' });

  expect(await askAsNewUser('Süreyya Operası yakınında kafe')).toMatchObject({ names: ['Beside'] });
});

it('lists nearby places by distance, on the same shore', async () => {
  await createTestPlace({ name: 'Second', prominenceScore: 50, ...getPositionAt(700) });
  await createTestPlace({ name: 'First', ...getPositionAt(100) });
  await createTestPlace({ name: 'Across', landmass: 'Europe', ...getPositionAt(300) });

  expect(await askAsNewUser('cafe near me', getPositionAt(0))).toMatchObject({ names: ['First', 'Second'] });
});

it('says that it cannot sort by distance for a user in Berlin', async () => {
  await createTestPlace();

  const { message } = await askAsNewUser('cafe near me', { lat: 52.52, lng: 13.4 });

  expect(message).toContain('I can’t see your location');
});

it('shows five cards with one branch of a chain, and the rest on "more"', async () => {
  for (const [index, name] of ['Zincir', 'Zincir', 'Ada', 'Bulut', 'Çınar', 'Defne', 'Erik'].entries()) {
    await createTestPlace({ name, prominenceScore: 20 - index });
  }

  const first = await askAsNewUser('cafe');
  const second = await askAsNewUser('more', { previousCriteria: first.criteria });

  expect([first.names, second.names]).toEqual([
    ['Zincir', 'Ada', 'Bulut', 'Çınar', 'Defne'],
    ['Erik', 'Zincir'],
  ]);
});

it('suits a vague request to favourites and reviews', async () => {
  const user = await createTestUser();
  const museum = await createTestPlace({ name: 'Ünlü', category: 'museum', prominenceScore: 90 });
  const bar = await createTestPlace({ name: 'Sevilen', category: 'bar', prominenceScore: 2 });
  await createTestPlace({ name: 'Benzer', category: 'bar' });
  const before = await askAssistant(user, 'where should I go?');

  await user.put(`/me/favourites/${bar.id}`);
  await createTestReview(user, museum, { stars: 1 });
  const after = await askAssistant(user, 'where should I go?');

  expect([before.names, after.names]).toEqual([
    ['Ünlü', 'Sevilen', 'Benzer'],
    ['Sevilen', 'Benzer', 'Ünlü'],
  ]);
});
