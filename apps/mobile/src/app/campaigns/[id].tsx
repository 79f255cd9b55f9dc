import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { CampaignDetail } from '@/components/campaigns/campaign-detail';

export default function CampaignScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <CampaignDetail key={id} campaignId={id} />;
}
