import fc from 'fast-check';
import { beforeEach, describe, expect, it } from 'vitest';

import { listPlaceNames, summarizePlacePages } from '../../../test/place-lists';
import { buildPlaceRecord } from '../../../test/test-records';
import { startTestServer } from '../../../test/test-server';
import { savePlaces } from '../places/place-records.queries';

const { guest, pool, createTestPlace } = await startTestServer();

describe('matching', () => {
  beforeEach(async () => {
    const places = [
      { name: 'Çiya Sofrası', category: 'restaurant', cuisines: ['turkish'] },
      { name: 'Ayasofya', englishName: 'Hagia Sophia', category: 'historic', district: 'Fatih' },
      { name: 'Kapalı Çarşı', aliases: ['Büyük Bedesten'], category: 'bazaar', district: 'Fatih' },
      { name: 'Topkapı Sarayı', category: 'museum', district: 'Fatih', neighbourhood: 'Sultan Ahmet' },
      { name: 'Fincan', neighbourhood: 'Moda' },
      { name: 'Dem', district: 'Beyoğlu' },
      { name: "Ali'nin Teknesi", category: 'restaurant', cuisines: ['seafood'], neighbourhood: 'Moda' },
    ];
    await savePlaces(pool, places.map(buildPlaceRecord));
  });

  it.each([
    ['CIYA', 'Çiya Sofrası'],
    ['ÇİYA', 'Çiya Sofrası'],
    ['ciya sofrasi', 'Çiya Sofrası'],
    ['sofrasi ciya', 'Çiya Sofrası'],
    ['ciya sof', 'Çiya Sofrası'],
    ['ciya kadikoy', 'Çiya Sofrası'],
    ['hagia sophia', 'Ayasofya'],
    ['aya sofya', 'Ayasofya'],
    ['kapalicarsi', 'Kapalı Çarşı'],
    ['bedesten', 'Kapalı Çarşı'],
    ['saray topkapi', 'Topkapı Sarayı'],
    ['topkapi sarayi istanbul', 'Topkapı Sarayı'],
    ['top kapi', 'Topkapı Sarayı'],
    ['alinin', "Ali'nin Teknesi"],
    ['Ali’nin', "Ali'nin Teknesi"],
    ['ali teknesi', "Ali'nin Teknesi"],
  ])('finds a name by %j', async (q, expectedName) => {
    expect(await listPlaceNames(guest, { q })).toEqual([expectedName]);
  });

  it.each([
    ['topkapi sarai', 'Topkapı Sarayı'],
    ['dopkapi', 'Topkapı Sarayı'],
    ['otpkapi', 'Topkapı Sarayı'],
    ['opkapi', 'Topkapı Sarayı'],
    ['topkappi', 'Topkapı Sarayı'],
    ['tpokap', 'Topkapı Sarayı'],
    ['kapalicrasi', 'Kapalı Çarşı'],
    ['hagia sofia', 'Ayasofya'],
    ['dme', 'Dem'],
    ['tem', 'Dem'],
    ['moda kahev', 'Fincan'],
    ['beyolu kafe', 'Dem'],
  ])('tolerates the typo in %j', async (q, expectedName) => {
    expect(await listPlaceNames(guest, { q })).toEqual([expectedName]);
  });

  it.each([
    ['moda kahve', 'Fincan'],
    ['coffee moda', 'Fincan'],
    ["Moda'daki kafeler", 'Fincan'],
    ['cafes in moda', 'Fincan'],
    ["İstanbul'daki müzeler", 'Topkapı Sarayı'],
    ['fatih müzeleri', 'Topkapı Sarayı'],
    ['sultanahmet museums', 'Topkapı Sarayı'],
    ['deniz ürünleri', "Ali'nin Teknesi"],
    ['kadıköy balık', "Ali'nin Teknesi"],
    ['turkish rest', 'Çiya Sofrası'],
  ])('finds an area, category or cuisine by %j', async (q, expectedName) => {
    expect(await listPlaceNames(guest, { q })).toEqual([expectedName]);
  });

  it.each(['%', '_', "'", ':*', '\\', '!zzzz', 'zzzz | ciya', 'ﷺ'.repeat(200)])(
    'treats special characters as text (case %#)',
    async (q) => {
      expect(await listPlaceNames(guest, { q })).toEqual([]);
    },
  );

  it('answers 200 for any text within the limit', async () => {
    const property = fc.asyncProperty(fc.string({ unit: 'grapheme', maxLength: 30 }), async (q) => {
      await guest.get('/places').query({ q }).expect(200);
    });

    await fc.assert(property, { seed: 1, numRuns: 60 });
  });

  it('refuses text over 200 characters', async () => {
    expect(await guest.get('/places').query({ q: 'a'.repeat(201) })).toBeApiError(422, 'invalid_value');
  });

  it('applies filters to matches', async () => {
    expect(await listPlaceNames(guest, { q: 'moda', categories: 'cafe' })).toEqual(['Fincan']);
  });
});

describe('ranking', () => {
  it('ranks a better name match above a more prominent place', async () => {
    await createTestPlace({ name: 'Fincan', neighbourhood: 'Galata', prominenceScore: 40 });
    await createTestPlace({ name: 'Galatasaray Hamamı', prominenceScore: 30 });
    await createTestPlace({ name: 'Galata Kulesi', prominenceScore: 20 });
    await createTestPlace({ name: 'Galata', prominenceScore: 10 });
    await createTestPlace({ name: 'Salata', prominenceScore: 50 });

    expect(await listPlaceNames(guest, { q: 'galata' })).toEqual([
      'Galata',
      'Galata Kulesi',
      'Galatasaray Hamamı',
      'Fincan',
      'Salata',
    ]);
  });

  it('ranks a category word in the name of a place of that category first', async () => {
    await createTestPlace({ name: 'Müze Kafe', prominenceScore: 10 });
    await createTestPlace({ name: 'Pera Müzesi', category: 'museum' });
    await createTestPlace({ name: 'Arter', category: 'museum', prominenceScore: 20 });

    expect(await listPlaceNames(guest, { q: 'müze' })).toEqual(['Pera Müzesi', 'Müze Kafe', 'Arter']);
  });

  it('orders equal matches by prominence, then by distance', async () => {
    await createTestPlace({ name: 'Fincan Far', lat: 41.02 });
    await createTestPlace({ name: 'Fincan Near', lat: 41.01 });
    await createTestPlace({ name: 'Fincan Prominent', lat: 41.03, prominenceScore: 10 });

    expect(await listPlaceNames(guest, { q: 'fincan', lat: 41, lng: 29 })).toEqual([
      'Fincan Prominent',
      'Fincan Near',
      'Fincan Far',
    ]);
  });
});

it.each(['kafe', 'moda sahil kafe'])('pages %s across tiers and prominence scores without a repeat', async (q) => {
  const places = ['Kafe', 'Moda Sahil Kafe', 'Sahil'].flatMap((name) =>
    Array.from({ length: 15 }, (_, prominenceScore) =>
      buildPlaceRecord({ name, prominenceScore, areaNames: ['Moda Sahil'] }),
    ),
  );
  await savePlaces(pool, places);

  expect(await summarizePlacePages(guest, { q })).toEqual({ pageSizes: [20, 20, 5], distinctCount: 45 });
});

it.each(['saray t', 'saray topka', 'saray topkap', 'saray c', 'saray canku', 'saray cankur', 'saray 𠀀𠀁𠀂'])(
  'matches the incomplete name or area in "%s"',
  async (q) => {
    await createTestPlace({ name: 'Topkapı Sarayı', aliases: ['𠀀𠀁𠀂𠀃𠀄𠀅'], areaNames: ['Cankurtaran'] });

    expect(await listPlaceNames(guest, { q })).toEqual(['Topkapı Sarayı']);
  },
);

it('finds a renamed place by its new name only', async () => {
  const place = await createTestPlace({ name: 'Fincan' });
  await savePlaces(pool, [{ ...place, name: 'Cezve' }]);

  expect(await listPlaceNames(guest, { q: 'cezve' })).toEqual(['Cezve']);
  expect(await listPlaceNames(guest, { q: 'fincan' })).toEqual([]);
});
