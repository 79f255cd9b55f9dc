import {
  parseDislikedTag,
  VOCABULARY_LABELS,
  type AssistantCard,
  type Criteria,
  type Locale,
  type PlaceSummary,
} from '@semt/domain';

import { buildReason } from '../personalisation/reasons';
import { ASSISTANT_WORDING } from './assistant-wording';
import { getUnconfirmedCriteria, isSpecialityUnconfirmed, listSufficientCuisines } from './criteria-match';
import type { Search, SearchScope } from './recommendations.queries';

function listUnconfirmedLabels(place: PlaceSummary, criteria: Criteria, locale: Locale): string[] {
  const labels = VOCABULARY_LABELS[locale];
  const { cuisines, tags, amenities, isOpenNow } = getUnconfirmedCriteria(place, criteria);
  return [
    ...cuisines.map((cuisine) => labels.cuisine[cuisine]),
    ...tags.map((tag) => labels.tag[tag]),
    ...amenities.map((amenity) => labels.amenity[amenity]),
    ...(isOpenNow ? [ASSISTANT_WORDING[locale].openNow] : []),
  ];
}

export function createCard(place: PlaceSummary, { criteria, profile }: Search, locale: Locale): AssistantCard {
  return {
    place,
    reason: buildReason(place, profile, locale, { ...criteria, cuisines: listSufficientCuisines(criteria) }),
    unconfirmedLabels: listUnconfirmedLabels(place, criteria, locale),
  };
}

/** Says how well `cards` match the request, and which criteria no stored fact confirms. */
export function describeMatch(cards: AssistantCard[], criteria: Criteria, locale: Locale): string {
  const wording = ASSISTANT_WORDING[locale];
  if (cards.length === 0) {
    const noPlaces = criteria.amenities.includes('wheelchair') ? wording.noAccessiblePlaces : wording.noPlaces;
    return criteria.pageIndex ? wording.noMorePlaces : noPlaces;
  }
  const labels = [...new Set(cards.flatMap((card) => card.unconfirmedLabels))].join(', ');
  if (labels !== '') {
    const hasFullMatch = cards.some((card) => card.unconfirmedLabels.length === 0);
    return hasFullMatch ? wording.describeSomeMatch(labels) : wording.describeNoneMatch(labels);
  }
  if (criteria.pageIndex) {
    return wording.morePlaces;
  }
  const places = cards.map(({ place }) => place);
  return isSpecialityUnconfirmed(places, criteria) ? wording.noSpeciality : wording.allMatch;
}

/** Says how the searched location differs from the requested one, if it does. */
export function describeLocation(
  { criteria, userLocation }: Search,
  widenedScope: SearchScope | undefined,
  locale: Locale,
): string | undefined {
  const wording = ASSISTANT_WORDING[locale];
  const origin = criteria.landmark?.name ?? criteria.area;
  if (widenedScope) {
    return widenedScope.type === 'circle'
      ? wording.describeWiderCircle(origin, widenedScope.radiusMeters / 1000)
      : wording.describeWholeCity(origin);
  }
  return criteria.isNearby && !userLocation && !criteria.landmark ? wording.locationOff : undefined;
}

export function describeDislikes(dislikedTags: string[], locale: Locale): string {
  const wording = ASSISTANT_WORDING[locale];
  const labels = dislikedTags
    .flatMap((tag) => parseDislikedTag(tag) ?? [])
    .map(({ kind, value }) =>
      kind === 'area' ? value : (VOCABULARY_LABELS[locale][kind] as Record<string, string>)[value],
    );
  return labels.length > 0 ? wording.describeSavedDislike(labels.join(', ')) : wording.unsavedDislike;
}
