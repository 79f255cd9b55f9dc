import { expect, it } from 'vitest';

import { cleanText, convertToTitleCase } from './source-text';

it.each([
  ['IHLAMUR İSKELESİ', 'Ihlamur İskelesi'],
  ['İBB SPOR VE SANAT MERKEZİ', 'İBB Spor ve Sanat Merkezi'],
  ['PTT DR. ŞEN SK.', 'PTT Dr. Şen Sk.'],
  ["ALİ'NİN YERİ", "Ali'nin Yeri"],
  ['İNCİ UNLU MAMÜLLERI', 'İnci Unlu Mamülleri'],
  ['DEMİRKAPI', 'Demirkapı'],
])('converts %s to title case', (text, expectedText) => {
  expect(convertToTitleCase(text)).toBe(expectedText);
});

it('keeps the joiner inside an emoji', () => {
  expect(cleanText('👩\u200D🍳')).toBe('👩\u200D🍳');
});

it('removes invisible and unstorable characters', () => {
  expect(cleanText(' Çay\u0000\u200B\n Evi\uD800 ')).toBe('Çay Evi');
});
