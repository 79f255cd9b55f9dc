import type { Concept, Homonym } from '../vocabulary/concepts';
import { hasAblativeEnding, hasDativeEnding } from './stems';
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

interface TextContext {
  hasKind: boolean;
  hasVenue: boolean;
  hasPlaceNoun: boolean;
  hasWish: boolean;
  hasTime: boolean;
  hasOuting: boolean;
}

interface Context extends TextContext {
  previous: Term | undefined;
  next: Term | undefined;
  /** The following term, even if it is a filler. */
  adjacent: Term | undefined;
  /** The noun that the word would modify as an adjective. */
  head: Term | undefined;
}

/** Whether the word completes the previous one, as in "metroya yakın" and "çocuklar için uygun". */
function isComplement({ previous }: Context): boolean {
  const word = getLastWord(previous);
  return word === 'icin' || (hasDativeEnding(word) && !isTerm(previous, 'category:cafe', 'cuisine'));
}

/** A nationality is a cuisine, except in "Turkish coffee", "Japanese art" or "Italian flag". */
function resolveNationality(cuisine: Concept, { next, hasVenue, hasPlaceNoun, hasWish }: Context): Concept {
  if (isTerm(next, 'category:restaurant', 'homonym:eat')) {
    return cuisine;
  }
  if (isTerm(next, 'category', 'cuisine:breakfast', 'homonym:art', 'homonym:historic', 'offTopic')) {
    return 'filler';
  }
  return isTerm(next, 'unknown', 'commonWord') && !(hasVenue || hasPlaceNoun || hasWish) ? 'commonWord' : cuisine;
}

function resolveHistoric({ head, hasVenue, hasOuting }: Context): Concept {
  if (isTerm(head, 'category:museum', 'category:historic')) {
    return 'filler';
  }
  const isSeparateStop = hasOuting || isTerm(head, 'homonym:eat', 'after');
  return isTerm(head, ...KIND_SELECTORS) || (hasVenue && !isSeparateStop)
    ? 'tag:historic_atmosphere'
    : 'category:historic';
}

function resolveOutdoors({ next, hasKind, hasVenue, hasPlaceNoun }: Context): Concept {
  if (hasVenue || (hasPlaceNoun && !hasKind)) {
    return 'amenity:outdoor_seating';
  }
  return isTerm(next, 'category') ? 'filler' : 'commonWord';
}

const RESOLVERS: Record<`homonym:${Homonym}`, (context: Context) => Concept> = {
  'homonym:eat': ({ previous, next }) =>
    [previous, next].some((term) => isTerm(term, 'cuisine', 'food', 'category:dessert'))
      ? 'filler'
      : 'category:restaurant',
  'homonym:drink': ({ previous, next }) =>
    [previous, next].some((term) => isTerm(term, ...VENUE_SELECTORS)) ? 'filler' : 'food:alcohol',
  'homonym:garden': ({ hasVenue }) => (hasVenue ? 'amenity:outdoor_seating' : 'category:park'),
  'homonym:outdoors': resolveOutdoors,
  'homonym:historic': resolveHistoric,
  'homonym:old': ({ head }) => (isTerm(head, ...VENUE_SELECTORS) ? 'tag:historic_atmosphere' : 'commonWord'),
  'homonym:art': ({ hasVenue, hasOuting }) => (hasVenue && !hasOuting ? 'tag:artsy' : 'category:gallery'),
  'homonym:open': ({ hasTime }) => (hasTime ? 'filler' : 'flag:openNow'),
  'homonym:close': (context) => (isComplement(context) ? 'near:previous' : 'flag:nearby'),
  'homonym:quite': ({ adjacent }) =>
    isTerm(adjacent, ...KIND_SELECTORS, 'placeNoun', 'link', 'preposition') ? 'tag:quiet' : 'filler',
  'homonym:suitable': (context) => (isComplement(context) ? 'filler' : 'tag:budget'),
  'homonym:marketOrSunday': ({ hasKind, hasVenue, hasOuting, hasPlaceNoun, previous, next }) => {
    const isListed = [previous, next].some((term) => isTerm(term, 'link:and', 'link:or'));
    return isListed || !(hasKind || hasVenue || hasOuting || hasPlaceNoun) ? 'category:bazaar' : 'time:dayPart';
  },
  'homonym:neighbourhood': ({ next }) => (isTerm(next, ...VENUE_SELECTORS, 'placeNoun') ? 'tag:local' : 'placeNoun'),
  'homonym:turkish': (context) => resolveNationality('cuisine:turkish', context),
  'homonym:italian': (context) => resolveNationality('cuisine:italian', context),
  'homonym:asian': (context) => resolveNationality('cuisine:asian', context),
  'homonym:foreign': (context) => resolveNationality('food:other', context),
};

/** Turkish postpositions that change meaning after the ablative: "kebaptan başka" is "other than kebab". */
const POSTPOSITION_RESOLVERS: Partial<Record<Concept, (context: Context, word: string) => Concept>> = {
  'followUp:more': ({ previous }) =>
    hasAblativeEnding(getLastWord(previous)) && isTerm(previous, ...KIND_SELECTORS, 'area')
      ? 'refuse:previous'
      : 'followUp:more',
  'after:previous': ({ previous }, word) =>
    (word === 'sonra' && !hasAblativeEnding(getLastWord(previous))) || isTerm(previous, 'link', 'boundary')
      ? 'route:then'
      : 'after:previous',
};

/** Replaces each ambiguous concept with the one that its neighbours and the rest of the text suggest. */
export function resolveHomonyms(terms: Term[]): Term[] {
  const resolvers = { ...POSTPOSITION_RESOLVERS, ...RESOLVERS } as typeof POSTPOSITION_RESOLVERS;
  const textContext: TextContext = {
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
  return terms.map((term, index) => {
    const resolveConcept = resolvers[term.concept];
    if (!resolveConcept) {
      return term;
    }
    const context: Context = {
      ...textContext,
      previous: findNeighbour(terms, index, -1),
      adjacent: terms[index + 1],
      next: findNeighbour(terms, index, 1),
      head: listNeighbours(terms, index, 1).find((other) => !isTerm(other, 'filler', 'tag', 'homonym:turkish', 'area')),
    };
    return { ...term, concept: resolveConcept(context, getLastWord(term)) };
  });
}
