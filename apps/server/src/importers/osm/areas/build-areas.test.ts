import { expect, it } from 'vitest';

import { createBoundary, createNode } from '../../../../test/import-fixtures';
import { createAreaLocator } from '../../../features/geography/area-locator';
import { renameHomonyms } from './area-names';
import { buildAreas } from './build-areas';

const WEST_DISTRICT = createBoundary(1, 6, 'Batıkent', [40.98, 29.08, 41.04, 29.12]);
const EAST_DISTRICT = createBoundary(2, 6, 'Doğukent', [40.98, 29.12, 41.04, 29.16]);
const WEST_BOX = [40.998, 29.098, 41.002, 29.102];
const EAST_BOX = [40.998, 29.138, 41.002, 29.142];

function listAreaNames(areas, lat, lng = 29.1) {
  return createAreaLocator(areas)({ lat, lng }).localAreas.map(({ name }) => name);
}

it.each([
  ['Erguvan Mahallesi', 'Erguvan', ['Erguvan']],
  ['Erguvan Merkez Mahallesi', 'Erguvan', ['Erguvan Merkez']],
  ['Kumluk (Erguvan) Mahallesi', 'Erguvan', ['Kumluk', 'Kumluk (Erguvan)']],
])('names the neighbourhood %s', (sourceName, expectedName, expectedAliases) => {
  const { records } = buildAreas([WEST_DISTRICT, createBoundary(3, 8, sourceName, WEST_BOX)], []);

  expect(records[1]).toMatchObject({ name: expectedName, aliases: expectedAliases, district: 'Batıkent' });
});

it('takes the spelling and the centre of a neighbourhood from its square', () => {
  const neighbourhood = createBoundary(3, 8, 'Lale Bahçe Mahallesi', WEST_BOX);
  const square = createNode(4, { place: 'square', name: 'Lalebahçe Meydanı' }, 41.001);

  const { records, mergedCount } = buildAreas([WEST_DISTRICT, neighbourhood, square], []);

  expect(records[1]).toMatchObject({ name: 'Lalebahçe', kind: 'neighbourhood', lat: 41.001 });
  expect(mergedCount).toBe(1);
});

it('centres a neighbourhood without a square on its pier', () => {
  const pier = { mode: 'ferry', name: 'Erguvan', lat: 41.005, lng: 29.1 };

  const { records } = buildAreas([WEST_DISTRICT, createBoundary(3, 8, 'Erguvan Mahallesi', WEST_BOX)], [pier]);

  expect(records[1]).toMatchObject({ lat: 41.005, lng: 29.1 });
});

it('gives a quarter without a boundary a radius of 500 m', () => {
  const { records } = buildAreas([WEST_DISTRICT, createNode(3, { place: 'quarter', name: 'Erguvan' })], []);

  expect(listAreaNames(records, 41.004)).toEqual(['Erguvan']);
  expect(listAreaNames(records, 41.005)).toEqual([]);
});

it('extends an area around a nearby stop of the same name, but not around a distant one', () => {
  const stops = [41.01, 41.03].map((lat) => ({ mode: 'metro', name: 'Erguvan', lat, lng: 29.1 }));

  const { records } = buildAreas([WEST_DISTRICT, createBoundary(3, 8, 'Erguvan Mahallesi', WEST_BOX)], stops);

  expect(listAreaNames(records, 41.012)).toEqual(['Erguvan']);
  expect(listAreaNames(records, 41.03)).toEqual([]);
});

it('makes an island an area that covers no other island', () => {
  const district = createBoundary(1, 6, 'Adalar', [40.83, 29.07, 40.89, 29.14]);

  const { records } = buildAreas([district, createNode(2, { place: 'locality', name: 'Büyükada' }, 40.855, 29.12)], []);

  expect(listAreaNames(records, 40.874, 29.128)).toEqual(['Büyükada']);
  expect(listAreaNames(records, 40.877, 29.099)).toEqual([]);
});

it('skips a locality that names no area', () => {
  const { skipped } = buildAreas([WEST_DISTRICT, createNode(3, { place: 'locality', name: 'Lale Sırtı' })], []);

  expect(skipped).toEqual([{ cause: 'square or locality that names no area' }]);
});

it('leaves the plain name to the homonym with most places', () => {
  const homonyms = [createBoundary(3, 8, 'Erguvan', WEST_BOX), createBoundary(4, 8, 'Erguvan', EAST_BOX)];
  const { records } = buildAreas([WEST_DISTRICT, EAST_DISTRICT, ...homonyms], []);

  const areas = renameHomonyms(records, [{ lat: 41, lng: 29.14 }]);

  expect(listAreaNames(areas, 41, 29.14)).toEqual(['Erguvan']);
  expect(listAreaNames(areas, 41, 29.1)).toEqual(['Erguvan (Batıkent)']);
});

it('leaves a district its name', () => {
  const { records } = buildAreas([WEST_DISTRICT, EAST_DISTRICT, createBoundary(3, 8, 'Doğukent', WEST_BOX)], []);

  expect(listAreaNames(renameHomonyms(records, [{ lat: 41, lng: 29.1 }]), 41)).toEqual(['Doğukent (Batıkent)']);
});

it.each([
  ['has no geometry', undefined],
  ['is not closed', WEST_DISTRICT.members[0].geometry.slice(0, -1)],
])('refuses a boundary that %s', (_description, geometry) => {
  const district = { ...WEST_DISTRICT, members: [{ type: 'way', ref: 1, role: 'outer', geometry }] };

  expect(() => buildAreas([district], [])).toThrow('relation/1: The boundary is incomplete');
});
