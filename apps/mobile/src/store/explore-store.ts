import type { Amenity, Category } from '@semt/domain';
import { router } from 'expo-router';
import { create } from 'zustand';

import type { MapRegion } from '@/device/map-view';

import { subscribeToSignOut } from './session-store';

export interface ExploreFilters {
  isOpenNow: boolean;
  isNotCrowded: boolean;
  isReservable: boolean;
  maxDistanceMeters: number | null;
  amenities: Amenity[];
}

export interface ExploreSearch {
  /** `inputText`, once typing has paused. */
  searchText: string;
  categories: Category[];
  filters: ExploreFilters;
  /** Set by "Search this area". It replaces the user's position and the distance filter. */
  area: MapRegion | null;
}

export const EMPTY_FILTERS: ExploreFilters = {
  isOpenNow: false,
  isNotCrowded: false,
  isReservable: false,
  maxDistanceMeters: null,
  amenities: [],
};

export const useExploreStore = create<ExploreSearch & { inputText: string }>(() => ({
  inputText: '',
  searchText: '',
  categories: [],
  filters: EMPTY_FILTERS,
  area: null,
}));

export function resetExploreSearch(): void {
  useExploreStore.setState(useExploreStore.getInitialState());
}

export function updateFilters(changes: Partial<ExploreFilters>): void {
  useExploreStore.setState(({ filters, area }) => ({
    filters: { ...filters, ...changes },
    area: changes.maxDistanceMeters ? null : area,
  }));
}

export function setSearchArea(area: MapRegion | null): void {
  useExploreStore.setState(({ filters }) => ({ area, filters: { ...filters, maxDistanceMeters: null } }));
}

/** Opens Explore on a new search. */
export function openExplore(search: Partial<Pick<ExploreSearch, 'categories' | 'filters'>> = {}): void {
  useExploreStore.setState({ ...useExploreStore.getInitialState(), ...search });
  if (router.canDismiss()) {
    router.dismissAll();
  }
  router.navigate('/explore');
}

export function openReservableVenues(): void {
  openExplore({ filters: { ...EMPTY_FILTERS, isReservable: true } });
}

subscribeToSignOut(resetExploreSearch);
