import { countCodePoints, createNameKey, normalizeSearchText, type Place } from '@semt/domain';

/** The first character of a lexeme states its field. Folded text contains none of these characters. */
const FIELD_MARKERS = { nameWord: '+', fullName: '=', sortedName: '~', area: '@', vocabulary: '#' } as const;
export type SearchField = keyof typeof FIELD_MARKERS;

// PostgreSQL refuses a lexeme over 2 KB, and folding can expand one character to 18.
const MAX_LEXEME_LENGTH = 250;
/** A prefix query reads all of its matches, but the index can skip through a lexeme's. So short prefixes are lexemes. */
const MAX_STORED_PREFIX_LENGTH = 5;
const WORD_BEFORE_APOSTROPHE = /\p{L}{2,}(?=['’`´])/gu;

export type SearchablePlace = Pick<Place, 'id' | 'name' | 'englishName' | 'aliases' | 'category' | 'cuisines'> & {
  areaNames: string[];
};

export function createLexeme(field: SearchField, foldedText: string): string {
  const isTooLong = foldedText.length > MAX_LEXEME_LENGTH;
  return FIELD_MARKERS[field] + (isTooLong ? Array.from(foldedText).slice(0, MAX_LEXEME_LENGTH).join('') : foldedText);
}

/** Returns the lexeme that each word of `field` with this beginning has, or undefined when none is stored. */
export function findPrefixLexeme(field: SearchField, prefix: string): string | undefined {
  const isStored = (field === 'nameWord' || field === 'area') && countCodePoints(prefix) <= MAX_STORED_PREFIX_LENGTH;
  return isStored ? createLexeme(field, `${prefix}*`) : undefined;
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

function listPrefixLexemes(field: SearchField, word: string): string[] {
  const letters = Array.from(word).slice(0, MAX_STORED_PREFIX_LENGTH);
  return letters.flatMap((_letter, index) => findPrefixLexeme(field, letters.slice(0, index + 1).join('')) ?? []);
}

function listWordLexemes(field: SearchField, text: string): string[] {
  const words = [...listIndexedWords(text), ...listWordPairs(text)];
  return words.flatMap((word) => [createLexeme(field, word), ...listPrefixLexemes(field, word)]);
}

export function listPlaceNames({ name, englishName, aliases }: SearchablePlace): string[] {
  return englishName ? [name, englishName, ...aliases] : [name, ...aliases];
}

export function listPlaceLexemes(place: SearchablePlace): string[] {
  const names = listPlaceNames(place);
  return [
    ...names.flatMap((name) => listWordLexemes('nameWord', name)),
    ...names.map((name) => createLexeme('fullName', createNameKey(name))),
    ...names.map((name) => createLexeme('sortedName', splitSearchWords(name).sort().join(''))),
    ...place.areaNames.flatMap((name) => listWordLexemes('area', name)),
    ...[place.category, ...place.cuisines].map((value) => createLexeme('vocabulary', value)),
  ];
}
