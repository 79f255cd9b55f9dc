import { expect, it } from 'vitest';

import { parseConversation, summarizeCriteria } from '../../../../test/test-assistant';

it.each([
  ['cüzdanı yormayacak bi öğle yemeği', 'restaurant budget'],
  ['köpeğimi getirebileceğim bahçeli bir yer', 'pets outdoor_seating'],
  ['a bar where we can talk', 'bar quiet'],
  ['is anything still open near me', 'nearby openNow'],
  ['yarın sabah açık kahvaltıcı', 'breakfast'],
  ['bar open at 2am', 'bar late_night'],
  ['merdiven çıkamıyorum, lokanta', 'restaurant wheelchair'],
  ['laptopla oturabileceğim cozy bir coffee shop', 'cafe work_friendly'],
  ['🍣 yakınımda', 'asian nearby'],
])('reads each kind of criterion: %s', async (text, expected) => {
  expect(await summarizeCriteria(text)).toBe(expected);
});

it.each([
  ['besiktsta resturant', 'restaurant Beşiktaş'],
  ['vegitarian resturaunt', 'restaurant vegetarian'],
  ['manzarali cfae', 'cafe view'],
  ['çoook ucuuuz yemk', 'restaurant budget'],
  ['a lovely bench in a park', 'park'],
  ['kardeşimle tatil günü kahve', 'cafe'],
])('corrects spelling: %s', async (text, expected) => {
  expect(await summarizeCriteria(text)).toBe(expected);
});

it.each([
  ["Kadıköy Moda'da dondurma", 'dessert Moda'],
  ["I'm in Besiktas but want dinner in Kadikoy", 'restaurant Kadıköy'],
  ['picnic, princes islands', 'park Adalar'],
  ["Rasimpaşa'da kafe", 'cafe Rasimpaşa'],
  ['yeni leventte bar', 'bar Yeni Levent'],
  ["Huzur Mahallesi'nde kafe", 'cafe Huzur'],
  ['huzur veren bir yer', 'quiet'],
  ['merkezde kafe', 'cafe'],
  ['çok emek verilmiş bir müze', 'museum'],
])('selects the area: %s', async (text, expected) => {
  expect(await summarizeCriteria(text)).toBe(expected);
});

it.each([
  ['Galata Kulesi yakınında kafe', 'cafe Galata @Galata Kulesi'],
  ['lunch near the Blue Mosque', 'restaurant @Blue Mosque'],
  ["Çiya Sofrası'na yakın tatlıcı", 'dessert @Çiya Sofrası'],
  ['Dolmabahçe Sarayı', 'historic @Dolmabahçe Sarayı'],
])('finds a named place: %s', async (text, expected) => {
  expect(await summarizeCriteria(text)).toBe(expected);
});

it('keeps a speciality as keywords for the names of places', async () => {
  const { criteria } = await parseConversation('dondurmacı');

  expect(criteria.nameKeywords).toEqual(['dondurma', 'gelat']);
});

it.each([
  ['fazla para harcamak istemiyorum, pizza', 'pizza budget'],
  ['uzağa gitmek istemiyorum, kafe', 'cafe nearby'],
  ['no kebab no stairs', 'wheelchair -kebab'],
])('does not negate a phrase that is already negative: %s', async (text, expected) => {
  expect(await summarizeCriteria(text)).toBe(expected);
});

it.each([
  ['anadolu yakasında müze', 'Asia'],
  ['a bar, not the asian side', 'Europe'],
])('reads the shore: %s', async (text, expected) => {
  expect((await parseConversation(text)).criteria.shore).toBe(expected);
});
