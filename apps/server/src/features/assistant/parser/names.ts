import type { Criteria } from '@semt/domain';

import type { Area } from '../../geography/areas.queries';
import { matchPhrases } from './phrase-matching';
import { hasLocativeEnding, listTurkishStems } from './stems';
import {
  getAreaName,
  getCueDirection,
  getLastWord,
  isTerm,
  listNeighbours,
  SIGHT_SELECTORS,
  type ConceptSelector,
  type Term,
} from './terms';
import { tokenizeText } from './tokens';

const MAX_AREA_TERM_COUNT = 3;
const MAX_LANDMARK_TERM_COUNT = 6;
const MAX_LANDMARK_SPAN_COUNT = 24;
// A shorter name, such as Emek or Güven, is often an everyday word.
const MIN_DISTINCTIVE_NAME_LENGTH = 8;

const NAME_SELECTORS: ConceptSelector[] = ['unknown', 'landmark'];

/** Consecutive terms that may be a proper name. */
export interface NameSpan {
  terms: Term[];
  /** The folded words without spaces, with and without the last word's suffixes; longest first. */
  lookupKeys: string[];
}

export type NamedArea = Pick<Area, 'lookupKey' | 'name'>;
export type NamedLandmark = NonNullable<Criteria['landmark']> & { lookupKey: string };

function createSpan(terms: Term[]): NameSpan {
  const words = terms.flatMap(({ tokens }) => tokens.map(({ text }) => text));
  const leadingText = words.slice(0, -1).join('');
  return { terms, lookupKeys: listTurkishStems(words.at(-1) ?? '').map((stem) => leadingText + stem) };
}

/** Returns the runs that start with the first of `terms` and hold no punctuation, longest first. */
function listRuns(terms: Term[], maxCount: number): Term[][] {
  return terms
    .slice(0, maxCount)
    .map((_term, index) => terms.slice(0, index + 1))
    .filter((run) => !run.some((term) => isTerm(term, 'boundary', 'link:comma')))
    .reverse();
}

/** Whether the wording marks `run`, which starts at `terms[index]`, as a location. */
function isAreaLike(terms: Term[], run: Term[], index: number): boolean {
  const lastWord = getLastWord(run.at(-1));
  const lastSource = run.at(-1)?.tokens.at(-1)?.source ?? '';
  const next = terms[index + run.length];
  if (/^(mahallesi|semti)/.test(getLastWord(next))) {
    return true;
  }
  if (!run.some((term) => isTerm(term, 'unknown'))) {
    const isProperNoun = /^\p{Lu}.*['’]/u.test(lastSource);
    return run.length > 1 && (isProperNoun || run.some((term) => isTerm(term, 'area')));
  }
  return (
    terms.length === run.length ||
    run.length > 1 ||
    lastWord.length >= MIN_DISTINCTIVE_NAME_LENGTH ||
    hasLocativeEnding(lastWord) ||
    (index > 0 && /^\p{Lu}\p{Ll}/u.test(lastSource)) ||
    isTerm(terms[index - 1], 'preposition', 'near:next') ||
    isTerm(next, 'near:previous', 'homonym:close', 'category', 'cuisine', 'refuse:previous')
  );
}

/** Returns the vocabulary's name for an area that `text` names alone: Eyüp gives Eyüpsultan, and Pera gives Beyoğlu. */
export function findListedAreaName(text: string): string | undefined {
  const [term, ...otherTerms] = matchPhrases(tokenizeText(text));
  return term && isTerm(term, 'area') && otherTerms.length === 0 ? getAreaName(term) : undefined;
}

export function listAreaSpans(terms: Term[]): NameSpan[] {
  return terms.flatMap((_term, index) =>
    listRuns(terms.slice(index, index + MAX_AREA_TERM_COUNT), MAX_AREA_TERM_COUNT)
      .filter((run) => isAreaLike(terms, run, index))
      .map(createSpan),
  );
}

/** Turns each span that names one of `areas` into one area term. Of overlapping spans the first wins. */
export function markAreas(terms: Term[], spans: NameSpan[], areas: NamedArea[]): Term[] {
  const namesByKey = new Map(areas.map(({ lookupKey, name }) => [lookupKey, name]));
  const replacements = new Map<Term, Term[]>();
  for (const span of spans) {
    const [name] = span.lookupKeys.flatMap((key) => namesByKey.get(key) ?? []);
    if (name && !span.terms.some((term) => replacements.has(term))) {
      const tokens = span.terms.flatMap((term) => term.tokens);
      const areaTerm: Term = { concept: `area:${name}`, tokens, polarity: 'requested' };
      span.terms.forEach((term, index) => replacements.set(term, index === 0 ? [areaTerm] : []));
    }
  }
  return terms.flatMap((term) => replacements.get(term) ?? [term]);
}

function listRunsBesideCue(terms: Term[], cue: Term, index: number): Term[][] {
  const direction = getCueDirection(cue);
  const neighbours = listNeighbours(terms, index, direction);
  const nameTerms = neighbours.slice(neighbours.findIndex((term) => !isTerm(term, 'filler')));
  return listRuns(nameTerms, MAX_LANDMARK_TERM_COUNT)
    .filter((run) => run.flatMap(({ tokens }) => tokens).length > 1 || isTerm(run[0], ...NAME_SELECTORS))
    .map((run) => (direction === 1 ? run : run.toReversed()));
}

/** Whether the whole text may be the name of a sight, as "Dolmabahçe Sarayı" is. */
function isSightName(terms: Term[]): boolean {
  const hasProperName = isTerm(terms[0], 'unknown', 'commonWord', 'area');
  return terms.length <= MAX_LANDMARK_TERM_COUNT && hasProperName && isTerm(terms.at(-1), ...SIGHT_SELECTORS);
}

/** Returns what may name a place: the words beside "near" or "yakınında", a famous sight, or the whole text. */
export function listLandmarkSpans(terms: Term[]): NameSpan[] {
  const runs = [
    ...terms.flatMap((term, index) =>
      isTerm(term, 'near', 'homonym:close') ? listRunsBesideCue(terms, term, index) : [],
    ),
    ...terms.filter((term) => isTerm(term, 'landmark')).map((term) => [term]),
    ...(isSightName(terms) ? [terms] : []),
  ];
  return runs.slice(0, MAX_LANDMARK_SPAN_COUNT).map(createSpan);
}

/** Inside a request, the words of a name ask for nothing, except that "Galata Kulesi" still names the quarter Galata. */
export function markLandmark(terms: Term[], span: NameSpan): Term[] {
  if (span.terms.length >= terms.length) {
    return terms;
  }
  return terms.map((term) =>
    span.terms.includes(term) && !isTerm(term, 'area') ? { ...term, concept: 'landmark' } : term,
  );
}
