import { expect, it } from 'vitest';

import { createNode, createWay } from '../../../../test/import-fixtures';
import { buildPlaces } from './build-places';

const CAFE = { amenity: 'cafe', name: 'Erguvan' };
const BRANCH = { ...CAFE, brand: 'Erguvan' };
const WALL = { historic: 'citywalls', name: 'Erguvan Surları', wikidata: 'Q1' };

it('takes the hours from the point and the extent from the outline', () => {
  const { records, mergedCount } = buildPlaces([
    createNode(1, { tourism: 'museum', name: 'Erguvan Sarayi', wikidata: 'Q1', opening_hours: 'Mo 09:00-18:00' }),
    createWay(2, { historic: 'castle', name: 'Erguvan Sarayı', wikidata: 'Q1', old_name: 'Yeni Saray' }, 41.002),
  ]);

  expect(mergedCount).toBe(1);
  expect(records).toMatchObject([
    {
      osmIds: ['node/1', 'way/2'],
      fields: {
        category: 'museum',
        name: 'Erguvan Sarayı',
        aliases: ['Yeni Saray'],
        hours: [{ day: 1, open: '09:00', close: '18:00' }],
        lat: 41.002,
        radiusMeters: 111,
      },
    },
  ]);
});

it.each([
  ['one venue name 90 m apart', CAFE, { ...CAFE, name: 'ERGUVAN' }, 0.0008, 1],
  ['one venue name 110 m apart', CAFE, CAFE, 0.001, 2],
  ['one branch mapped twice', BRANCH, BRANCH, 0.0001, 1],
  ['two branches 55 m apart', BRANCH, BRANCH, 0.0005, 2],
  ['a café and the park that it is named after', CAFE, { leisure: 'park', name: 'Erguvan' }, 0, 2],
  ['two sections of a wall 2 km apart', WALL, WALL, 0.018, 1],
  ['one Wikidata item under two names 2 km apart', WALL, { ...WALL, name: 'Lale Kapısı' }, 0.018, 2],
  ['one name with two Wikidata items', WALL, { ...WALL, wikidata: 'Q2' }, 0, 2],
  ['a sight and its English name', { ...WALL, 'name:en': 'Red Wall' }, { historic: 'yes', name: 'Red Wall' }, 0.001, 1],
])('counts the places in %s', (_description, firstTags, secondTags, latOffset, expectedCount) => {
  const { records } = buildPlaces([createNode(1, firstTags), createNode(2, secondTags, 41 + latOffset)]);

  expect(records).toHaveLength(expectedCount);
});
