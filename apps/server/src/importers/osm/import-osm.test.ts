import { truncate } from 'node:fs/promises';

import { describe, expect, it } from 'vitest';

import { createBoundary, createFileWriter, createNode, createWay, IMPORT_OPTIONS } from '../../../test/import-fixtures';
import { startTestServer } from '../../../test/test-server';
import { importOsm } from './import-osm';

const { pool, guest, createTestPlace, createTestOperator } = await startTestServer();
const writeInputFile = await createFileWriter();

const CAFE = createNode(1, { amenity: 'cafe', name: 'Erguvan', opening_hours: 'Mo 09:00-18:00' });
const PARK = createWay(2, { leisure: 'park', name: 'Lale Parkı' }, 41.01);
const STOPS = [createNode(3, { railway: 'tram_stop', name: 'Çarşı' }, 41.001)];
const AREAS = [
  createBoundary(4, 6, 'Batıkent', [40.98, 29.08, 41.04, 29.12]),
  createBoundary(5, 6, 'Doğukent', [40.98, 29.12, 41.04, 29.16]),
  createBoundary(6, 8, 'Kumluk Mahallesi', [40.998, 29.098, 41.002, 29.102]),
  createNode(7, { place: 'quarter', name: 'Fenerli' }, 41.002),
];

async function importElements(elements, flags = {}) {
  const filePath = await writeInputFile('input.json', { elements });
  const [placesSummary] = await importOsm(pool, [filePath], { ...IMPORT_OPTIONS, ...flags });
  return placesSummary.counts;
}

async function listPlaces() {
  const { rows } = await pool.query('select id from places order by name, lat');
  return Promise.all(rows.map(async ({ id }) => (await guest.get(`/places/${id}`)).body));
}

async function editPlace({ id }, changes) {
  const operator = await createTestOperator();
  const response = await operator.patch(`/staff/places/${id}`).send(changes);
  expect(response.status).toBe(200);
}

it.each([
  ['in one file', [[CAFE, ...STOPS, ...AREAS]]],
  ['places first', [[CAFE], STOPS, AREAS]],
  ['places last', [AREAS, STOPS, [CAFE]]],
])('locates a place and finds its stops when the data sets come %s', async (_description, runs) => {
  for (const elements of runs) {
    await importElements(elements);
  }

  expect(await listPlaces()).toMatchObject([
    {
      district: 'Batıkent',
      neighbourhood: 'Kumluk',
      landmass: 'Asia',
      transit: [{ mode: 'tram', stopName: 'Çarşı', meters: 145 }],
      isArchived: false,
    },
  ]);
});

it('makes a place searchable by its quarter', async () => {
  await importElements([CAFE, PARK, ...AREAS]);

  const { body } = await guest.get('/places?q=fenerli');

  expect(body.items).toMatchObject([{ name: 'Erguvan' }]);
});

it('gives a pier outside every boundary the nearest district', async () => {
  await importElements([{ ...CAFE, lon: 29.078 }, ...AREAS]);

  expect(await listPlaces()).toMatchObject([{ district: 'Batıkent' }]);
});

it('imports an element once when two files hold it', async () => {
  const filePaths = [
    await writeInputFile('first.json', { elements: [CAFE] }),
    await writeInputFile('second.json', `\uFEFF${JSON.stringify({ elements: [CAFE, PARK] })}`),
  ];

  const [{ counts }] = await importOsm(pool, filePaths, IMPORT_OPTIONS);

  expect(counts).toMatchObject({ added: 2, merged: 0 });
});

describe('a repeated import', () => {
  it('changes nothing when the source is the same', async () => {
    const filePath = await writeInputFile('city.json', { elements: [CAFE, PARK, ...STOPS, ...AREAS] });
    await importOsm(pool, [filePath], IMPORT_OPTIONS);
    const placesBefore = await listPlaces();

    const summaries = await importOsm(pool, [filePath], IMPORT_OPTIONS);

    expect(summaries).toMatchObject([2, 1, 4].map((unchanged) => ({ counts: { added: 0, updated: 0, unchanged } })));
    expect(await listPlaces()).toEqual(placesBefore);
  });

  it.each([
    ['is renamed', [createNode(1, { ...CAFE.tags, name: 'Manolya' })]],
    ['gains a better-documented outline', [CAFE, createWay(9, { ...CAFE.tags, wikidata: 'Q1' })]],
    ['is redrawn as another element', [createWay(9, CAFE.tags, 41.0002)]],
  ])('keeps the id of a place that %s', async (_description, elements) => {
    await importElements([CAFE]);
    const [{ id }] = await listPlaces();

    expect(await importElements(elements)).toMatchObject({ added: 0, updated: 1, archived: 0 });
    expect(await listPlaces()).toMatchObject([{ id }]);
  });

  it('keeps the place that staff manage when two merge, and restores the other when they split', async () => {
    const distantCafe = createNode(9, CAFE.tags, 41.01);
    await importElements([CAFE, distantCafe]);
    const [first, second] = await listPlaces();
    await editPlace(second, { features: { menu: true } });

    await importElements([CAFE, { ...distantCafe, lat: 41.0001 }]);
    expect((await listPlaces()).filter(({ isArchived }) => !isArchived)).toMatchObject([{ id: second.id }]);

    await importElements([CAFE, distantCafe]);
    expect(await listPlaces()).toMatchObject([first, second].map(({ id }) => ({ id, isArchived: false })));
  });

  it('archives a place that left the source, and lists it again when it returns', async () => {
    await importElements([CAFE, PARK]);
    const [{ id }] = await listPlaces();

    expect(await importElements([PARK])).toMatchObject({ archived: 1 });
    expect((await listPlaces())[0]).toMatchObject({ id, isArchived: true });

    await importElements([CAFE, PARK]);
    expect((await listPlaces())[0]).toMatchObject({ id, isArchived: false });
  });

  it('keeps a venue that takes reservations listed when it leaves the source', async () => {
    await importElements([CAFE, PARK]);
    await editPlace((await listPlaces())[0], { features: { reservation: true } });

    expect(await importElements([PARK])).toMatchObject({ archived: 0 });
    expect((await listPlaces())[0]).toMatchObject({ name: 'Erguvan', isArchived: false });
  });

  it('leaves a place alone that was not imported', async () => {
    await createTestPlace({ name: 'Akasya' });

    await importElements([CAFE, ...AREAS]);

    expect((await listPlaces())[0]).toMatchObject({ name: 'Akasya', district: 'Kadıköy', isArchived: false });
  });

  it('keeps edited fields and features, and updates the other fields', async () => {
    await importElements([CAFE]);
    await editPlace((await listPlaces())[0], { amenities: ['valet'], features: { menu: true } });

    await importElements([createNode(1, { ...CAFE.tags, name: 'Manolya', internet_access: 'wlan' })]);

    expect(await listPlaces()).toMatchObject([{ name: 'Manolya', amenities: ['valet'], features: { menu: true } }]);
  });

  it('keeps a place archived that an operator archived', async () => {
    await importElements([CAFE]);
    await pool.query(`update places set is_archived = true, edited_fields = '{isArchived}'`);

    await importElements([CAFE]);

    expect(await listPlaces()).toMatchObject([{ isArchived: true }]);
  });

  it('locates a moved place at its edited position', async () => {
    await importElements([CAFE]);
    await pool.query(`update places set lng = 29.14, edited_fields = '{lng}'`);

    await importElements(AREAS);

    expect(await listPlaces()).toMatchObject([{ lng: 29.14, district: 'Doğukent' }]);
  });

  it('keeps the hours of a venue that takes reservations when the source drops them', async () => {
    await importElements([CAFE]);
    await editPlace((await listPlaces())[0], { features: { reservation: true } });

    await importElements([createNode(1, { amenity: 'cafe', name: 'Erguvan' })]);

    expect(await listPlaces()).toMatchObject([{ hours: [{ day: 1, open: '09:00', close: '18:00' }] }]);
  });

  it('does not take a historic station in a file of stops for a new set of places', async () => {
    await importElements([CAFE]);

    await importElements([...STOPS, createNode(9, { railway: 'station', historic: 'yes', name: 'Eski Gar' })]);

    expect(await listPlaces()).toMatchObject([{ name: 'Erguvan', isArchived: false }]);
  });
});

describe('a file that lacks much of the city', () => {
  const cafes = Array.from({ length: 12 }, (_, index) =>
    createNode(100 + index, { ...CAFE.tags, name: `Kafe ${index}` }),
  );

  it('changes nothing, also for later runs', async () => {
    await importElements(cafes);

    await expect(importElements([cafes[0]])).rejects.toThrow('Places: The input looks partial: it lacks 11 of the 12');

    expect(await importElements(STOPS)).toMatchObject({ unchanged: 12, archived: 0 });
  });

  it('is accepted with allowRemovals', async () => {
    await importElements(cafes);

    expect(await importElements([cafes[0]], { allowRemovals: true })).toMatchObject({ archived: 11 });
  });
});

describe('a bad file', () => {
  it.each([
    ['{"elements":[{"type":"node","id":1,', 'The file is truncated or is not UTF-8 JSON'],
    ['', 'The file is truncated or is not UTF-8 JSON'],
    [Buffer.from('{"elements":[],"generator":"Çay"}', 'latin1'), 'The file is truncated or is not UTF-8 JSON'],
    ['<!DOCTYPE html><p>Too many requests</p>', 'The file is HTML or XML'],
    [{ elements: [PARK], remark: 'runtime error: Query timed out' }, 'partial, with the remark "runtime error'],
    [{ type: 'FeatureCollection' }, 'malformed Overpass JSON at elements'],
    [{ elements: [PARK, { ...CAFE, lat: 'north' }] }, 'malformed Overpass JSON at elements.1.lat'],
    [{ elements: [] }, 'The file has no elements that are places, stops or areas'],
  ])('refuses the whole run: %#', async (content, expectedMessage) => {
    const filePaths = [
      await writeInputFile('good.json', { elements: [CAFE] }),
      await writeInputFile('bad.json', content),
    ];

    await expect(importOsm(pool, filePaths, IMPORT_OPTIONS)).rejects.toThrow(expectedMessage);

    expect(await listPlaces()).toEqual([]);
  });

  it('is refused over 500 MB', async () => {
    const filePath = await writeInputFile('sparse.json', '');
    await truncate(filePath, 500_000_001);

    await expect(importOsm(pool, [filePath], IMPORT_OPTIONS)).rejects.toThrow('has 501 MB, over the limit of 500 MB');
  });
});
