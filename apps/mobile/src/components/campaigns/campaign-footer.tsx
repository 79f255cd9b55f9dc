import { getCampaignStatus, type Campaign } from '@semt/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { usePointsText } from '@/components/rewards/use-points-text';
import { Banner, Button, ProgressBar, Row, Text } from '@/components/ui';
import { useActiveCodes } from '@/hooks/queries/use-codes';
import { useRewardsSummary } from '@/hooks/queries/use-rewards';
import { useNow } from '@/hooks/use-now';
import { openCode } from '@/lib/navigation';

import { GetCodeButton } from './get-code-button';

export function CampaignFooter({ campaign }: { campaign: Campaign }): ReactNode {
  const { t } = useTranslation();
  const { formatPoints } = usePointsText();
  const now = useNow();
  const summary = useRewardsSummary().data;
  const heldCode = useActiveCodes().data?.find(({ campaignId }) => campaignId === campaign.id);

  if (heldCode) {
    return <Button label={t('campaigns.showCode')} icon="qr-code-outline" onPress={() => openCode(heldCode.id)} />;
  }
  if (getCampaignStatus(campaign, now) !== 'active' || campaign.venues.length === 0) {
    return <Banner icon="time-outline" message={t('errors.campaign_not_active')} />;
  }

  const balanceText = summary && (
    <Text variant="detail" color="textMuted" align="center">
      {t('campaigns.balance', { points: formatPoints(summary.availablePoints) })}
    </Text>
  );
  if (!summary || summary.availablePoints >= campaign.costPoints) {
    return (
      <>
        {balanceText}
        <GetCodeButton campaign={campaign} />
      </>
    );
  }

  const missingText = t('campaigns.missing', { points: formatPoints(campaign.costPoints - summary.availablePoints) });
  return (
    <>
      <Row wrap justify="space-between">
        <Text variant="label">{missingText}</Text>
        {balanceText}
      </Row>
      <ProgressBar
        fraction={Math.max(summary.availablePoints, 0) / campaign.costPoints}
        accessibilityLabel={missingText}
      />
      <Button label={t('campaigns.getCode')} icon="lock-closed-outline" isDisabled onPress={() => {}} />
    </>
  );
}
