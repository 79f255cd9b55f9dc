import type { Amenity, Category, TransitMode } from '@semt/domain';

import type { IconName } from '@/components/ui';

export const CATEGORY_ICONS: Record<Category, IconName> = {
  cafe: 'cafe-outline',
  restaurant: 'restaurant-outline',
  bar: 'wine-outline',
  dessert: 'ice-cream-outline',
  museum: 'library-outline',
  gallery: 'color-palette-outline',
  historic: 'hourglass-outline',
  park: 'leaf-outline',
  beach: 'sunny-outline',
  viewpoint: 'telescope-outline',
  bazaar: 'storefront-outline',
};

export const AMENITY_ICONS: Record<Amenity, IconName> = {
  wifi: 'wifi-outline',
  parking: 'car-outline',
  valet: 'key-outline',
  outdoor_seating: 'partly-sunny-outline',
  wheelchair: 'accessibility-outline',
  card_payment: 'card-outline',
  pets: 'paw-outline',
};

export const TRANSIT_ICONS: Record<TransitMode, IconName> = {
  metro: 'subway-outline',
  metrobus: 'bus-outline',
  tram: 'train-outline',
  marmaray: 'subway-outline',
  funicular: 'trending-up-outline',
  bus: 'bus-outline',
  ferry: 'boat-outline',
};
