import { LOCALES, normalizeSearchText, type Locale } from '@semt/domain';

import { AMENITY_PHRASES } from '../vocabulary/amenities';
import { AREA_PHRASES, LANDMARK_PHRASES } from '../vocabulary/areas';
import { CATEGORY_PHRASES } from '../vocabulary/categories';
import type { Concept, PhraseTable } from '../vocabulary/concepts';
import { CUISINE_PHRASES } from '../vocabulary/cuisines';
import { FUNCTION_WORD_PHRASES } from '../vocabulary/function-words';
import { HOMONYM_PHRASES } from '../vocabulary/homonyms';
import { NEGATION_PHRASES } from '../vocabulary/negation';
import { OFF_TOPIC_PHRASES } from '../vocabulary/off-topic';
import { CORRECTABLE_CUE_WORDS, REQUEST_PHRASES } from '../vocabulary/requests';
import { TAG_PHRASES } from '../vocabulary/tags';
import { createSpellingIndex } from './spelling';

const MIN_CORRECTED_PART_LENGTH = 7;

/** The endings that a vocabulary word accepts: a language's suffixes, any or none. */
export type Endings = Locale | 'any' | 'none';

export interface WordPattern {
  stem: string;
  endings: Endings;
}

interface Phrase {
  concept: Concept;
  words: WordPattern[];
}

export interface PhraseNode {
  concept?: Concept;
  children: Map<string, PhraseNode>;
}

export function getPatternKey({ stem, endings }: WordPattern): string {
  return `${endings}:${stem}`;
}

function parseWord(word: string, defaultEndings: Endings): WordPattern {
  const markedEndings: Record<string, Endings> = { '*': 'any', '!': 'none' };
  return { stem: normalizeSearchText(word), endings: markedEndings[word.slice(-1)] ?? defaultEndings };
}

/** Returns every word sequence that the alternatives and optional words of a phrase allow. */
function expandPhrase([slot, ...laterSlots]: string[], defaultEndings: Endings): WordPattern[][] {
  if (slot === undefined) {
    return [[]];
  }
  const tails = expandPhrase(laterSlots, defaultEndings);
  const words = slot
    .replace('?', '')
    .split('|')
    .map((word) => parseWord(word, defaultEndings));
  const sequences = words.flatMap((word) => tails.map((tail) => [word, ...tail]));
  return slot.endsWith('?') ? [...sequences, ...tails] : sequences;
}

function listPhrases(table: PhraseTable, defaultEndings?: Endings): Phrase[] {
  return (Object.keys(table) as Concept[]).flatMap((concept) =>
    LOCALES.flatMap((locale) =>
      (table[concept]?.[locale]?.split(',') ?? [])
        .flatMap((phrase) => expandPhrase(phrase.trim().split(/\s+/), defaultEndings ?? locale))
        .map((words) => ({ concept, words })),
    ),
  );
}

function createPhraseTrie(phrases: Phrase[]): PhraseNode {
  const root: PhraseNode = { children: new Map() };
  for (const { concept, words } of phrases) {
    let node = root;
    for (const key of words.map(getPatternKey)) {
      const child = node.children.get(key) ?? { children: new Map() };
      node.children.set(key, child);
      node = child;
    }
    node.concept ??= concept;
  }
  return root;
}

const criterionPhrases = listPhrases({
  ...CATEGORY_PHRASES,
  ...CUISINE_PHRASES,
  ...TAG_PHRASES,
  ...AMENITY_PHRASES,
  ...HOMONYM_PHRASES,
  ...AREA_PHRASES,
  ...LANDMARK_PHRASES,
});
const cuePhrases = listPhrases({ ...NEGATION_PHRASES, ...REQUEST_PHRASES }, 'none');
const allPhrases = [
  ...criterionPhrases,
  ...cuePhrases,
  ...listPhrases(OFF_TOPIC_PHRASES),
  ...listPhrases(FUNCTION_WORD_PHRASES, 'none'),
];

export const PHRASE_TRIE = createPhraseTrie(allPhrases);

function collectStems(endings: Endings): Set<string> {
  return new Set(
    allPhrases.flatMap(({ words }) => words.filter((word) => word.endings === endings).map(({ stem }) => stem)),
  );
}

export const STEMS_BY_ENDINGS = {
  tr: collectStems('tr'),
  en: collectStems('en'),
  any: collectStems('any'),
  none: collectStems('none'),
};

function listCorrectableWords({ words }: Phrase): string[] {
  return words
    .filter(
      ({ stem, endings }) => endings !== 'any' && (words.length === 1 || stem.length >= MIN_CORRECTED_PART_LENGTH),
    )
    .map(({ stem }) => stem);
}

// Off-topic words and most cues are left out, so that a guessed correction does not refuse or invert a request.
export const SPELLING_INDEX = createSpellingIndex(
  new Set([...criterionPhrases.flatMap(listCorrectableWords), ...CORRECTABLE_CUE_WORDS]),
);
