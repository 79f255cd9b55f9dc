import type { Home } from '@semt/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CampaignCarousel } from '@/components/campaigns/campaign-carousel';
import { LocationPrimer } from '@/components/location/location-primer';
import { EmptyState } from '@/components/ui';

import { PlaceCarousel } from './place-carousel';

export function HomeFeed({ home }: { home: Home }): ReactNode {
  const { t } = useTranslation();

  if (Object.values(home).every((items) => items.length === 0)) {
    return <EmptyState icon="compass-outline" title={t('home.empty.title')} message={t('home.empty.message')} />;
  }
  const isPersonalised = home.recommendedPlaces.length > 0;
  const popularCarousel = <PlaceCarousel kind="popular" places={home.popularPlaces} />;

  return (
    <>
      {isPersonalised ? <PlaceCarousel kind="recommended" places={home.recommendedPlaces} /> : popularCarousel}
      <PlaceCarousel kind="nearby" places={home.nearbyPlaces} />
      <CampaignCarousel campaigns={home.nearbyCampaigns} />
      {isPersonalised && popularCarousel}
      <LocationPrimer />
    </>
  );
}
