import { useDebouncedValue } from '@mantine/hooks';
import type { PlaceSummary } from '@semt/domain';

import { queryKeys } from '@/api/query-keys';
import { searchPlaces } from '@/services/places.service';

import { usePagedQuery, type PagedQuery } from './use-paged-query';

const DEBOUNCE_MS = 250;

export function usePlaceSearch(searchText: string): PagedQuery<PlaceSummary> {
  const [debouncedText] = useDebouncedValue(searchText.trim(), DEBOUNCE_MS);
  return usePagedQuery(queryKeys.placeSearch(debouncedText), (cursor) => searchPlaces(debouncedText, cursor));
}
