import { Button, Text } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { getCampaignStatus, type Campaign } from '@semt/domain';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { queryKeys } from '@/api/query-keys';
import { useServerNow } from '@/api/server-clock';
import { ConfirmSheet } from '@/components/confirm-sheet';
import { DescriptionList } from '@/components/description-list';
import { Page } from '@/components/page';
import { QueryState } from '@/components/query-state';
import { formatAmount, formatInstant } from '@/i18n/formatters';
import { endCampaign, getCampaign } from '@/services/campaigns.service';

import { RedemptionReport } from './redemption-report';

function CampaignDetails({ campaign }: { campaign: Campaign }): ReactElement {
  const { t } = useTranslation();
  const status = getCampaignStatus(campaign, useServerNow());
  const [isEnding, endSheet] = useDisclosure();
  const venueNames = campaign.venues.map(({ name, isQuotaFull }) =>
    isQuotaFull ? t('campaigns.quotaFull', { name }) : name,
  );

  return (
    <Page
      title={campaign.title}
      subtitle={t(`campaigns.statuses.${status}`)}
      parent={{ href: '/admin/campaigns', label: t('navigation.campaigns') }}
    >
      <DescriptionList
        entries={[
          [t('campaigns.fields.rewardText'), campaign.rewardText],
          [t('campaigns.fields.costPoints'), formatAmount(campaign.costPoints)],
          [t('campaigns.fields.startsAt'), formatInstant(campaign.startsAt)],
          [t('campaigns.fields.endsAt'), formatInstant(campaign.endsAt)],
          [t('campaigns.fields.codeTtlHours'), formatAmount(campaign.codeTtlHours)],
          [t('campaigns.fields.dailyQuotaPerVenue'), formatAmount(campaign.dailyQuotaPerVenue)],
          [t('campaigns.fields.venues'), venueNames.join('\n')],
        ]}
      />
      <RedemptionReport campaignId={campaign.id} />
      {status !== 'ended' && (
        <Button variant="subtle" data-tone="error" onClick={endSheet.open}>
          {t('campaigns.end')}
        </Button>
      )}
      {isEnding && (
        <ConfirmSheet
          title={t('campaigns.endTitle')}
          confirmLabel={t('campaigns.end')}
          successMessage={t('campaigns.endDone')}
          onConfirm={() => endCampaign(campaign.id)}
          onClose={endSheet.close}
        >
          <Text>{t('campaigns.endHint')}</Text>
        </ConfirmSheet>
      )}
    </Page>
  );
}

export function CampaignPage({ campaignId }: { campaignId: string }): ReactElement {
  const query = useQuery({ queryKey: queryKeys.campaign(campaignId), queryFn: () => getCampaign(campaignId) });
  return <QueryState query={query}>{(campaign) => <CampaignDetails campaign={campaign} />}</QueryState>;
}
