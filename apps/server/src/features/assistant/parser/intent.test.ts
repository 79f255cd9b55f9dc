import { criteriaSchema } from '@semt/domain';
import fc from 'fast-check';
import { expect, it } from 'vitest';

import { parseConversation, summarizeCriteria } from '../../../../test/test-assistant';

it.each([
  'Kuzguncuk',
  'ne yapsam bugün',
  'bugün çok sıkıldım kafe öner',
  'I hate crowds, find me a park',
  'iki kişilik masa ayırtmak istiyorum',
  'plan a romantic dinner',
  'ne tür kafeler var',
  'bütünlemelere çalışmalık mekan',
  'vizelere hazırlanacak yer',
  'manzarayı seyredebileceğim bir yamaç',
  "Vefa'da leblebi",
  'galeriler hakkında bilgi alabilir miyim',
  'who makes the crispiest pizza',
  'tüm gün çalışabileceğim kafe',
  "I'm at my hotel in Sisli, somewhere quiet to work?",
])('recommends: %s', async (text) => {
  expect(await parseConversation(text)).toMatchObject({ intent: 'recommend' });
});

it.each([
  'plan my Saturday in Kadikoy',
  "Kadıköy'de yarım günüm var",
  'dinner then drinks',
  'a park in the morning, a gallery in the afternoon',
  'kahveyle başlayıp sergiyle bitirelim',
  'sabah kahvaltı, öğlen müze, akşam balık',
  'a walking tour of historic mosques',
])('plans a route: %s', async (text) => {
  expect(await parseConversation(text)).toMatchObject({ intent: 'plan_route' });
});

it.each([
  'kalabalık sevmiyorum',
  'bana artık kebapçı önerme',
  'gürültü başımı ağrıtıyor',
  'crowds give me a headache',
  "I'm allergic to shellfish",
  "I'm vegan, stop suggesting kebab places",
  'müze gezmekten sıkıldım',
  "I don't want to see any more bars",
])('saves a dislike: %s', async (text) => {
  expect(await parseConversation(text)).toMatchObject({ intent: 'add_dislike' });
});

it.each([
  'teşekkürler',
  'asdfgh',
  'pizza tarifi',
  "Kadıköy'e nasıl giderim",
  'en yakın eczane',
  'kalacak ucuz bir yer arıyorum',
  'play some quiet music',
  'my dog is sick',
  'I hate mondays',
  'why is tea brown',
  'vize başvurusu için bir yer',
  'which beer goes with pizza',
  'diyet planı hazırla',
])('declines: %s', async (text) => {
  expect(await parseConversation(text)).toMatchObject({ intent: 'out_of_scope' });
});

it.each([
  ['gürültülü barlardan bıktım', '-lively'],
  ['kafeleri severim ama barlardan nefret ederim', '-bar'],
  ['sevmiyorum müzeleri', '-museum'],
  ['Museums? Hate them', '-museum'],
  ["Taksim'i bir daha gösterme", '-Taksim'],
  ['I hate Indian food', ''],
])('reads only the object of a dislike: %s', async (text, expected) => {
  expect(await summarizeCriteria(text)).toBe(expected);
});

it('returns no criteria for text that is out of scope', async () => {
  expect(await summarizeCriteria("Taksim'de ucuz pansiyon")).toBe('');
});

it('returns valid criteria for any text', async () => {
  const word = fc.constantFrom('not', 'bar', 'olmasın', 'near', ',', 'sevmem', 'Moda', 've', 'sonra', 'constructor');
  const words = fc.array(fc.oneof(word, word, fc.string({ unit: 'grapheme' })), { maxLength: 20 });

  await fc.assert(
    fc.asyncProperty(words, async (parts) => {
      const { criteria } = await parseConversation(parts.join(' '));
      expect(criteriaSchema.parse(criteria)).toEqual(criteria);
    }),
    { seed: 1, numRuns: 300 },
  );
});
