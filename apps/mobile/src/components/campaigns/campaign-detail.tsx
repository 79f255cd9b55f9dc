import { makeStyles } from '@rneui/themed';
import { getCampaignStatus, type Campaign } from '@semt/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PlaceCover } from '@/components/places/place-cover';
import { Column, ListGroup, ListRow, QueryState, ScrollScreen, Skeleton, Text } from '@/components/ui';
import { useCampaign } from '@/hooks/queries/use-campaigns';
import { useNow } from '@/hooks/use-now';
import { useFormatters } from '@/i18n/use-formatters';

import { CampaignFooter } from './campaign-footer';
import { CampaignVenues } from './campaign-venues';
import { CostLabel } from './cost-label';
import { useCodeLifetimeText } from './use-code-lifetime-text';

const COVER_HEIGHT = 210;

function CampaignContent({ campaign }: { campaign: Campaign }): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const codeLifetimeText = useCodeLifetimeText(campaign);
  const status = getCampaignStatus(campaign, useNow());
  const date = formatDateTime(status === 'scheduled' ? campaign.startsAt : campaign.endsAt, 'long');
  const [nearestVenue] = campaign.venues;

  return (
    <>
      <Column>
        {nearestVenue && <PlaceCover place={nearestVenue} style={styles.cover} />}
        <CostLabel costPoints={campaign.costPoints} />
        <Text role="heading" variant="display">
          {campaign.title}
        </Text>
        <Text>{campaign.rewardText}</Text>
      </Column>
      <ListGroup>
        <ListRow icon="calendar-outline" title={t(`campaigns.period.${status}`, { date })} />
        <ListRow icon="hourglass-outline" title={codeLifetimeText} subtitle={t('campaigns.refundNote')} />
      </ListGroup>
      <CampaignVenues venues={campaign.venues} />
    </>
  );
}

export function CampaignDetail({ campaignId }: { campaignId: string }): ReactNode {
  const { t } = useTranslation();
  const query = useCampaign(campaignId);
  const skeleton = (
    <>
      <Skeleton height={COVER_HEIGHT} radius="cover" />
      <Skeleton width="60%" height={32} />
      <Skeleton width="85%" height={18} />
      <Skeleton height={120} radius="card" />
    </>
  );

  return (
    <ScrollScreen
      title={t('campaigns.title')}
      footer={query.data && <CampaignFooter campaign={query.data} />}
      onRefresh={query.refetch}
    >
      <QueryState query={query} skeleton={skeleton} errorTitle={t('campaigns.errorTitle')}>
        {(campaign) => <CampaignContent campaign={campaign} />}
      </QueryState>
    </ScrollScreen>
  );
}

const useStyles = makeStyles(({ spacing, radius }) => ({
  cover: { height: COVER_HEIGHT, marginBottom: spacing.sm, borderRadius: radius.cover },
}));
