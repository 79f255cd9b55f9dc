import type { Place } from '@semt/domain';
import { useTranslation } from 'react-i18next';

import { Column } from '@/components/ui';

import { AboutSection } from './about-section';
import { AmenitiesSection } from './amenities-section';
import { ContactSection } from './contact-section';
import { DataCredit } from './data-credit';
import { DislikeSection } from './dislike-section';
import { HoursSection } from './hours-section';
import type { PlaceTab } from './place-tab';
import { TransitSection } from './transit-section';

export function useOverviewTab(place: Place): PlaceTab {
  const { t } = useTranslation();
  const sections = (
    <Column key="sections" gap="lg">
      <AboutSection place={place} />
      <AmenitiesSection amenities={place.amenities} />
      <HoursSection hours={place.hours} />
      <TransitSection stops={place.transit} />
      <ContactSection place={place} />
      <DislikeSection placeId={place.id} />
      <DataCredit />
    </Column>
  );
  return { key: 'overview', label: t('place.overview'), rows: [sections] };
}
