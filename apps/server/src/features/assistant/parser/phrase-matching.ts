import type { Concept } from '../vocabulary/concepts';
import { ACCENT_HOMONYM } from '../vocabulary/homonyms';
import {
  getPatternKey,
  PHRASE_TRIE,
  SPELLING_INDEX,
  STEMS_BY_ENDINGS,
  type Endings,
  type PhraseNode,
  type WordPattern,
} from './lexicon';
import { correctSpelling } from './spelling';
import { findPrivativeStem, hasPurposeEnding, listEnglishStems, listPrefixes, listTurkishStems } from './stems';
import type { Term } from './terms';
import type { Token } from './tokens';

// A shorter English word with a Turkish suffix is usually another word: dog + u is doğu (east).
const MIN_LOANWORD_LENGTH = 5;
const MIN_CORRECTED_STEM_LENGTH = 6;

const PUNCTUATION_CONCEPTS = new Map<string, Concept>([
  [',', 'link:comma'],
  ['.', 'boundary'],
]);

interface WordReading {
  patterns: WordPattern[];
  isPrivative?: boolean;
}

interface PhraseMatch {
  concept: Concept;
  tokenCount: number;
  letterCount: number;
}

function listPatterns(word: string): WordPattern[] {
  const turkishStems = listTurkishStems(word);
  const stemsByEndings: [Endings, string[]][] = [
    ['none', [word]],
    ['tr', turkishStems],
    ['en', [...listEnglishStems(word), ...turkishStems.filter((stem) => stem.length >= MIN_LOANWORD_LENGTH)]],
    ['any', listPrefixes(word)],
  ];
  return stemsByEndings.flatMap(([endings, stems]) =>
    stems.filter((stem) => STEMS_BY_ENDINGS[endings].has(stem)).map((stem) => ({ stem, endings })),
  );
}

function listCorrectedPatterns(word: string): WordPattern[] {
  const stems = new Set([...listTurkishStems(word), ...listEnglishStems(word).slice(1)]);
  return [...stems]
    .filter((stem) => stem === word || stem.length >= MIN_CORRECTED_STEM_LENGTH)
    .flatMap((stem) => correctSpelling(SPELLING_INDEX, stem) ?? [])
    .slice(0, 1)
    .flatMap(listPatterns);
}

/** A mere prefix from inside a phrase, such as the "mu" of "yok mu*", is no evidence that a word is spelt correctly. */
function isKnownWord(pattern: WordPattern): boolean {
  return pattern.endings !== 'any' || PHRASE_TRIE.children.get(getPatternKey(pattern))?.concept !== undefined;
}

function readWord({ text, source }: Token): WordReading {
  if (ACCENT_HOMONYM.test(source.toLowerCase())) {
    return { patterns: [] };
  }
  const patterns = listPatterns(text);
  if (patterns.some(isKnownWord)) {
    return { patterns };
  }
  const privativePatterns = listPatterns(findPrivativeStem(text) ?? '').filter(isKnownWord);
  return privativePatterns.length > 0
    ? { patterns: privativePatterns, isPrivative: true }
    : { patterns: [...patterns, ...listCorrectedPatterns(text)] };
}

function listMatches(node: PhraseNode, readings: WordReading[], index: number): PhraseMatch[] {
  const longerMatches = (readings[index]?.patterns ?? []).flatMap((pattern) => {
    const child = node.children.get(getPatternKey(pattern));
    return (child ? listMatches(child, readings, index + 1) : []).map(({ concept, tokenCount, letterCount }) => ({
      concept,
      tokenCount: tokenCount + 1,
      letterCount: letterCount + pattern.stem.length,
    }));
  });
  return node.concept ? [...longerMatches, { concept: node.concept, tokenCount: 0, letterCount: 0 }] : longerMatches;
}

function compareMatches(first: PhraseMatch, second: PhraseMatch): number {
  return second.tokenCount - first.tokenCount || second.letterCount - first.letterCount;
}

function classifyUnlistedToken(text: string): Concept {
  return PUNCTUATION_CONCEPTS.get(text) ?? (hasPurposeEnding(text) ? 'request:wish' : 'unknown');
}

/** Groups tokens into terms from left to right. The phrase with the most words wins, then the one with the longest stems. */
export function matchPhrases(tokens: Token[]): Term[] {
  const readings = tokens.map(readWord);
  const terms: Term[] = [];
  let index = 0;
  while (index < tokens.length) {
    const [match] = listMatches(PHRASE_TRIE, readings, index).sort(compareMatches);
    const endIndex = index + (match?.tokenCount ?? 1);
    terms.push({
      concept: match?.concept ?? classifyUnlistedToken(tokens[index]?.text ?? ''),
      tokens: tokens.slice(index, endIndex),
      polarity: match && readings[endIndex - 1]?.isPrivative ? 'refused' : 'requested',
    });
    index = endIndex;
  }
  return terms;
}
