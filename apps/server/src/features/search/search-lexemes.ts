import { createNameKey, normalizeSearchText, type Place } from '@semt/domain';

/** The first character of a lexeme states its field. Folded text contains none of these characters. */
const FIELD_MARKERS = { nameWord: '+', fullName: '=', sortedName: '~', area: '@', vocabulary: '#' } as const;
export type SearchField = keyof typeof FIELD_MARKERS;

// PostgreSQL refuses a lexeme over 2 KB, and folding can expand one character to 18.
const MAX_LEXEME_LENGTH = 250;

export type SearchablePlace = Pick<Place, 'id' | 'name' | 'englishName' | 'aliases' | 'category' | 'cuisines'> & {
  areaNames: string[];
};

export function createLexeme(field: SearchField, foldedText: string): string {
  return FIELD_MARKERS[field] + Array.from(foldedText).slice(0, MAX_LEXEME_LENGTH).join('');
}

export function splitSearchWords(text: string): string[] {
  return normalizeSearchText(text).split(' ').filter(Boolean);
}

/** The joined pairs match a query that lacks a space. */
function listWordsAndPairs(text: string): string[] {
  const words = splitSearchWords(text);
  return [...words, ...words.slice(1).map((word, index) => words[index] + word)];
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
