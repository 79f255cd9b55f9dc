import { describe, expect, it } from 'vitest';

import { createWay, derivePlace } from '../../../../test/import-fixtures';
import { buildPlaces } from './build-places';

function deriveRestaurant(tags) {
  return derivePlace({ amenity: 'restaurant', ...tags });
}

describe('names', () => {
  it.each([
    [{ name: '', 'name:tr': 'Lale Evi', 'name:en': 'Tulip House' }, 'Lale Evi'],
    [{ name: '', 'name:en': 'Tulip House' }, 'Tulip House'],
    [{ name: 'Тюльпан', 'name:en': 'Tulip House' }, 'Tulip House'],
    [{ name: 'Lale Evi;Lale' }, 'Lale Evi'],
    [{ name: 'İNCİ EV YEMEKLERI' }, 'İnci Ev Yemekleri'],
    [{ name: 'inci ev yemekleri' }, 'İnci Ev Yemekleri'],
    [{ name: 'PIZZA KING' }, 'PIZZA KING'],
    [{ name: 'LOKA' }, 'LOKA'],
  ])('names %j', (tags, expectedName) => {
    expect(deriveRestaurant(tags).name).toBe(expectedName);
  });

  it('collects the other names as aliases, once each', () => {
    const place = derivePlace({
      historic: 'yes',
      name: 'Lale Köşkü;Lale Evi',
      'name:tr': 'LALE KÖŞKÜ',
      'name:en': 'Tulip Pavilion (Exit)',
      'name:de': 'Tulpenpavillon',
      alt_name: 'Pembe Köşk',
      'old_name:en': 'Pink House',
      wikipedia: 'en:Lale Mansion, Istanbul',
    });

    expect(place.englishName).toBe('Tulip Pavilion');
    expect(place.aliases).toEqual(['Pembe Köşk', 'Lale Evi', 'Tulip Pavilion (Exit)', 'Pink House', 'Lale Mansion']);
  });
});

it.each([
  [{ cuisine: 'Seafood; pizza,burger' }, ['seafood', 'pizza', 'burger']],
  [{ name: 'Erguvan Ocakbaşı' }, ['turkish', 'kebab']],
  [{ name: 'Erguvan Meyhanesi' }, ['turkish', 'meyhane']],
  [{ name: 'Erguvan Balıkçısı' }, ['seafood']],
  [{ name: 'Balıkesir Sofrası' }, []],
  [{ 'diet:vegan': 'only' }, ['vegetarian', 'vegan']],
  [{ 'diet:vegetarian': 'no' }, []],
])('derives the cuisines of %j', (tags, expectedCuisines) => {
  expect(deriveRestaurant(tags).cuisines).toEqual(expectedCuisines);
});

it.each([
  [{ internet_access: 'wlan', wheelchair: 'yes', dog: 'leashed' }, ['wifi', 'wheelchair', 'pets']],
  [{ internet_access: 'terminal', wheelchair: 'limited', outdoor_seating: 'no' }, []],
  [{ outdoor_seating: 'roof;terrace', 'payment:visa': 'yes' }, ['outdoor_seating', 'card_payment']],
  [{ description: 'Vale hizmeti bulunmaktadır.' }, ['valet']],
  [{ description: 'Vale hizmeti bulunmamaktadır.' }, []],
])('derives the amenities of %j', (tags, expectedAmenities) => {
  expect(deriveRestaurant(tags).amenities).toEqual(expectedAmenities);
});

it.each([
  [{ amenity: 'cafe' }, []],
  [{ amenity: 'cafe', internet_access: 'wlan' }, ['work_friendly']],
  [{ amenity: 'cafe', name: 'Erguvan Kitap Kafe' }, ['quiet', 'work_friendly']],
  [{ amenity: 'pub', opening_hours: 'Fr 18:00-02:00' }, ['lively', 'late_night']],
  [{ amenity: 'bar', opening_hours: 'Fr 18:00-24:00' }, []],
  [{ amenity: 'restaurant', name: 'Erguvan Esnaf Lokantası' }, ['budget', 'local']],
  [{ leisure: 'park', opening_hours: '24/7' }, ['nature']],
  [{ historic: 'tower', 'tower:type': 'observation' }, ['view', 'historic_atmosphere']],
])('derives the vibe tags of %j', (tags, expectedTags) => {
  expect(derivePlace(tags).tags).toEqual(expectedTags);
});

it.each([
  ['https://example.com/menu', 'https://example.com/menu'],
  ['www.example.com', 'http://www.example.com/'],
  ['https://example.com;https://example.org', 'https://example.com/'],
  ['javascript:alert(1)', null],
  ['ftp://example.com', null],
  ['info@example.com', null],
  ['yok', null],
])('converts the website %s', (website, expectedWebsite) => {
  expect(deriveRestaurant({ website }).website).toBe(expectedWebsite);
});

it.each([
  ['(0216) 555 01 02', '+90 216 555 01 02'],
  ['+902125550102;+902125550103', '+90 212 555 01 02'],
  ['+90 444 0102', '444 0 102'],
  ['555 01 02', null],
])('converts the phone number %s', (phone, expectedPhone) => {
  expect(deriveRestaurant({ phone }).phone).toBe(expectedPhone);
});

it('joins the street and the house number', () => {
  expect(deriveRestaurant({ 'addr:street': 'Lale Sokak', 'addr:housenumber': 'No:4/A' }).address).toBe(
    'Lale Sokak No: 4/A',
  );
});

it('keeps the description of a sight, in its language, but not that of a venue', () => {
  const description = 'A summer pavilion of the [[Ottoman Empire|Ottoman]] court, by the sea.';

  expect(derivePlace({ historic: 'yes', description })).toMatchObject({
    description: null,
    englishDescription: 'A summer pavilion of the Ottoman court, by the sea.',
  });
  expect(deriveRestaurant({ description }).englishDescription).toBeNull();
});

it.each([
  [{ leisure: 'park' }, 0.002, 222],
  [{ leisure: 'park' }, 0.05, 1000],
  [{ amenity: 'cafe' }, 0.002, 0],
])('derives the radius of %j with half a side of %f degrees', (tags, halfSideDegrees, expectedRadiusMeters) => {
  const { records } = buildPlaces([createWay(1, { name: 'Erguvan', ...tags }, 41, 29.1, halfSideDegrees)]);

  expect(records[0].fields.radiusMeters).toBe(expectedRadiusMeters);
});

it.each([
  [{ amenity: 'cafe', 'name:en': 'Erguvan', 'name:ar': 'أرجوان' }, 0],
  [{ amenity: 'cafe', website: 'example.com', opening_hours: '24/7' }, 10],
  [{ amenity: 'cafe', website: 'example.com', opening_hours: '24/7', brand: 'Erguvan' }, 5],
  [{ historic: 'yes', name: 'Erguvan Çeşmesi', wikidata: 'Q1', wikipedia: 'tr:Erguvan' }, 15],
  [{ historic: 'yes', name: 'Erguvan Sarayı', wikidata: 'Q1', wikipedia: 'tr:Erguvan' }, 40],
  [{ historic: 'yes', 'name:en': 'Redbud', 'name:de': 'Judasbaum', 'name:fr': 'Gainier' }, 24],
])('scores the prominence of %j', (tags, expectedScore) => {
  expect(derivePlace(tags).prominenceScore).toBe(expectedScore);
});
