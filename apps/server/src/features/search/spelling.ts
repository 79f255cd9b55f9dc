import { distance } from 'fastest-levenshtein';

const ALPHABET = [...'abcdefghijklmnopqrstuvwxyz'];
const MAX_CORRECTABLE_LENGTH = 30;

/** A different digit makes a different number, not a typo. */
export function isCorrectable(word: string): boolean {
  return word.length <= MAX_CORRECTABLE_LENGTH && /\D/.test(word);
}

/** Returns `word` and each deletion of one letter from it. Two words that are one typo apart share a variant. */
export function listSpellingVariants(word: string): string[] {
  if (!isCorrectable(word)) {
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

/** Returns `word` and every text over the letters a to z that is one typo away from it. */
export function listTypoEdits(word: string): string[] {
  if (!isCorrectable(word)) {
    return [];
  }
  const letters = Array.from(word);
  const edits = letters.flatMap((letter, index) => [
    letters.toSpliced(index, 1),
    letters.toSpliced(index, 1).toSpliced(index + 1, 0, letter),
    ...ALPHABET.map((substitute) => letters.with(index, substitute)),
    ...ALPHABET.map((inserted) => letters.toSpliced(index, 0, inserted)),
  ]);
  // Turkish writes f where English has ph, as in Hagia Sophia.
  return [...new Set([...edits.map((edit) => edit.join('')), word.replace('f', 'ph')])];
}
