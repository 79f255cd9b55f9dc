import { useQueryClient } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CampaignCard } from '@/components/campaigns/campaign-card';
import { BadgeGrid } from '@/components/rewards/badge-grid';
import { EarningGuide } from '@/components/rewards/earning-guide';
import { RewardsInvitation } from '@/components/rewards/rewards-invitation';
import { RewardsOverview } from '@/components/rewards/rewards-overview';
import { EmptyState, PagedList, Screen, SegmentedTabs, Skeleton } from '@/components/ui';
import { useNearbyCampaigns } from '@/hooks/queries/use-campaigns';
import { useIsSignedIn } from '@/store/session-store';

// Tabs, because anything under a list that keeps paging would be out of reach.
const TAB_KEYS = ['campaigns', 'badges', 'earning'] as const;
const LIST_REPLACEMENTS = { campaigns: undefined, badges: <BadgeGrid />, earning: <EarningGuide /> };

export default function RewardsScreen(): ReactNode {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const isSignedIn = useIsSignedIn();
  const [selectedKey, setSelectedKey] = useState<(typeof TAB_KEYS)[number]>('campaigns');
  const tabKeys = TAB_KEYS.filter((key) => isSignedIn || key !== 'badges');
  const tabs = tabKeys.map((key) => ({ key, label: t(`rewards.tabs.${key}`) }));

  return (
    <Screen title={t('common.tabs.rewards')}>
      <PagedList
        query={useNearbyCampaigns()}
        header={
          <>
            {isSignedIn ? <RewardsOverview /> : <RewardsInvitation />}
            <SegmentedTabs tabs={tabs} selectedKey={selectedKey} onSelect={setSelectedKey} />
          </>
        }
        renderItem={({ item }) => <CampaignCard campaign={item} direction="row" />}
        replacement={LIST_REPLACEMENTS[selectedKey]}
        skeleton={<Skeleton height={150} radius="cover" />}
        errorTitle={t('campaigns.listErrorTitle')}
        empty={
          <EmptyState icon="gift-outline" title={t('campaigns.empty.title')} message={t('campaigns.empty.message')} />
        }
        onRefresh={() => queryClient.invalidateQueries()}
      />
    </Screen>
  );
}
