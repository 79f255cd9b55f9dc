import { distance } from 'fastest-levenshtein';

// A different digit makes a different number, not a typo.
const CORRECTABLE_WORD = /^(?!\d+$).{1,30}$/u;

/** Returns `word` and each deletion of one letter from it. Two words that are one typo apart share a variant. */
export function listSpellingVariants(word: string): string[] {
  if (!CORRECTABLE_WORD.test(word)) {
    return [];
  }
  const letters = Array.from(word);
  return [word, ...letters.map((_letter, index) => letters.toSpliced(index, 1).join(''))].filter(Boolean);
}

function isTransposition(first: string, second: string): boolean {
  const index = first.split('').findIndex((letter, letterIndex) => letter !== second[letterIndex]);
  return second === first.slice(0, index) + first.charAt(index + 1) + first.charAt(index) + first.slice(index + 2);
}

/** A typo is one substitution, insertion or deletion, or a transposition of adjacent letters. */
export function isOneTypoApart(first: string, second: string): boolean {
  const editDistance = distance(first, second);
  return editDistance === 1 || (editDistance === 2 && isTransposition(first, second));
}
