import { AMENITIES } from '@semt/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { LocationOffBanner } from '@/components/location/location-off-banner';
import { Chip, ChipGroup, Section } from '@/components/ui';
import { useUserLocation } from '@/hooks/queries/use-user-location';
import { useFormatters } from '@/i18n/use-formatters';
import { useVocabulary } from '@/i18n/use-locale';
import { toggleItem } from '@/lib/toggle-item';
import { updateFilters, useExploreStore } from '@/store/explore-store';
import { AMENITY_ICONS } from '@/theme/vocabulary-icons';

const DISTANCE_OPTIONS_METERS = [500, 1000, 3000, 10_000];

export function FilterOptions(): ReactNode {
  const { t } = useTranslation();
  const vocabulary = useVocabulary();
  const { formatDistance } = useFormatters();
  const { offReason } = useUserLocation();
  const { isOpenNow, isNotCrowded, isReservable, maxDistanceMeters, amenities } = useExploreStore(
    (state) => state.filters,
  );

  return (
    <>
      <Section variant="heading" title={t('explore.filters.rightNow')}>
        <ChipGroup>
          <Chip
            icon="time-outline"
            label={t('explore.filters.openNow')}
            isSelected={isOpenNow}
            onPress={() => updateFilters({ isOpenNow: !isOpenNow })}
          />
          <Chip
            icon="people-outline"
            label={t('explore.filters.notCrowded')}
            isSelected={isNotCrowded}
            onPress={() => updateFilters({ isNotCrowded: !isNotCrowded })}
          />
        </ChipGroup>
      </Section>
      <Section variant="heading" title={t('explore.filters.distance')}>
        {offReason ? (
          <LocationOffBanner offReason={offReason} />
        ) : (
          <ChipGroup>
            {DISTANCE_OPTIONS_METERS.map((meters) => (
              <Chip
                key={meters}
                label={formatDistance(meters)}
                isSelected={meters === maxDistanceMeters}
                onPress={() => updateFilters({ maxDistanceMeters: meters === maxDistanceMeters ? null : meters })}
              />
            ))}
          </ChipGroup>
        )}
      </Section>
      <Section variant="heading" title={t('explore.filters.amenities')}>
        <ChipGroup>
          <Chip
            icon="calendar-outline"
            label={t('explore.filters.reservable')}
            isSelected={isReservable}
            onPress={() => updateFilters({ isReservable: !isReservable })}
          />
          {AMENITIES.map((amenity) => (
            <Chip
              key={amenity}
              icon={AMENITY_ICONS[amenity]}
              label={vocabulary.amenity[amenity]}
              isSelected={amenities.includes(amenity)}
              onPress={() => updateFilters({ amenities: toggleItem(amenities, amenity) })}
            />
          ))}
        </ChipGroup>
      </Section>
    </>
  );
}
