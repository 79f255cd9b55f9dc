import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { afterAll } from 'vitest';

import { buildPlaces } from '../src/importers/osm/places/build-places';

export const IMPORT_OPTIONS = { reportProgress: () => undefined };

/** Returns a function that writes a file, as JSON unless it is text or bytes, and resolves to its path. */
export async function createFileWriter() {
  const directory = await mkdtemp(path.join(tmpdir(), 'semt-import-'));
  afterAll(() => rm(directory, { recursive: true }));

  return async (fileName, content) => {
    const filePath = path.join(directory, fileName);
    const isRaw = typeof content === 'string' || Buffer.isBuffer(content);
    await writeFile(filePath, isRaw ? content : JSON.stringify(content));
    return filePath;
  };
}

/** The default position is on the Asian side. 0.001 degrees of latitude are 111 m. */
export function createNode(id, tags, lat = 41, lon = 29.1) {
  return { type: 'node', id, lat, lon, tags };
}

export function createWay(id, tags, lat = 41, lon = 29.1, halfSideDegrees = 0.001) {
  const bounds = {
    minlat: lat - halfSideDegrees,
    minlon: lon - halfSideDegrees,
    maxlat: lat + halfSideDegrees,
    maxlon: lon + halfSideDegrees,
  };
  return { type: 'way', id, bounds, tags };
}

export function createBoundary(id, adminLevel, name, [south, west, north, east]) {
  const geometry = [
    { lat: south, lon: west },
    { lat: south, lon: east },
    { lat: north, lon: east },
    { lat: north, lon: west },
    { lat: south, lon: west },
  ];
  return {
    type: 'relation',
    id,
    members: [{ type: 'way', ref: id, role: 'outer', geometry }],
    tags: { type: 'boundary', boundary: 'administrative', admin_level: String(adminLevel), name },
  };
}

/** Returns the fields of the place that one node with `tags` becomes. */
export function derivePlace(tags) {
  return buildPlaces([createNode(1, { name: 'Erguvan', ...tags })]).records[0]?.fields;
}
