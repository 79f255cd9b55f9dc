import { describe, expect, it } from 'vitest';

import { countCodePoints, normalizeSearchText } from './text';

describe('normalizeSearchText', () => {
  it.each([
    ['ÇİYA SOFRASI', 'ciya sofrasi'],
    ['Çiya Sofrası', 'ciya sofrasi'],
    ["Kadıköy'de", 'kadikoyde'],
    ['Kadıköy’de', 'kadikoyde'],
    ['  Kâğıthane   (Merkez) ', 'kagithane merkez'],
    ['%_:*', ''],
  ])('folds %j to %j', (text, expectedText) => {
    expect(normalizeSearchText(text)).toBe(expectedText);
  });
});

describe('countCodePoints', () => {
  it('counts an emoji as one code point', () => {
    expect(countCodePoints('çay 🍵')).toBe(5);
  });
});
