/** The count at which each badge is earned, in display order. */
export const BADGE_TARGET_COUNTS = {
  first_review: 1,
  verified_reviews_10: 10,
  both_continents: 2,
  districts_5: 5,
  cafes_5: 5,
  cultural_sights_5: 5,
  outdoor_sights_3: 3,
  reservations_5: 5,
  streak_7: 7,
  route_completed: 1,
} as const;

export type BadgeKey = keyof typeof BADGE_TARGET_COUNTS;
export const BADGE_KEYS = Object.keys(BADGE_TARGET_COUNTS) as BadgeKey[];
