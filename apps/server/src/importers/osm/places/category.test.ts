import { expect, it } from 'vitest';

import { createNode, derivePlace } from '../../../../test/import-fixtures';
import { convertCandidate } from './candidates';

it.each([
  ['cafe', { amenity: 'cafe' }],
  ['cafe', { amenity: 'cafe', historic: 'building' }],
  ['cafe', { shop: 'bakery', name: 'Erguvan Simit Evi' }],
  ['restaurant', { amenity: 'fast_food;bicycle_rental' }],
  ['restaurant', { amenity: 'cafe', name: 'Erguvan Kebap Salonu' }],
  ['restaurant', { amenity: 'bar', name: 'Erguvan Meyhanesi' }],
  ['bar', { amenity: 'pub' }],
  ['dessert', { shop: 'pastry' }],
  ['dessert', { amenity: 'restaurant', name: 'Erguvan Muhallebicisi' }],
  ['museum', { tourism: 'museum', historic: 'castle' }],
  ['gallery', { tourism: 'museum', name: 'Erguvan Sanat Galerisi' }],
  ['historic', { leisure: 'park', name: 'Erguvan Sarayı' }],
  ['historic', { amenity: 'place_of_worship', wikidata: 'Q1' }],
  ['historic', { tourism: 'attraction', name: 'Erguvan Kulesi' }],
  ['historic', { historic: 'memorial', name: 'Erguvan Anıtı', wikidata: 'Q1' }],
  ['park', { leisure: 'park', name: 'Erguvan Sarayı Parkı' }],
  ['park', { leisure: 'garden' }],
  ['beach', { natural: 'beach' }],
  ['viewpoint', { tourism: 'attraction', name: 'Erguvan Seyir Terası' }],
  ['bazaar', { amenity: 'marketplace', name: 'Erguvan Çarşısı' }],
])('gives category %s to %j', (expectedCategory, tags) => {
  expect(derivePlace(tags).category).toBe(expectedCategory);
});

it.each([
  ['no name', { amenity: 'cafe', name: '?' }],
  ['closed', { tourism: 'museum', opening_hours: 'closed' }],
  ['not open to the public', { historic: 'manor', access: 'private' }],
  ['not open to the public', { amenity: 'cafe', name: 'Fakülte Kantini' }],
  ['not open to the public', { amenity: 'restaurant', name: 'Erguvan Polis Evi' }],
  ['military structure', { historic: 'yes', military: 'bunker' }],
  ['exhibit or minor memorial', { historic: 'aircraft' }],
  ['exhibit or minor memorial', { historic: 'memorial', name: 'Erguvan Büstü' }],
  ['bread kiosk or food shop', { shop: 'bakery', name: 'HALK EKMEK BÜFESİ' }],
  ['generic name', { leisure: 'park', name: 'Çocuk Parkı' }],
  ['sight without a Turkish or English name', { tourism: 'museum', name: 'Дворец' }],
  ['fits no category', { amenity: 'place_of_worship' }],
  ['fits no category', { amenity: 'marketplace', name: 'Erguvan Gıda' }],
  ['fits no category', { tourism: 'attraction', name: 'Erguvan Turizm' }],
])('skips with the cause "%s": %j', (expectedCause, tags) => {
  expect(convertCandidate(createNode(1, { name: 'Erguvan', ...tags }))).toEqual({ cause: expectedCause });
});

it('skips an element far from Istanbul', () => {
  const element = createNode(1, { amenity: 'cafe', name: 'Erguvan' }, 39.93, 32.85);

  expect(convertCandidate(element)).toEqual({ cause: 'no position in Istanbul' });
});
