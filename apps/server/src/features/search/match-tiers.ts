import { createLexeme, findPrefixLexeme, type SearchField } from './search-lexemes';
import { findVocabularyByPrefix, findVocabularyByTypo, findVocabularyByWord } from './vocabulary-words';

// A tier is the text of a tsquery. A list of tiers has the best match first.

/** For each word of a query, the stored words that are one typo away. */
export type Corrections = string[][];

const STOP_WORDS = new Set(['and', 'at', 'in', 'near', 'of', 'the', 'ile', 've']);
const CITY_NAME = /^istanbul(da|daki|un)?$/;
/** Moda'da, Beşiktaş'taki. */
const LOCATIVE_SUFFIX = /(?<=.{4})[dt][ae](ki)?$/;

function matchLexeme(field: SearchField, text: string): string {
  return `'${createLexeme(field, text)}'`;
}

function matchPrefix(field: SearchField, prefix: string): string {
  const prefixLexeme = findPrefixLexeme(field, prefix);
  return prefixLexeme ? `'${prefixLexeme}'` : `${matchLexeme(field, prefix)}:*`;
}

function matchAny(queries: string[]): string {
  return `(${[...new Set(queries)].join('|')})`;
}

/** Requires one alternative of each word. A word without alternatives is optional. */
function matchEveryWord(words: string[], listAlternatives: (word: string, index: number) => string[]): string {
  const requiredWords = words.map(listAlternatives).filter((alternatives) => alternatives.length > 0);
  return [...new Set(requiredWords.map(matchAny))].join('&');
}

/** A word also matches when joined to a neighbour, which undoes an extra space. */
function listWholeForms(field: SearchField, words: string[], index: number): string[] {
  const spans = [
    words.slice(index, index + 1),
    words.slice(Math.max(0, index - 1), index + 1),
    words.slice(index, index + 2),
  ];
  return spans.map((span) => matchLexeme(field, span.join('')));
}

/** The last word may be incomplete, and another may lack its Turkish possessive suffix: cami for camii. */
function listPartialForms(field: SearchField, words: string[], word: string, index: number): string[] {
  const vowel = /[ou][^aei]*$/.test(word) ? 'u' : 'i';
  const possessives = [matchLexeme(field, word + vowel), matchLexeme(field, `${word}s${vowel}`)];
  return [
    ...listWholeForms(field, words, index),
    ...(index === words.length - 1 ? [matchPrefix(field, word)] : possessives),
    ...(index >= words.length - 2 ? [matchPrefix(field, words.slice(-2).join(''))] : []),
  ];
}

/** A stop word at the end may be a prefix, and the city's name counts when it is all that remains. */
function isOptionalWord(words: string[], word: string, index: number): boolean {
  if (CITY_NAME.test(word)) {
    return words.some((otherWord) => !CITY_NAME.test(otherWord) && !STOP_WORDS.has(otherWord));
  }
  return STOP_WORDS.has(word) && index < words.length - 1;
}

function listFormsInAnyField(words: string[], word: string, index: number, corrected: string[] = []): string[] {
  if (isOptionalWord(words, word, index)) {
    return [];
  }
  const values = [...findVocabularyByWord(word), ...(index === words.length - 1 ? findVocabularyByPrefix(word) : [])];
  return [
    ...listPartialForms('nameWord', words, word, index),
    ...listPartialForms('area', words, word, index),
    matchLexeme('area', word.replace(LOCATIVE_SUFFIX, '')),
    ...values.map((value) => matchLexeme('vocabulary', value)),
    ...corrected,
  ];
}

/** For a query that is one category word: "müze" puts Pera Müzesi before Müze Kafe. */
function buildCategoryWordTiers(words: string[]): string[] {
  const text = words.join(' ');
  const values = findVocabularyByWord(text).map((value) => matchLexeme('vocabulary', value));
  return values.length > 0 ? [`${matchPrefix('nameWord', text)}&${matchAny(values)}`] : [];
}

export function matchFullName(words: string[]): string {
  return matchAny([matchLexeme('fullName', words.join('')), matchLexeme('sortedName', words.toSorted().join(''))]);
}

/** The query as typed, and last a whole name with one typo: a typo can match other places, as "dian" does Diana. */
export function buildDirectTiers(words: string[], corrections: Corrections): string[] {
  const correctedQueries = corrections.flatMap((candidates, index) =>
    candidates.map((word) => words.with(index, word)),
  );
  return [
    matchFullName(words),
    ...buildCategoryWordTiers(words),
    matchEveryWord(words, (_word, index) => listWholeForms('nameWord', words, index)),
    matchPrefix('fullName', words.join('')),
    matchEveryWord(words, (word, index) => listPartialForms('nameWord', words, word, index)),
    matchEveryWord(words, (word, index) => listFormsInAnyField(words, word, index)),
    matchAny([words, ...correctedQueries].map((query) => matchLexeme('fullName', query.join('')))),
  ];
}

/** Allows a typo in each word: first within names, then in any field. */
export function buildTypoTiers(words: string[], corrections: Corrections, prefixCorrections: string[]): string[] {
  const listCorrections = (field: SearchField, word: string, index: number): string[] => [
    // A single letter is one typo away from every other.
    ...(word.length > 1 ? (corrections[index] ?? []) : []).map((correction) => matchLexeme(field, correction)),
    ...(index === words.length - 1 ? prefixCorrections : []).map((prefix) => matchPrefix(field, prefix)),
  ];
  return [
    matchEveryWord(words, (word, index) => [
      ...listPartialForms('nameWord', words, word, index),
      ...listCorrections('nameWord', word, index),
    ]),
    matchEveryWord(words, (word, index) =>
      listFormsInAnyField(words, word, index, [
        ...listCorrections('nameWord', word, index),
        ...listCorrections('area', word, index),
        ...findVocabularyByTypo(word).map((value) => matchLexeme('vocabulary', value)),
      ]),
    ),
  ];
}
