import { AMENITIES, CATEGORIES, criteriaSchema, CUISINES, VIBE_TAGS, type Criteria } from '@semt/domain';

import { DISTRICT_NAMES } from '../vocabulary/areas';
import type { Concept } from '../vocabulary/concepts';
import { NAME_KEYWORD_GROUPS } from '../vocabulary/name-keywords';
import { getAreaName, getLastWord, hasRequested, isTerm, KIND_SELECTORS, listRequested, type Term } from './terms';

/** What a request asks for by negating something else. */
const OPPOSITES: Partial<Record<Concept, Concept>> = {
  'drawback:crowded': 'tag:quiet',
  'tag:lively': 'tag:quiet',
  'drawback:expensive': 'tag:budget',
  'drawback:touristy': 'tag:local',
  'food:meat': 'cuisine:vegetarian',
  'flag:asianShore': 'flag:europeanShore',
  'flag:europeanShore': 'flag:asianShore',
};

const EXCLUSION_ALIASES: Partial<Record<Concept, Concept>> = {
  'drawback:crowded': 'tag:lively',
  'food:alcohol': 'category:bar',
};

const STARTING_POINT_WORDS = ['im', 'am', 'were', 'staying', 'live', 'based', 'from'];
const DINNER_WORDS = ['dinner', 'supper', 'aksam'];

export const EMPTY_CRITERIA = criteriaSchema.parse({});

function isNegated({ polarity }: Term): boolean {
  return polarity === 'refused' || polarity === 'disliked';
}

function listExclusions(negatedTerms: Term[]): Concept[] {
  const exclusions = negatedTerms.flatMap((term) =>
    isTerm(term, 'category', 'cuisine', 'tag', 'area') ? term.concept : (EXCLUSION_ALIASES[term.concept] ?? []),
  );
  return [...new Set(exclusions)];
}

function listImpliedConcepts(terms: Term[]): Concept[] {
  const concepts = terms.filter(isNegated).flatMap(({ concept }) => OPPOSITES[concept] ?? []);
  if (hasRequested(terms, 'food:meat', 'food:other')) {
    concepts.push('category:restaurant');
  }
  if (hasRequested(terms, 'food:alcohol') && !hasRequested(terms, 'category', 'cuisine')) {
    concepts.push('category:bar');
  }
  if (hasRequested(terms, 'drawback:crowded') && !hasRequested(terms, 'tag:quiet') && !terms.some(isNegated)) {
    concepts.push('tag:lively');
  }
  return concepts;
}

/** "Beşiktaş'tayım", "I'm in Beşiktaş", "from Beşiktaş". */
function isStartingPoint(terms: Term[], index: number): boolean {
  const precedingWords = terms.slice(Math.max(0, index - 2), index).map(getLastWord);
  return (
    /[dt][ae](n|yi[mz])$/.test(getLastWord(terms[index])) ||
    precedingWords.some((word) => STARTING_POINT_WORDS.includes(word))
  );
}

/** Prefers a quarter to a district, then a destination to a starting point, then the first that the text names. */
function selectArea(terms: Term[]): string | null {
  const destinations = terms.filter((_term, index) => !isStartingPoint(terms, index));
  const names = listRequested([...destinations, ...terms], 'area').map(getAreaName);
  return names.find((name) => !DISTRICT_NAMES.includes(name)) ?? names[0] ?? null;
}

function selectShore(concepts: Set<Concept>): Pick<Criteria, 'shore'> {
  const isAsian = concepts.has('flag:asianShore');
  if (isAsian === concepts.has('flag:europeanShore')) {
    return {};
  }
  return { shore: isAsian ? 'Asia' : 'Europe' };
}

function selectNameKeywords(terms: Term[]): Pick<Criteria, 'nameKeywords'> {
  const kindTerms = listRequested(terms, ...KIND_SELECTORS).filter((term) => !isTerm(term, 'category:restaurant'));
  const words = [...new Set(kindTerms.flatMap(({ tokens }) => tokens.map(({ text }) => text)))];
  const nameKeywords = NAME_KEYWORD_GROUPS.filter((group) =>
    group.some((keyword) => words.some((word) => word.startsWith(keyword))),
  ).flat();
  // In "pizza or sushi" a keyword would favour one of the choices.
  const isOneKind = new Set(kindTerms.map(({ concept }) => concept)).size === 1;
  return isOneKind && nameKeywords.length > 0 ? { nameKeywords } : {};
}

function isDinnerRequest(terms: Term[]): boolean {
  const tokens = listRequested(terms, 'category:restaurant').flatMap((term) => term.tokens);
  return tokens.some(({ text }) => DINNER_WORDS.includes(text));
}

export function buildRequestCriteria(terms: Term[]): Criteria {
  const requestedConcepts = terms.filter(({ polarity }) => polarity === 'requested').map(({ concept }) => concept);
  // "Tea instead of coffee" refuses a word, not the café.
  const excluded = listExclusions(terms.filter(isNegated)).filter((concept) => !requestedConcepts.includes(concept));
  const concepts = new Set(
    [...requestedConcepts, ...listImpliedConcepts(terms)].filter((concept) => !excluded.includes(concept)),
  );
  // Values keep the order of the text, which is the order of a route's stops.
  const selectValues = <Value extends string>(group: string, values: readonly Value[]): Value[] =>
    [...concepts].flatMap((concept) => values.filter((value) => concept === `${group}:${value}`));

  return {
    categories: selectValues('category', CATEGORIES),
    cuisines: selectValues('cuisine', CUISINES),
    tags: selectValues('tag', VIBE_TAGS),
    amenities: selectValues('amenity', AMENITIES),
    area: selectArea(terms),
    isNearby: concepts.has('flag:nearby') || concepts.has('flag:closer'),
    isOpenNow: concepts.has('flag:openNow'),
    excluded,
    ...(concepts.has('request:booking') && { isBooking: true }),
    ...(isDinnerRequest(terms) && { isDinner: true }),
    ...selectShore(concepts),
    ...selectNameKeywords(terms),
  };
}

export function buildDislikeCriteria(terms: Term[]): Criteria {
  return { ...EMPTY_CRITERIA, excluded: listExclusions(terms.filter(isNegated)) };
}

/** Returns the `kind:value` strings of everything that `criteria` asks for and that a user can dislike. */
export function listRequestedTags({ categories, cuisines, tags, area }: Criteria): string[] {
  return [
    ...categories.map((category) => `category:${category}`),
    ...cuisines.map((cuisine) => `cuisine:${cuisine}`),
    ...tags.map((tag) => `tag:${tag}`),
    ...(area === null ? [] : [`area:${area}`]),
  ];
}
