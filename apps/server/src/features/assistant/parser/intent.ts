import type { AssistantIntent } from '@semt/domain';

import { hasLocativeEnding } from './stems';
import {
  getLastWord,
  hasRequested,
  isTerm,
  KIND_SELECTORS,
  listRequested,
  type ConceptSelector,
  type Term,
} from './terms';

const DETAIL_SELECTORS: ConceptSelector[] = ['tag', 'amenity', 'area', 'flag', 'drawback', 'landmark'];

function countTerms(terms: Term[], ...selectors: ConceptSelector[]): number {
  return terms.filter((term) => term.polarity !== 'ignored' && isTerm(term, ...selectors)).length;
}

function countKinds(terms: Term[]): number {
  return new Set(listRequested(terms, ...KIND_SELECTORS).map(({ concept }) => concept)).size;
}

/** "Why is tea brown?" has a category word, but nothing in it asks for a place. */
function isGeneralQuestion(terms: Term[]): boolean {
  const isDescribedKind = hasRequested(terms, ...KIND_SELECTORS) && hasRequested(terms, ...DETAIL_SELECTORS);
  return (
    hasRequested(terms, 'offTopic:question') &&
    hasRequested(terms, 'unknown', 'offTopic:service', 'offTopic:subject') &&
    !hasRequested(terms, 'request', 'placeNoun', 'flag', 'route', 'dislike') &&
    !isDescribedKind
  );
}

function isOffTopic(terms: Term[]): boolean {
  const hasKind = countTerms(terms, ...KIND_SELECTORS) > 0;
  if (hasRequested(terms, 'offTopic:task')) {
    const signals: ConceptSelector[][] = [
      KIND_SELECTORS,
      ['request:suggestion', 'request:outing'],
      ['placeNoun'],
      ['flag'],
    ];
    return signals.filter((selectors) => hasRequested(terms, ...selectors)).length < 2;
  }
  if (hasRequested(terms, 'offTopic:service')) {
    return !hasKind && !hasRequested(terms, 'request:outing', 'route:dayOut');
  }
  const hasOuting = hasRequested(terms, 'placeNoun', 'request:outing', 'route:explicit', 'route:dayOut');
  return hasRequested(terms, 'offTopic:subject') && !hasKind && !hasOuting && countTerms(terms, 'tag', 'amenity') < 2;
}

/** A diet ("I am vegan") or a liking beside a dislike only explains it. */
function hasRequestBesideDislike(terms: Term[]): boolean {
  if (hasRequested(terms, 'request:suggestion', 'request:outing', 'route:explicit', 'route:plan', 'flag')) {
    return true;
  }
  const hasKind = listRequested(terms, 'category', 'cuisine').some(
    (term) => !isTerm(term, 'cuisine:vegan', 'cuisine:vegetarian'),
  );
  const hasDetail = hasRequested(terms, 'tag', 'amenity', 'area', 'cuisine', 'followUp:more');
  if (hasRequested(terms, 'request:wish')) {
    return hasKind || hasDetail || hasRequested(terms, 'placeNoun') || !hasRequested(terms, 'time:lasting', 'unknown');
  }
  return (hasKind || hasRequested(terms, 'placeNoun')) && !hasRequested(terms, 'liking');
}

/** Meat is no saved dislike: "et yemiyorum" gets vegetarian places instead. */
function isDislikeOnly(terms: Term[]): boolean {
  const hasPlaceDislike = terms
    .filter((term) => term.polarity === 'disliked' && !isTerm(term, 'food:meat'))
    .some((term) => isTerm(term, ...KIND_SELECTORS, 'tag', 'drawback', 'area', 'placeNoun'));
  return hasPlaceDislike && !hasRequestBesideDislike(terms);
}

function hasStopSequence(terms: Term[]): boolean {
  const steps = listRequested(terms, ...KIND_SELECTORS, 'landmark', 'request:outing', 'tag:view', 'area', 'route:then');
  const isStop = (term: Term): boolean => !isTerm(term, 'route:then');
  return !steps.slice(steps.findIndex(isStop), steps.findLastIndex(isStop)).every(isStop);
}

/** "Museum in the morning, park in the afternoon": kinds and parts of the day alternate at least twice. */
function hasTimetable(terms: Term[]): boolean {
  const dayPartFlags = listRequested(terms, ...KIND_SELECTORS, 'time:dayPart').map((term) => isTerm(term, 'time'));
  const runCount = dayPartFlags.filter((isDayPart, index) => isDayPart !== dayPartFlags[index - 1]).length;
  return countKinds(terms) > 1 && runCount >= 4;
}

function isRouteRequest(terms: Term[]): boolean {
  if (hasRequested(terms, 'route:explicit') || hasStopSequence(terms) || hasTimetable(terms)) {
    return true;
  }
  const kindCount = countKinds(terms);
  if (hasRequested(terms, 'route:plan')) {
    const isAboutOuting = countTerms(terms, ...DETAIL_SELECTORS, 'time') >= countTerms(terms, 'unknown');
    return hasRequested(terms, 'time:dayPart', 'route:dayOut') || kindCount > 1 || (kindCount === 0 && isAboutOuting);
  }
  const isSingleStop = kindCount === 1 || (kindCount === 0 && hasRequested(terms, 'placeNoun'));
  return hasRequested(terms, 'route:dayOut') && !isSingleStop;
}

/** A detail such as "dog" or "Kadıköy" asks for a place only with a wish, or when it is most of the text. */
function isPlaceRequest(terms: Term[]): boolean {
  if (countTerms(terms, ...KIND_SELECTORS, 'placeNoun', 'request:outing') > 0) {
    return true;
  }
  // "Kanlıca'da yoğurt": a local speciality outside the vocabulary.
  if (terms.length === 2 && isTerm(terms[0], 'area') && hasLocativeEnding(getLastWord(terms[0]))) {
    return true;
  }
  const detailCount = countTerms(terms, ...DETAIL_SELECTORS, 'request:suggestion', 'request:booking');
  return detailCount > countTerms(terms, 'unknown') || (detailCount > 0 && hasRequested(terms, 'request', 'refuse'));
}

export function detectIntent(terms: Term[]): AssistantIntent {
  if (isOffTopic(terms) || isGeneralQuestion(terms)) {
    return 'out_of_scope';
  }
  if (isDislikeOnly(terms)) {
    return 'add_dislike';
  }
  if (isRouteRequest(terms)) {
    return 'plan_route';
  }
  return isPlaceRequest(terms) ? 'recommend' : 'out_of_scope';
}
