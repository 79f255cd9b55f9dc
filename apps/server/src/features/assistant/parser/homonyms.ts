import type { Concept, Homonym } from '../vocabulary/concepts';
import { getContext, getTextContext, type Context } from './homonym-context';
import { hasAblativeEnding, hasDativeEnding } from './stems';
import { getLastWord, isTerm, KIND_SELECTORS, VENUE_SELECTORS, type Term } from './terms';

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

function resolveOutdoors({ word, next, hasKind, hasVenue, hasPlaceNoun }: Context): Concept {
  if (word === 'outside' && isTerm(next, 'area')) {
    return 'refuse:next';
  }
  if (hasVenue || (hasPlaceNoun && !hasKind)) {
    return 'amenity:outdoor_seating';
  }
  return isTerm(next, 'category') ? 'filler' : 'commonWord';
}

type Resolver = (context: Context) => Concept;

const RESOLVERS: Record<`homonym:${Homonym}`, Resolver> & Partial<Record<Concept, Resolver>> = {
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
  'homonym:bored': ({ precedingWords }) =>
    precedingWords.some(hasAblativeEnding) ? 'dislike:previous' : 'request:outing',
  'homonym:skipOrMoveOn': ({ previous }) => (hasDativeEnding(getLastWord(previous)) ? 'filler' : 'refuse:previous'),
  'homonym:pastaOrCake': ({ isTurkish, previous, next }) =>
    isTurkish && ![previous, next].some((term) => isTerm(term, 'cuisine', 'homonym:italian'))
      ? 'category:dessert'
      : 'cuisine:italian',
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
  // Turkish postpositions that change meaning after the ablative: "kebaptan başka" is "other than kebab".
  'followUp:more': ({ previous }) =>
    hasAblativeEnding(getLastWord(previous)) && isTerm(previous, ...KIND_SELECTORS, 'area')
      ? 'refuse:previous'
      : 'followUp:more',
  'after:previous': ({ previous, word }) =>
    (word === 'sonra' && !hasAblativeEnding(getLastWord(previous))) || isTerm(previous, 'link', 'boundary')
      ? 'route:then'
      : 'after:previous',
};

/** Replaces each ambiguous concept with the one that its neighbours and the rest of the text suggest. */
export function resolveHomonyms(terms: Term[]): Term[] {
  const textContext = getTextContext(terms);
  return terms.map((term, index) => {
    const resolveConcept = RESOLVERS[term.concept];
    return resolveConcept ? { ...term, concept: resolveConcept(getContext(terms, index, textContext)) } : term;
  });
}
