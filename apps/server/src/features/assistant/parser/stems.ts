const MAX_STEM_LENGTH = 24;

// In folded text, ı is i and ü is u. A buffer consonant (y, n or s) separates two vowels.
const AFTER_VOWEL = '(?<=[aeiou\\d])';
const AFTER_CONSONANT = '(?<![aeiou])';

function matchBuffer(consonants: string): string {
  return `(?:${AFTER_VOWEL}[${consonants}]|${AFTER_CONSONANT})`;
}

const SUFFIX_SLOTS = {
  occupation: 'c[iu]',
  derivation: 'l[iu][kg]?',
  plural: 'l[ae]r',
  possessive: `(?:${AFTER_VOWEL}|${AFTER_CONSONANT}[iu])[mn](?:[iu]z)?|${matchBuffer('s')}[iu]`,
  case: `${matchBuffer('yn')}[aeiu]|${matchBuffer('n')}?[dt][ae]n?|${matchBuffer('n')}[iu]n|${matchBuffer('y')}l[ae]`,
  relative: '(?<=[dt][ae])ki(?:ler[ie]?)?',
  copula: `${matchBuffer('y')}(?:[iu][mz]|s[ae]|ken|[dt][iu][mk])|[dt][iu]r`,
};
const SUFFIX_CHAIN = new RegExp(
  `${Object.values(SUFFIX_SLOTS)
    .map((slot) => `(?:${slot})?`)
    .join('')}$`,
  'y',
);

const HARD_CONSONANTS: Record<string, string> = { b: 'p', d: 't', g: 'k' };

/** Returns the beginnings of `word`, longest first. */
export function listPrefixes(word: string): string[] {
  const longestLength = Math.min(word.length, MAX_STEM_LENGTH);
  return Array.from({ length: longestLength }, (_, index) => word.slice(0, longestLength - index));
}

function isTurkishStem(prefix: string, word: string): boolean {
  SUFFIX_CHAIN.lastIndex = prefix.length;
  return prefix === word || ((prefix.length > 2 || /^\d+$/.test(prefix)) && SUFFIX_CHAIN.test(word));
}

/** Returns every stem that leaves a valid chain of Turkish noun suffixes, longest first: kebabı gives kebap. */
export function listTurkishStems(word: string): string[] {
  return listPrefixes(word)
    .filter((prefix) => isTurkishStem(prefix, word))
    .flatMap((stem) => {
      const hardConsonant = HARD_CONSONANTS[stem.slice(-1)];
      const isBeforeVowel = /[aeiu]/.test(word.charAt(stem.length));
      return hardConsonant && isBeforeVowel ? [stem, stem.slice(0, -1) + hardConsonant] : [stem];
    });
}

/** Returns `word` and its possible singulars. */
export function listEnglishStems(word: string): string[] {
  return [...new Set([word, word.replace(/(?<=...)s$/, ''), word.replace(/(?<=ch|sh|s|x)es$/, '')])];
}

/** Returns the stem before the Turkish suffix -sız (without), if `word` has it. */
export function findPrivativeStem(word: string): string | undefined {
  return /^(.{2,})s[iu]z(?:d[iu]r|[iu]n[iu])?$/.exec(word)?.[1];
}

/** "To": metroya, denize. */
export function hasDativeEnding(word: string): boolean {
  return /[^dt][ae]$/.test(word);
}

/** "From" or "than": yemekten, kebaptan. */
export function hasAblativeEnding(word: string): boolean {
  return /[dt][ae]n$/.test(word);
}

/** "In": Moda'da, Moda'daki, Moda'dayım. */
export function hasLocativeEnding(word: string): boolean {
  return /[dt][ae](ki|yi[mz])?$/.test(word);
}

/** A verb that says what a place is for: izleyebileceğim (where I can watch), kasmalık (for cramming). */
export function hasPurposeEnding(word: string): boolean {
  return /..([ae]bilece(k|gim|gimiz)|m[ae]lik)$/.test(word);
}
