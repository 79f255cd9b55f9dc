import {
  findNeighbour,
  getLastWord,
  hasRequested,
  isTerm,
  KIND_SELECTORS,
  listNeighbours,
  VENUE_SELECTORS,
  type Term,
} from './terms';

const TURKISH_WORD = /[çğışöü]|yor|^(ve|bir?|yer|icin|nere?de|yemek|oner|kahve)$/iu;

interface TextContext {
  isTurkish: boolean;
  hasKind: boolean;
  hasVenue: boolean;
  hasPlaceNoun: boolean;
  hasWish: boolean;
  hasTime: boolean;
  hasOuting: boolean;
}

export interface Context extends TextContext {
  word: string;
  precedingWords: string[];
  previous: Term | undefined;
  next: Term | undefined;
  /** The following term, even if it is a filler. */
  adjacent: Term | undefined;
  /** The noun that the word would modify as an adjective. */
  head: Term | undefined;
}

export function getTextContext(terms: Term[]): TextContext {
  return {
    isTurkish: terms.some(
      (term) => !isTerm(term, 'area') && term.tokens.some(({ source }) => TURKISH_WORD.test(source)),
    ),
    hasKind: hasRequested(terms, ...KIND_SELECTORS),
    hasVenue: hasRequested(terms, ...VENUE_SELECTORS, 'homonym:eat', 'homonym:drink'),
    hasPlaceNoun: hasRequested(terms, 'placeNoun'),
    hasWish: hasRequested(terms, 'request', 'area', 'flag'),
    hasTime: hasRequested(
      terms,
      'time:today',
      'time:dayPart',
      'time:other',
      'tag:late_night',
      'homonym:marketOrSunday',
    ),
    hasOuting: hasRequested(terms, 'route', 'request:outing', 'after:previous'),
  };
}

export function getContext(terms: Term[], index: number, textContext: TextContext): Context {
  return {
    ...textContext,
    word: getLastWord(terms[index]),
    precedingWords: listNeighbours(terms, index, -1).slice(0, 3).map(getLastWord),
    previous: findNeighbour(terms, index, -1),
    adjacent: terms[index + 1],
    next: findNeighbour(terms, index, 1),
    head: listNeighbours(terms, index, 1).find((other) => !isTerm(other, 'filler', 'tag', 'homonym:turkish', 'area')),
  };
}
