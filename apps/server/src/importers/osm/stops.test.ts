import { expect, it } from 'vitest';

import { createNode } from '../../../test/import-fixtures';
import { convertStop } from './stops';

function convertTags(tags) {
  return convertStop(createNode(1, { name: 'Erguvan', ...tags }));
}

it.each([
  [{ railway: 'station', station: 'subway', train: 'yes', name: 'Üsküdar' }, 'metro', 'Üsküdar'],
  [{ railway: 'station', station: 'funicular' }, 'funicular', 'Erguvan'],
  [{ railway: 'tram_stop' }, 'tram', 'Erguvan'],
  [{ railway: 'station', network: 'Marmaray' }, 'marmaray', 'Erguvan'],
  [{ railway: 'station', train: 'yes', name: 'Sirkeci' }, 'marmaray', 'Sirkeci'],
  [{ railway: 'stop', train: 'yes', name: 'Kazlı Çeşmee' }, 'marmaray', 'Kazlıçeşme'],
  [{ amenity: 'ferry_terminal', name: 'İDO Erguvan Deniz Otobüsü İskelesi' }, 'ferry', 'Erguvan'],
])('converts %j', (tags, expectedMode, expectedName) => {
  expect(convertTags(tags)).toEqual({ mode: expectedMode, name: expectedName, lat: 41, lng: 29.1 });
});

it.each([
  [{ railway: 'station', train: 'yes' }, 'on another railway'],
  [{ railway: 'construction', station: 'subway' }, 'not a stop in service'],
  [{ railway: 'tram_stop', disused: 'yes' }, 'not a stop in service'],
  [{ amenity: 'ferry_terminal', name: 'Şehir Hatları' }, 'no name'],
])('skips %j', (tags, expectedCause) => {
  expect(convertTags(tags)).toEqual({ cause: expectedCause });
});
