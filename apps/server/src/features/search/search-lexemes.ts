import { createNameKey, normalizeSearchText, type Place } from '@semt/domain';

/** The first character of a lexeme states its field. Folded text contains none of these characters. */
const FIELD_MARKERS = { nameWord: '+', fullName: '=', sortedName: '~', area: '@', vocabulary: '#' } as const;
export type SearchField = keyof typeof FIELD_MARKERS;

// PostgreSQL refuses a lexeme over 2 KB, and folding can expand one character to 18.
const MAX_LEXEME_LENGTH = 250;
const WORD_BEFORE_APOSTROPHE = /\p{L}{2,}(?=['’`´])/gu;

export type SearchablePlace = Pick<Place, 'id' | 'name' | 'englishName' | 'aliases' | 'category' | 'cuisines'> & {
  areaNames: string[];
};

export function createLexeme(field: SearchField, foldedText: string): string {
  const isTooLong = foldedText.length > MAX_LEXEME_LENGTH;
  return FIELD_MARKERS[field] + (isTooLong ? Array.from(foldedText).slice(0, MAX_LEXEME_LENGTH).join('') : foldedText);
}

export function splitSearchWords(text: string): string[] {
  return normalizeSearchText(text).split(' ').filter(Boolean);
}

/** A word with a suffix after an apostrophe, such as Ali'nin, is listed with and without it. */
export function listIndexedWords(text: string): string[] {
  return [...splitSearchWords(text), ...(text.match(WORD_BEFORE_APOSTROPHE) ?? []).flatMap(splitSearchWords)];
}

/** Joins each word to the next, to match a query that lacks a space. */
export function listWordPairs(text: string): string[] {
  const words = splitSearchWords(text);
  return words.slice(1).map((word, index) => words[index] + word);
}

function listWordsAndPairs(text: string): string[] {
  return [...listIndexedWords(text), ...listWordPairs(text)];
}

export function listPlaceNames({ name, englishName, aliases }: SearchablePlace): string[] {
  return englishName ? [name, englishName, ...aliases] : [name, ...aliases];
}

export function listPlaceLexemes(place: SearchablePlace): string[] {
  const names = listPlaceNames(place);
  return [
    ...names.flatMap(listWordsAndPairs).map((word) => createLexeme('nameWord', word)),
    ...names.map((name) => createLexeme('fullName', createNameKey(name))),
    ...names.map((name) => createLexeme('sortedName', splitSearchWords(name).sort().join(''))),
    ...place.areaNames.flatMap(listWordsAndPairs).map((word) => createLexeme('area', word)),
    ...[place.category, ...place.cuisines].map((value) => createLexeme('vocabulary', value)),
  ];
}
