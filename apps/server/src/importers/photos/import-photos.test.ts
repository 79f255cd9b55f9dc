import sharp from 'sharp';
import { beforeEach, expect, it, vi } from 'vitest';

import { createFileWriter, createNode, createWay, IMPORT_OPTIONS } from '../../../test/import-fixtures';
import { startTestServer } from '../../../test/test-server';
import { importOsm } from '../osm/import-osm';
import { importPhotos } from './import-photos';

const { pool, guest, dependencies, photoStore } = await startTestServer();
const writeInputFile = await createFileWriter();

const MUSEUM = { tourism: 'museum', name: 'Erguvan Müzesi' };
const ROW = 'museum.jpg,way/2,Deniz Ak,CC BY 4.0,https://example.com/museum';

const image = await sharp({ create: { width: 80, height: 60, channels: 3, background: 'teal' } })
  .jpeg()
  .toBuffer();
await writeInputFile('museum.jpg', image);
await writeInputFile('garden.jpg', image);
await writeInputFile('truncated.jpg', image.subarray(0, 200));
const placesPath = await writeInputFile('places.json', { elements: [createNode(1, MUSEUM), createWay(2, MUSEUM)] });

async function importRows(rows) {
  const listPath = await writeInputFile('photos.csv', ['file,osm_id,author,licence,source_url', ...rows].join('\n'));
  const [summary] = await importPhotos(dependencies, listPath, IMPORT_OPTIONS);
  return summary;
}

async function getCoverPhoto() {
  return (await guest.get('/places')).body.items[0].coverPhoto;
}

beforeEach(() => importOsm(pool, [placesPath], IMPORT_OPTIONS));

it('gives the place of any merged element a cover photo with a thumbnail and a credit', async () => {
  await importRows([ROW]);

  const { credit, thumbnailUrl } = await getCoverPhoto();
  expect(credit).toEqual({ author: 'Deniz Ak', licence: 'CC BY 4.0', sourceUrl: 'https://example.com/museum' });
  expect((await guest.get(thumbnailUrl)).status).toBe(200);
});

it('adds nothing on a repeat', async () => {
  await importRows([ROW]);

  expect((await importRows([ROW])).counts).toEqual({ added: 0, updated: 0, unchanged: 1 });
});

it('applies a corrected credit', async () => {
  await importRows([ROW]);

  const { counts } = await importRows(['museum.jpg,way/2,Ece Su,,']);

  expect(counts).toEqual({ added: 0, updated: 1, unchanged: 0 });
  expect((await getCoverPhoto()).credit).toEqual({ author: 'Ece Su', licence: null, sourceUrl: null });
});

it('raises the prominence of a place once, and a later import of places agrees', async () => {
  await importRows([ROW, 'garden.jpg,node/1,Ece Su,,']);
  await importRows([ROW]);

  const [{ counts }] = await importOsm(pool, [placesPath], IMPORT_OPTIONS);

  expect(counts).toMatchObject({ updated: 0 });
  expect((await pool.query('select prominence_score from places')).rows).toEqual([{ prominence_score: 80 }]);
});

it('skips the photo of an unknown place', async () => {
  expect(await importRows([ROW, 'garden.jpg,node/99,Ece Su,,'])).toMatchObject({
    counts: { added: 1 },
    skipped: [{ cause: 'osm_id node/99 is not an imported place' }],
  });
});

it.each([
  ['missing.jpg,way/2,Ece Su,,', 'missing.jpg: The file does not exist'],
  ['truncated.jpg,way/2,Ece Su,,', 'truncated.jpg: file cannot be decoded'],
  ['../garden.jpg,way/2,Ece Su,,', "Row 3: file must be inside the list's directory"],
  ['garden.jpg,2,Ece Su,,', 'Row 3: osm_id must have the form way/123, received "2"'],
  ['garden.jpg,way/2,,,', 'Row 3: author must not be empty'],
  ['garden.jpg,way/2,Ece Su,,javascript:void(0)', 'Row 3: source_url must be an http(s) URL'],
  ['garden.jpg,way/2,Ec', 'The file is truncated in row 3'],
])('stores no photo when the list has the row %s', async (row, expectedMessage) => {
  await expect(importRows([ROW, row])).rejects.toThrow(expectedMessage);

  expect(await getCoverPhoto()).toBeNull();
});

it('names the settings when the storage fails', async () => {
  vi.spyOn(photoStore, 'writeFile').mockRejectedValue(new Error('EACCES'));

  await expect(importRows([ROW])).rejects.toThrow('Photo storage is unavailable. Check PHOTO_DIRECTORY');
});
