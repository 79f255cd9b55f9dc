import { calculateDistanceMeters, type CampaignVenue } from '@semt/domain';

import { useUserLocation } from '@/hooks/queries/use-user-location';

/** A code's venues arrive in name order, because the code is fetched without a position. */
export function useVenuesByDistance(venues: CampaignVenue[]): CampaignVenue[] {
  const { position } = useUserLocation();
  if (!position) {
    return venues;
  }
  return [...venues].sort(
    (first, second) => calculateDistanceMeters(position, first) - calculateDistanceMeters(position, second),
  );
}
