import { isOpenLate, type Category, type Criteria, type Cuisine, type PlaceSummary, type VibeTag } from '@semt/domain';

import { splitSearchWords } from '../search/search-lexemes';

/** The requested criteria that a place's stored facts do not confirm. */
type UnconfirmedCriteria = Pick<Criteria, 'cuisines' | 'tags' | 'amenities' | 'isOpenNow'>;

/** Returns the cuisines that satisfy the requested diet. A vegan place also serves a vegetarian. */
export function listDietCuisines({ cuisines }: Criteria): Cuisine[] {
  return cuisines.includes('vegetarian') ? ['vegetarian', 'vegan'] : cuisines.filter((cuisine) => cuisine === 'vegan');
}

/** Returns the categories that qualify a place alone. "Italian restaurant" does not ask for any restaurant. */
export function listSufficientCategories({ categories, cuisines, isBooking }: Criteria): Category[] {
  if (isBooking && categories.length + cuisines.length === 0) {
    return ['restaurant', 'cafe'];
  }
  return categories.filter((category) => category !== 'restaurant' || cuisines.length === 0);
}

export function listSufficientCuisines(criteria: Criteria): Cuisine[] {
  return [...criteria.cuisines, ...listDietCuisines(criteria)];
}

export function listSufficientKinds(criteria: Criteria): (Category | Cuisine)[] {
  return [...listSufficientCategories(criteria), ...listSufficientCuisines(criteria)];
}

export function countKinds(criteria: Criteria): number {
  return listSufficientCategories(criteria).length + criteria.cuisines.length;
}

function isTagConfirmed({ tags, kind, hours }: PlaceSummary, tag: VibeTag): boolean {
  return tags.includes(tag) || (tag === 'late_night' && kind === 'venue' && hours.some(isOpenLate));
}

export function getUnconfirmedCriteria(place: PlaceSummary, criteria: Criteria): UnconfirmedCriteria {
  const dietCuisines = place.kind === 'venue' ? listDietCuisines(criteria) : [];
  return {
    cuisines: dietCuisines.some((cuisine) => place.cuisines.includes(cuisine)) ? [] : dietCuisines.slice(0, 1),
    tags: criteria.tags.filter((tag) => !isTagConfirmed(place, tag)),
    amenities: criteria.amenities.filter((amenity) => !place.amenities.includes(amenity)),
    isOpenNow: criteria.isOpenNow && place.hours.length === 0,
  };
}

/** Whether the request asks for a speciality, such as kumpir, that the name of none of `places` states. */
export function isSpecialityUnconfirmed(places: PlaceSummary[], { nameKeywords }: Criteria): boolean {
  const words = places.flatMap(({ name }) => splitSearchWords(name));
  return nameKeywords?.every((keyword) => !words.some((word) => word.startsWith(keyword))) ?? false;
}
