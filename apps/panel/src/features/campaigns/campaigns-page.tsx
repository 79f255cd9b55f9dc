import { Badge, Button } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { getCampaignStatus, type Campaign, type CampaignStatus } from '@semt/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IoAdd, IoGiftOutline } from 'react-icons/io5';

import { queryKeys } from '@/api/query-keys';
import { useServerNow } from '@/api/server-clock';
import { EmptyState } from '@/components/empty-state';
import { ListRow } from '@/components/list-row';
import { Page } from '@/components/page';
import { PagedList } from '@/components/paged-list';
import { usePagedQuery } from '@/hooks/use-paged-query';
import { listCampaigns } from '@/services/campaigns.service';
import type { Tone } from '@/theme/theme';

import { NewCampaignSheet } from './new-campaign-sheet';

const STATUS_TONES: Record<CampaignStatus, Tone> = { scheduled: 'warning', active: 'success', ended: 'neutral' };

export function CampaignsPage(): ReactElement {
  const { t } = useTranslation();
  const now = useServerNow();
  const query = usePagedQuery(queryKeys.campaigns, listCampaigns);
  const [isAdding, newCampaignSheet] = useDisclosure();

  function renderCampaign(campaign: Campaign): ReactElement {
    const { id, title, costPoints, venues } = campaign;
    const status = getCampaignStatus(campaign, now);
    return (
      <ListRow
        key={id}
        href={`/admin/campaigns/${id}`}
        title={title}
        subtitle={[
          t('campaigns.points', { count: costPoints }),
          t('campaigns.venueCount', { count: venues.length }),
        ].join(' · ')}
        trailing={<Badge data-tone={STATUS_TONES[status]}>{t(`campaigns.statuses.${status}`)}</Badge>}
      />
    );
  }

  return (
    <Page title={t('navigation.campaigns')}>
      <Button leftSection={<IoAdd size={20} />} onClick={newCampaignSheet.open}>
        {t('campaigns.add')}
      </Button>
      <PagedList
        query={query}
        renderItem={renderCampaign}
        emptyState={<EmptyState icon={IoGiftOutline} title={t('campaigns.empty')} hint={t('campaigns.emptyHint')} />}
      />
      {isAdding && <NewCampaignSheet onClose={newCampaignSheet.close} />}
    </Page>
  );
}
