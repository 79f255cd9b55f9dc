import { expect, it } from 'vitest';

import { createFileWriter, IMPORT_OPTIONS } from '../../../test/import-fixtures';
import { startTestServer } from '../../../test/test-server';
import { listStops, replaceStops } from '../../features/geography/stops.queries';
import { importBusStops } from './import-bus-stops';

const { pool, guest, createTestPlace } = await startTestServer();
const writeInputFile = await createFileWriter();

const HEADER = 'stop_code;stop_name;stop_lat;stop_lon;location_type';
const ROW = '100001;IHLAMUR CADDESİ;41.001;29.1;0';
const MANY_ROWS = Array.from({ length: 12 }, (_, index) => `1;DURAK;41.0${10 + index};29.1;0`);

async function importRows(rows) {
  const filePath = await writeInputFile('stops.csv', [HEADER, ...rows].join('\r\n'));
  const [summary] = await importBusStops(pool, filePath, IMPORT_OPTIONS);
  return summary;
}

it('adds bus and metrobus stops, with readable names, beside the rail stops of a place', async () => {
  const place = await createTestPlace({ lat: 41, lng: 29.1 });
  await replaceStops(pool, 'osm', [{ mode: 'metro', name: 'Çarşı', lat: 41.003, lng: 29.1 }]);

  await importRows([ROW, '900001;PROF.DR.ALİ IŞIK;41.002;29.1;0']);

  expect((await guest.get(`/places/${place.id}`)).body.transit).toEqual([
    { mode: 'bus', stopName: 'Ihlamur Caddesi', meters: 145 },
    { mode: 'metrobus', stopName: 'Prof. Dr. Ali Işık', meters: 289 },
    { mode: 'metro', stopName: 'Çarşı', meters: 434 },
  ]);
});

it.each(['41.0123456', '41,0123456', '410.123.456.000.000', '4.101.234.560.000'])(
  'reads the latitude %s',
  async (lat) => {
    await importRows([`1;DURAK;${lat};291.000.000;0`]);

    expect(await listStops(pool, 'iett')).toEqual([{ mode: 'bus', name: 'Durak', lat: 41.0123456, lng: 29.1 }]);
  },
);

it('skips corrupt rows by cause and merges stops at one position', async () => {
  const summary = await importRows([ROW, ROW, '2;A;4,10E+14;2,91E+14;0', '3;;41.02;29.1;0', '4;GİRİŞ;41.03;29.1;2']);

  expect(summary).toMatchObject({
    counts: { added: 1, merged: 1 },
    skipped: [
      { cause: 'stop_lat and stop_lon are not a position in Istanbul' },
      { cause: 'stop_name is empty' },
      { cause: 'entrance or other part of a station' },
    ],
  });
});

it('reports the changes of a repeated import', async () => {
  await importRows([ROW, '2;ESKİ AD;41.02;29.1;0', '3;KALKAN;41.03;29.1;0']);

  const { counts } = await importRows([ROW, '2;YENİ AD;41.02;29.1;0']);

  expect(counts).toEqual({ added: 0, updated: 1, unchanged: 1, removed: 1, merged: 0 });
});

it.each([
  [[], 'The file has no rows below its header'],
  [[...MANY_ROWS, '2;DURAK;41.05;29.1'], 'The file is truncated in row 14'],
  [['1;DURAK;29.1;41.001;0'], '1 of 1 rows are malformed, first row 2: stop_lat and stop_lon are not a position'],
  [[ROW], 'Bus stops: The input looks partial: it lacks 11 of the 12'],
])('refuses a bad file and keeps the stored stops: %#', async (rows, expectedMessage) => {
  await importRows(MANY_ROWS);

  await expect(importRows(rows)).rejects.toThrow(expectedMessage);

  expect(await listStops(pool, 'iett')).toHaveLength(12);
});
