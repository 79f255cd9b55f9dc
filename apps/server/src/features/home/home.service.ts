import type { Home, Locale, PlaceSummary, Position, RecommendedPlace } from '@semt/domain';

import type { Dependencies } from '../../dependencies';
import { listNearbyCampaigns } from '../campaigns/campaigns.service';
import { buildReason } from '../personalisation/reasons';
import { getTasteProfile, GUEST_TASTE_PROFILE } from '../personalisation/taste-profile.queries';
import { selectVariedPlaces } from '../personalisation/variety';
import { createPlaceSummary, type StoredPlaceSummary } from '../places/place-columns';
import { getPopularAndNearbyCandidates, listRecommendedCandidates } from './home.queries';

const CAROUSEL_SIZE = 10;

interface HomeRequest {
  userId: string | undefined;
  position: Position | null;
  locale: Locale;
}

export async function getHome({ pool, clock }: Dependencies, { userId, position, locale }: HomeRequest): Promise<Home> {
  const now = clock.now();
  const profile = userId ? await getTasteProfile(pool, userId) : GUEST_TASTE_PROFILE;
  const [recommended, { popular, nearby }, nearbyCampaigns] = await Promise.all([
    listRecommendedCandidates(pool, profile),
    getPopularAndNearbyCandidates(pool, profile, position, now),
    listNearbyCampaigns(pool, position, now),
  ]);

  const selectCarousel = (summaries: StoredPlaceSummary[], maxPerCategory?: number): PlaceSummary[] =>
    selectVariedPlaces(summaries, CAROUSEL_SIZE, maxPerCategory).map((summary) => createPlaceSummary(summary, now));
  const addReason = (place: PlaceSummary): RecommendedPlace => ({
    reason: buildReason(place, profile, locale),
    ...place,
  });

  return {
    // A limit per category would displace places that are more popular.
    popularPlaces: selectCarousel(popular, CAROUSEL_SIZE),
    recommendedPlaces: selectCarousel(recommended).map(addReason),
    nearbyPlaces: selectCarousel(nearby).map(addReason),
    nearbyCampaigns,
  };
}
