import { LOCALES, VOCABULARY_LABELS, type Category, type Cuisine } from '@semt/domain';

import { splitSearchWords } from './search-lexemes';
import { isOneTypoApart } from './spelling';

/** What people type for a category or cuisine, besides the words of its labels. */
const SYNONYMS: Partial<Record<Category | Cuisine, string>> = {
  cafe: 'kahve kahveci kafeterya coffee',
  restaurant: 'lokanta restorant yemek food',
  bar: 'pub birahane',
  dessert: 'tatlı pastane patisserie',
  gallery: 'galleries sergi',
  historic: 'historical yer',
  park: 'bahçe koru garden',
  beach: 'kumsal',
  viewpoint: 'manzara',
  bazaar: 'pazar market',
  kebab: 'kebapçı',
  seafood: 'balık balıkçı fish',
  breakfast: 'kahvaltıcı brunch',
  pizza: 'pizzacı',
  burger: 'hamburger burgerci hamburgerci',
};

const VOCABULARY_WORDS = LOCALES.flatMap((locale) => [
  ...Object.entries(VOCABULARY_LABELS[locale].category),
  ...Object.entries(VOCABULARY_LABELS[locale].cuisine),
])
  .concat(Object.entries(SYNONYMS))
  .flatMap(([value, text]) => splitSearchWords(text).map((stem) => ({ stem, value })));

/** An English plural, or a Turkish plural and possessive: beaches, müzeler, müzeleri, müzesi, parkı. */
const INFLECTION = /^(e?s|(l[ae]r)?(s?[iu])?)$/;

function findValues(isMatch: (stem: string) => boolean): string[] {
  return [...new Set(VOCABULARY_WORDS.filter(({ stem }) => isMatch(stem)).map(({ value }) => value))];
}

/** Returns the categories and cuisines that the folded `word` names. */
export function findVocabularyByWord(word: string): string[] {
  return findValues((stem) => word.startsWith(stem) && INFLECTION.test(word.slice(stem.length)));
}

export function findVocabularyByPrefix(prefix: string): string[] {
  return findValues((stem) => stem.startsWith(prefix));
}

export function findVocabularyByTypo(word: string): string[] {
  return findValues((stem) => isOneTypoApart(word, stem));
}
