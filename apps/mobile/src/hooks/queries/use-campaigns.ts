import type { Campaign, Position } from '@semt/domain';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useRef } from 'react';

import { queryKeys } from '@/lib/query/query-keys';
import { getCampaign, listCampaigns } from '@/services/campaigns.service';

import { usePagedQuery, type PagedQuery } from './use-paged-query';
import { useFetchUserPosition } from './use-user-location';

export function useNearbyCampaigns(): PagedQuery<Campaign> {
  const fetchUserPosition = useFetchUserPosition();
  // A cursor holds a distance, so later pages need the position of the first.
  const positionRef = useRef<Position | null>(null);
  return usePagedQuery({
    queryKey: queryKeys.campaigns.list,
    async fetchPage(cursor) {
      if (cursor === undefined) {
        positionRef.current = await fetchUserPosition();
      }
      return listCampaigns(positionRef.current, cursor);
    },
  });
}

export function useCampaign(campaignId: string): UseQueryResult<Campaign> {
  const fetchUserPosition = useFetchUserPosition();
  return useQuery({
    queryKey: queryKeys.campaigns.detail(campaignId),
    queryFn: async () => getCampaign(campaignId, await fetchUserPosition()),
    // A venue's quota can fill at any moment.
    staleTime: 0,
  });
}
