import type { Campaign } from '@semt/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Carousel, Section } from '@/components/ui';

import { CampaignCard } from './campaign-card';

const CARD_WIDTH = 280;

export function CampaignCarousel({ campaigns }: { campaigns: Campaign[] }): ReactNode {
  const { t } = useTranslation();
  if (campaigns.length === 0) {
    return null;
  }
  return (
    <Section title={t('campaigns.nearby.title')} subtitle={t('campaigns.nearby.subtitle')}>
      <Carousel
        items={campaigns}
        itemWidth={CARD_WIDTH}
        renderItem={(campaign) => <CampaignCard campaign={campaign} direction="column" />}
      />
    </Section>
  );
}
