import { isDeepStrictEqual } from 'node:util';

import type { AssistantIntent, Criteria } from '@semt/domain';

import { listRequestedTags } from './criteria';
import { hasRequested, isTerm, KIND_SELECTORS, type Term } from './terms';

const CONFLICTING_TAGS: Record<string, string> = { 'tag:quiet': 'tag:lively', 'tag:lively': 'tag:quiet' };

/** Whether the text adjusts the previous request ("daha ucuz", "what about Moda?", "more") or starts a new one. */
export function isFollowUp(terms: Term[], intentAlone: AssistantIntent): boolean {
  if (intentAlone === 'plan_route' || (intentAlone === 'out_of_scope' && hasRequested(terms, 'offTopic', 'unknown'))) {
    return false;
  }
  if (hasRequested(terms, ...KIND_SELECTORS)) {
    return (
      isTerm(terms[0], 'followUp') ||
      isTerm(
        terms.findLast((term) => !isTerm(term, 'boundary')),
        'followUp',
      )
    );
  }
  const hasDetail = terms.some((term) => isTerm(term, ...KIND_SELECTORS, 'tag', 'amenity', 'area', 'flag', 'drawback'));
  const hasComparative = terms.some((term) => isTerm(term, 'tag') && /[^l]er$/.test(term.tokens[0]?.text ?? ''));
  return (
    hasComparative ||
    hasRequested(terms, 'followUp', 'flag:closer') ||
    (hasDetail && !hasRequested(terms, 'placeNoun', 'request:outing'))
  );
}

function selectLocation(previous: Criteria, current: Criteria, terms: Term[]): Partial<Criteria> {
  const hasNewLocation =
    Boolean(current.area ?? current.landmark ?? current.shore) || hasRequested(terms, 'flag:nearby');
  const { area, landmark, shore, isNearby } = hasNewLocation ? current : previous;
  return {
    area: current.excluded.includes(`area:${area}`) ? null : area,
    isNearby: isNearby || current.isNearby,
    ...(landmark && { landmark }),
    ...(shore && { shore }),
  };
}

/** A new kind of place or location replaces the previous one; qualities and exclusions add up. */
export function mergeCriteria({ pageIndex = 0, ...previous }: Criteria, current: Criteria, terms: Term[]): Criteria {
  const requestedTags = listRequestedTags(current);
  const droppedTags = [...current.excluded, ...requestedTags.flatMap((tag) => CONFLICTING_TAGS[tag] ?? [])];
  const { categories, cuisines, nameKeywords, isDinner } = hasRequested(terms, ...KIND_SELECTORS) ? current : previous;
  const mergeValues = <Value extends string>(kind: string, ...lists: Value[][]): Value[] =>
    [...new Set(lists.flat())].filter((value) => !droppedTags.includes(`${kind}:${value}`));

  const merged: Criteria = {
    ...current,
    ...selectLocation(previous, current, terms),
    ...(nameKeywords && { nameKeywords }),
    ...(isDinner && { isDinner }),
    ...(previous.isBooking && { isBooking: true }),
    categories: mergeValues('category', categories),
    cuisines: mergeValues('cuisine', cuisines, current.cuisines),
    tags: mergeValues('tag', previous.tags, current.tags),
    amenities: mergeValues('amenity', previous.amenities, current.amenities),
    isOpenNow: previous.isOpenNow || current.isOpenNow,
    excluded: [...new Set([...previous.excluded, ...current.excluded])].filter((tag) => !requestedTags.includes(tag)),
  };
  const isAskingForMore = hasRequested(terms, 'followUp') && isDeepStrictEqual(merged, previous);
  return isAskingForMore ? { ...merged, pageIndex: pageIndex + 1 } : merged;
}
