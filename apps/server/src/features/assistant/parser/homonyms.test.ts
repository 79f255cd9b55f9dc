import { expect, it } from 'vitest';

import { summarizeCriteria } from '../../../../test/test-assistant';

it.each([
  ["Bebek'te kahvaltı", 'breakfast Bebek'],
  ['bebekle gidilebilecek kafe', 'cafe family_friendly'],
  ['son moda kafeler', 'cafe'],
  ['pazar günü açık müze', 'museum'],
  ['yakınlarda pazar var mı', 'bazaar nearby'],
  ['park yeri olan restoran', 'restaurant parking'],
  ['restaurant where I can park', 'restaurant parking'],
  ['park yerine müze', 'museum -park'],
  ['tatlı bir kafe', 'cafe'],
  ['tatlı bir şey', 'dessert'],
  ['açık havada kahvaltı', 'breakfast outdoor_seating'],
  ['tarihi bir kafe', 'cafe historic_atmosphere'],
  ['tarihi yerler ve müzeler', 'historic museum'],
  ['Turkish coffee and baklava', 'cafe dessert'],
  ['dinner on the asian side', 'restaurant'],
  ['pasta ve kahve', 'dessert cafe'],
  ['fresh pasta in Şişli', 'italian Şişli'],
  ['metroya yakın kafe', 'cafe'],
  ['yakın bir kafe', 'cafe nearby'],
  ['çocuklara uygun müze', 'museum family_friendly'],
  ['uygun bir meyhane', 'meyhane budget'],
  ['sakın pahalı olmasın', 'budget'],
  ['kebabı geçelim, pizza olsun', 'pizza -kebab'],
  ['bir bara geçelim', 'bar'],
  ['bize uygun bir müze', 'museum'],
  ['a quite cafe', 'cafe quiet'],
])('reads a homonym by its context: %s', async (text, expected) => {
  expect(await summarizeCriteria(text)).toBe(expected);
});
