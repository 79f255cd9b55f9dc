import { expect, it } from 'vitest';

import { getLandmass } from './landmass';

it.each([
  ['Rumeli Hisarı', 41.0847, 29.057, 'Europe'],
  ['Anadolu Hisarı', 41.0821, 29.067, 'Asia'],
  ['Sarayburnu', 41.017, 28.986, 'Europe'],
  ['Kız Kulesi', 41.0211, 29.0041, 'Asia'],
  ['Rumeli Feneri', 41.2343, 29.1122, 'Europe'],
  ['Anadolu Kavağı', 41.1735, 29.088, 'Asia'],
  ['Silivri', 41.073, 28.246, 'Europe'],
  ['Tuzla', 40.816, 29.303, 'Asia'],
  ['Dragos', 40.905, 29.142, 'Asia'],
  ['the pier of Büyükada', 40.8757, 29.1283, 'Büyükada'],
  ['the pier of Heybeliada', 40.8781, 29.1012, 'Heybeliada'],
  ['the pier of Burgazada', 40.8809, 29.0708, 'Burgazada'],
  ['the pier of Kınalıada', 40.9104, 29.0559, 'Kınalıada'],
  ['Sedef Adası', 40.8513, 29.1444, 'Sedef Adası'],
])('gives the landmass of %s', (_name, lat, lng, expectedLandmass) => {
  expect(getLandmass({ lat, lng })).toBe(expectedLandmass);
});
