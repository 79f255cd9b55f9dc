import { createLexeme, type SearchField } from './search-lexemes';
import { findVocabularyByPrefix, findVocabularyByTypo, findVocabularyByWord } from './vocabulary-words';

// Every function here returns tsquery text. A list of tiers has the best match first.

/** For each word of a query, the stored words that are one typo away. */
export type Corrections = string[][];

type ListAlternatives = (word: string, index: number) => string[];

const STOP_WORDS = new Set(['and', 'at', 'in', 'near', 'of', 'the', 'ile', 've']);
/** Moda'da, Beşiktaş'taki. */
const LOCATIVE_SUFFIX = /(?<=.{4})[dt][ae](ki)?$/;

function matchLexeme(field: SearchField, text: string, isPrefix = false): string {
  return `'${createLexeme(field, text)}'${isPrefix ? ':*' : ''}`;
}

export function matchAny(queries: string[]): string {
  return `(${[...new Set(queries)].join('|')})`;
}

function matchEveryWord(words: string[], listAlternatives: ListAlternatives): string {
  return words.map((word, index) => matchAny(listAlternatives(word, index))).join('&');
}

/** Skips stop words, except for the last word, which may be a prefix. */
function matchSignificantWords(words: string[], listAlternatives: ListAlternatives): string {
  return [...words.entries()]
    .filter(([index, word]) => index === words.length - 1 || !STOP_WORDS.has(word))
    .map(([index, word]) => matchAny(listAlternatives(word, index)))
    .join('&');
}

/** A word also matches when joined to a neighbour, which undoes an extra space. */
function listWordForms(field: SearchField, words: string[], index: number, isLastWordPrefix: boolean): string[] {
  const spans = [
    { start: index, end: index + 1 },
    { start: index - 1, end: index + 1 },
    { start: index, end: index + 2 },
  ];
  return spans
    .filter(({ start, end }) => start >= 0 && end <= words.length)
    .map(({ start, end }) =>
      matchLexeme(field, words.slice(start, end).join(''), isLastWordPrefix && end === words.length),
    );
}

function listFormsInAnyField(words: string[], word: string, index: number): string[] {
  const values = [...findVocabularyByWord(word), ...(index === words.length - 1 ? findVocabularyByPrefix(word) : [])];
  return [
    ...listWordForms('nameWord', words, index, true),
    ...listWordForms('area', words, index, true),
    matchLexeme('area', word.replace(LOCATIVE_SUFFIX, '')),
    ...values.map((value) => matchLexeme('vocabulary', value)),
  ];
}

export function matchFullName(words: string[]): string {
  return matchAny([matchLexeme('fullName', words.join('')), matchLexeme('sortedName', words.toSorted().join(''))]);
}

/** The query as typed, and last a whole name with one typo. */
export function buildDirectTiers(words: string[], corrections: Corrections): string[] {
  const correctedQueries = corrections.flatMap((candidates, index) =>
    candidates.map((word) => words.with(index, word)),
  );
  return [
    matchFullName(words),
    matchEveryWord(words, (_word, index) => listWordForms('nameWord', words, index, false)),
    matchLexeme('fullName', words.join(''), true),
    matchEveryWord(words, (_word, index) => listWordForms('nameWord', words, index, true)),
    matchSignificantWords(words, (word, index) => listFormsInAnyField(words, word, index)),
    matchAny([words, ...correctedQueries].map((query) => matchLexeme('fullName', query.join('')))),
  ];
}

/** Allows a typo in each word: first within names, then in any field. */
export function buildTypoTiers(words: string[], corrections: Corrections, prefixCorrections: string[]): string[] {
  const listCorrections = (field: SearchField, index: number): string[] => [
    ...(corrections[index] ?? []).map((word) => matchLexeme(field, word)),
    ...(index === words.length - 1 ? prefixCorrections : []).map((prefix) => matchLexeme(field, prefix, true)),
  ];
  return [
    matchEveryWord(words, (_word, index) => [
      ...listWordForms('nameWord', words, index, true),
      ...listCorrections('nameWord', index),
    ]),
    matchSignificantWords(words, (word, index) => [
      ...listFormsInAnyField(words, word, index),
      ...listCorrections('nameWord', index),
      ...listCorrections('area', index),
      ...findVocabularyByTypo(word).map((value) => matchLexeme('vocabulary', value)),
    ]),
  ];
}
