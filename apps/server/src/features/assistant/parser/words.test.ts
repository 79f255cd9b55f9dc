import { describe, expect, it } from 'vitest';

import { matchPhrases } from './phrase-matching';
import { correctSpelling, createSpellingIndex } from './spelling';
import { listTurkishStems } from './stems';
import { tokenizeText } from './tokens';

describe('tokenizeText', () => {
  it.each([
    ["KADIKÖY'DE çay, simit!", ['kadikoyde', 'cay', ',', 'simit', '.']],
    ['☕️ w/ wi-fi', ['coffee', 'with', 'wi', 'fi']],
    ['I do not', ['i', 'dont']],
    ['çoook', ['cok']],
    ['7/24 kafe/bar', ['7', '24', 'kafe', 'or', 'bar']],
  ])('splits %s', (text, expected) => {
    expect(tokenizeText(text).map((token) => token.text)).toEqual(expected);
  });
});

describe('listTurkishStems', () => {
  it.each([
    ['kahvecilerden', 'kahve'],
    ['kebabi', 'kebap'],
    ['modadaki', 'moda'],
    ['kopegimle', 'kopek'],
  ])('finds the stem of %s', (word, expected) => {
    expect(listTurkishStems(word)).toContain(expected);
  });

  it.each([
    ['baris', 'bar'],
    ['biraz', 'bira'],
    ['turn', 'tur'],
  ])('does not reduce %s to %s', (word, prefix) => {
    expect(listTurkishStems(word)).not.toContain(prefix);
  });
});

describe('correctSpelling', () => {
  const spellingIndex = createSpellingIndex(['view', 'museum', 'lively', 'breakfast']);

  it.each([
    ['veiw', 'view'],
    ['musum', 'museum'],
    ['museun', 'museum'],
    ['brekfest', 'breakfast'],
    ['lonely', undefined],
    ['viet', undefined],
  ])('corrects %s to %s', (typedWord, expected) => {
    expect(correctSpelling(spellingIndex, typedWord)).toBe(expected);
  });
});

describe('matchPhrases', () => {
  it.each([
    ['free wifi', ['amenity:wifi']],
    ['free museum', ['tag:budget', 'category:museum']],
    ['çay bahçesinde zürafa', ['category:cafe', 'unknown']],
  ])('matches the longest phrases of %s', (text, expected) => {
    expect(matchPhrases(tokenizeText(text)).map(({ concept }) => concept)).toEqual(expected);
  });
});
