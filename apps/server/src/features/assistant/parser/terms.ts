import { SIGHT_CATEGORIES, VENUE_CATEGORIES } from '@semt/domain';

import type { Concept } from '../vocabulary/concepts';
import type { Token } from './tokens';

/** `refused` holds for this request, `disliked` is lasting, and `ignored` is mentioned without being asked for. */
export type Polarity = 'requested' | 'refused' | 'disliked' | 'ignored';

/** Consecutive tokens with one meaning. Every stage after matching maps a list of terms to a list of terms. */
export interface Term {
  concept: Concept;
  tokens: Token[];
  polarity: Polarity;
}

type GroupOf<Value> = Value extends `${infer Group}:${string}` ? Group : never;

/** A concept, or the part before its colon, which selects the whole group. */
export type ConceptSelector = Concept | GroupOf<Concept>;

type Direction = 1 | -1;

/** What the user can go to or consume, as opposed to its qualities. */
export const KIND_SELECTORS: ConceptSelector[] = ['category', 'cuisine', 'food'];
export const VENUE_SELECTORS: ConceptSelector[] = [
  ...VENUE_CATEGORIES.map((category) => `category:${category}` as const),
  'cuisine',
  'food',
];
export const SIGHT_SELECTORS: ConceptSelector[] = SIGHT_CATEGORIES.map((category) => `category:${category}` as const);

// Bounds every search around a term, which keeps parsing linear in the length of the text.
const MAX_NEIGHBOUR_COUNT = 24;

export function isTerm(term: Term | undefined, ...selectors: ConceptSelector[]): boolean {
  const concept = term?.concept ?? '';
  return selectors.some(
    (selector) => concept === selector || (concept[selector.length] === ':' && concept.startsWith(selector)),
  );
}

export function listRequested(terms: Term[], ...selectors: ConceptSelector[]): Term[] {
  return terms.filter((term) => term.polarity === 'requested' && isTerm(term, ...selectors));
}

export function hasRequested(terms: Term[], ...selectors: ConceptSelector[]): boolean {
  return listRequested(terms, ...selectors).length > 0;
}

/** Returns the terms on one side of `terms[index]`, nearest first. */
export function listNeighbours(terms: Term[], index: number, direction: Direction): Term[] {
  return direction === 1
    ? terms.slice(index + 1, index + 1 + MAX_NEIGHBOUR_COUNT)
    : terms.slice(Math.max(0, index - MAX_NEIGHBOUR_COUNT), index).reverse();
}

/** Returns the nearest term on one side that is not a filler. */
export function findNeighbour(terms: Term[], index: number, direction: Direction): Term | undefined {
  return listNeighbours(terms, index, direction).find((term) => term.concept !== 'filler');
}

export function getCueDirection(cue: Term): Direction {
  return cue.concept.endsWith(':next') ? 1 : -1;
}

export function getAreaName(areaTerm: Term): string {
  return areaTerm.concept.slice('area:'.length);
}

export function getLastWord(term: Term | undefined): string {
  return term?.tokens.at(-1)?.text ?? '';
}
