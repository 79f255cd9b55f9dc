import { isOneTypoApart, listSpellingVariants } from '../../search/spelling';

/** The shortest vocabulary word in which each kind of typo is accepted. Shorter words have too many real neighbours. */
const MIN_WORD_LENGTHS = { doubled: 3, swapped: 4, missing: 6, extra: 6, replaced: 7 };

type Typo = keyof typeof MIN_WORD_LENGTHS;

/** Maps each word, and each form of it that lacks one letter, to the words that have that form. */
export type SpellingIndex = Map<string, string[]>;

export function createSpellingIndex(words: Iterable<string>): SpellingIndex {
  const spellingIndex: SpellingIndex = new Map();
  for (const word of words) {
    for (const key of listSpellingVariants(word)) {
      spellingIndex.set(key, [...(spellingIndex.get(key) ?? []), word]);
    }
  }
  return spellingIndex;
}

function classifyTypo(typedWord: string, word: string): Typo {
  const index = Array.from(typedWord).findIndex((letter, letterIndex) => letter !== word[letterIndex]);
  if (typedWord.length > word.length) {
    return typedWord[index] === typedWord[index - 1] ? 'doubled' : 'extra';
  }
  if (typedWord.length < word.length) {
    return 'missing';
  }
  return typedWord[index + 1] === word[index + 1] ? 'replaced' : 'swapped';
}

/** Returns the indexed word with the same first letter that is one typo away from `typedWord`. */
export function correctSpelling(spellingIndex: SpellingIndex, typedWord: string): string | undefined {
  return listSpellingVariants(typedWord)
    .flatMap((key) => spellingIndex.get(key) ?? [])
    .filter((word) => word[0] === typedWord[0] && isOneTypoApart(typedWord, word))
    .find((word) => word.length >= MIN_WORD_LENGTHS[classifyTypo(typedWord, word)]);
}
