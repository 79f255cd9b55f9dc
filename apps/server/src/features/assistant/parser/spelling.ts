import { isOneTypoApart, listSpellingVariants } from '../../search/spelling';

/** The shortest vocabulary word in which each kind of typo is accepted. Shorter words have too many real neighbours. */
const MIN_WORD_LENGTHS = {
  doubled: 4,
  swapped: 4,
  missingVowel: 5,
  missing: 6,
  extra: 6,
  similarLetter: 6,
  otherLetter: 9,
  vowels: 9,
};

type Typo = keyof typeof MIN_WORD_LENGTHS;

// Two letters are similar when they are adjacent here: on the keyboard's rows, or by sound.
const SIMILAR_LETTERS = 'qwertyuiop asdfghjkl zxcvbnm aeiy aoua ck cs gj vw bp dt sz';

/** Maps each spelling variant and consonant skeleton to the words that have it. */
type SpellingIndex = Map<string, string[]>;

/** Restaurant, resturaunt and restarant share rstrnt. */
function getSkeleton(word: string): string {
  return word.replace(/(?<=.)[aeiou](?=.)/g, '').replace(/(.)\1/g, '$1');
}

function listIndexKeys(word: string): string[] {
  return [...listSpellingVariants(word), getSkeleton(word)];
}

export function createSpellingIndex(words: Iterable<string>): SpellingIndex {
  const spellingIndex: SpellingIndex = new Map();
  for (const word of words) {
    for (const key of listIndexKeys(word)) {
      spellingIndex.set(key, [...(spellingIndex.get(key) ?? []), word]);
    }
  }
  return spellingIndex;
}

function areLettersSimilar(first: string, second: string): boolean {
  return SIMILAR_LETTERS.includes(first + second) || SIMILAR_LETTERS.includes(second + first);
}

function classifyTypo(typedWord: string, word: string): Typo | undefined {
  if (!isOneTypoApart(typedWord, word)) {
    const hasSimilarLength = Math.abs(typedWord.length - word.length) <= 2;
    return hasSimilarLength && typedWord[1] === word[1] && getSkeleton(typedWord) === getSkeleton(word)
      ? 'vowels'
      : undefined;
  }
  const index = Array.from(typedWord).findIndex((letter, letterIndex) => letter !== word[letterIndex]);
  if (typedWord.length > word.length) {
    return typedWord[index] === typedWord[index - 1] ? 'doubled' : 'extra';
  }
  if (typedWord.length < word.length) {
    return /[aeiou]/.test(word.charAt(index)) ? 'missingVowel' : 'missing';
  }
  if (typedWord[index + 1] !== word[index + 1]) {
    return 'swapped';
  }
  return areLettersSimilar(typedWord.charAt(index), word.charAt(index)) ? 'similarLetter' : 'otherLetter';
}

/** Returns the indexed word with the same first letter that `typedWord` plausibly misspells. */
export function correctSpelling(spellingIndex: SpellingIndex, typedWord: string): string | undefined {
  return listIndexKeys(typedWord)
    .flatMap((key) => spellingIndex.get(key) ?? [])
    .filter((word) => word[0] === typedWord[0])
    .find((word) => {
      const typo = classifyTypo(typedWord, word);
      return typo !== undefined && word.length >= MIN_WORD_LENGTHS[typo];
    });
}
