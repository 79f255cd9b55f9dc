import { expect, it } from 'vitest';

import { summarizeCriteria } from '../../../../test/test-assistant';

it.each([
  ['Taksim dışında bir bar', 'bar -Taksim'],
  ['kebapsız, balıksız bir akşam yemeği', 'restaurant -kebab -seafood'],
  ['kebaptan başka bir şey yemek istiyorum', 'restaurant -kebab'],
  ["Beşiktaş'ta değil Üsküdar'da çay", 'cafe Üsküdar -Beşiktaş'],
  ['anywhere but Taksim for a beer', 'bar -Taksim'],
  ['bar mar istemem, çay içelim', 'cafe -bar'],
])('excludes what is refused: %s', async (text, expected) => {
  expect(await summarizeCriteria(text)).toBe(expected);
});

it.each([
  ['kebap, pizza, burger olmasın', '-kebab -pizza -burger'],
  ['no kebab, pizza or burgers please, just dinner', 'restaurant -kebab -pizza -burger'],
  ['skip the museums and mosques, show me markets', 'bazaar -museum -historic'],
  ['ne müze ne galeri, park olsun', 'park -museum -gallery'],
])('covers a whole list: %s', async (text, expected) => {
  expect(await summarizeCriteria(text)).toBe(expected);
});

it.each([
  ['sakin bir kafe, bar olmasın', 'cafe quiet -bar'],
  ['no kebab, pizza please', 'pizza -kebab'],
  ["Kadıköy'de bar istemiyorum kafe olsun", 'cafe Kadıköy -bar'],
  ['ucuz ve kalabalık olmayan bir kafe', 'cafe budget quiet -lively'],
  ['not too expensive restaurant', 'restaurant budget'],
  ['balık restoranı istemem', '-seafood'],
])('stops at the end of the list: %s', async (text, expected) => {
  expect(await summarizeCriteria(text)).toBe(expected);
});

it.each([
  ['somewhere not touristy or expensive for lunch', 'restaurant local budget'],
  ['et yemeyen arkadaşım için restoran', 'restaurant vegetarian'],
  ["Taksim çok kalabalık, Cihangir'de bir kafe olsun", 'cafe quiet Cihangir -Taksim -lively'],
])('asks for the opposite of a drawback: %s', async (text, expected) => {
  expect(await summarizeCriteria(text)).toBe(expected);
});

it.each([
  ['buralarda düzgün bi kafe yok mu', 'cafe nearby'],
  ['Is there no decent coffee around here?', 'cafe nearby'],
  ['wifi olmayan yer istemiyorum', 'wifi'],
  ["otoparksız olmaz, Etiler'de restoran", 'restaurant parking Etiler'],
  ['kahve yerine çay', 'cafe'],
  ['hide from the rain in a cafe', 'cafe'],
])('excludes nothing without a refusal: %s', async (text, expected) => {
  expect(await summarizeCriteria(text)).toBe(expected);
});

it.each([
  ['wifi önemli değil ama sessiz olsun', 'quiet'],
  ["I don't care about the view, just good fish", 'seafood'],
  ['we had pizza yesterday so sushi tonight', 'asian'],
  ['kahvaltı yaptık şimdi kahve içelim', 'cafe'],
  ['yemekten sonra tatlı yiyecek yer', 'dessert'],
  ['a cafe next to a park', 'cafe'],
])('ignores what is unimportant, past or a point of reference: %s', async (text, expected) => {
  expect(await summarizeCriteria(text)).toBe(expected);
});
