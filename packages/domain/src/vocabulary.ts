export const LOCALES = ['tr', 'en'] as const;
export type Locale = (typeof LOCALES)[number];

export const VENUE_CATEGORIES = ['cafe', 'restaurant', 'bar', 'dessert'] as const;
export const SIGHT_CATEGORIES = ['museum', 'gallery', 'historic', 'park', 'beach', 'viewpoint', 'bazaar'] as const;
export const CATEGORIES = [...VENUE_CATEGORIES, ...SIGHT_CATEGORIES] as const;
export type Category = (typeof CATEGORIES)[number];

export const PLACE_KINDS = ['venue', 'sight'] as const;
export type PlaceKind = (typeof PLACE_KINDS)[number];

export function getPlaceKind(category: Category): PlaceKind {
  return VENUE_CATEGORIES.some((venueCategory) => venueCategory === category) ? 'venue' : 'sight';
}

export const VIBE_TAGS = [
  'quiet',
  'lively',
  'view',
  'work_friendly',
  'romantic',
  'family_friendly',
  'historic_atmosphere',
  'nature',
  'artsy',
  'budget',
  'local',
  'late_night',
] as const;
export type VibeTag = (typeof VIBE_TAGS)[number];

export const AMENITIES = ['wifi', 'parking', 'valet', 'outdoor_seating', 'wheelchair', 'card_payment', 'pets'] as const;
export type Amenity = (typeof AMENITIES)[number];

export const CUISINES = [
  'turkish',
  'kebab',
  'seafood',
  'breakfast',
  'meyhane',
  'pizza',
  'italian',
  'burger',
  'asian',
  'vegetarian',
  'vegan',
] as const;
export type Cuisine = (typeof CUISINES)[number];

export const TRANSIT_MODES = ['metro', 'metrobus', 'tram', 'marmaray', 'funicular', 'bus', 'ferry'] as const;
export type TransitMode = (typeof TRANSIT_MODES)[number];

/** The 14 allergens that Turkish menus must declare, then the two mandatory notices. */
export const ALLERGENS = [
  'gluten',
  'crustaceans',
  'egg',
  'fish',
  'peanut',
  'soy',
  'milk',
  'tree_nuts',
  'celery',
  'mustard',
  'sesame',
  'sulphites',
  'lupin',
  'molluscs',
  'alcohol',
  'pork',
] as const;
export type Allergen = (typeof ALLERGENS)[number];

/** In ascending order. */
export const OCCUPANCY_LEVELS = ['low', 'moderate', 'busy', 'full'] as const;
export type OccupancyLevel = (typeof OCCUPANCY_LEVELS)[number];
