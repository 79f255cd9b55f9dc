import { getCampaignStatus, type Campaign } from '@semt/domain';
import { noop } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { usePointsText } from '@/components/rewards/use-points-text';
import { Banner, Button, ProgressBar, Row, Text } from '@/components/ui';
import { useActiveCodes } from '@/hooks/queries/use-codes';
import { useRewardsSummary } from '@/hooks/queries/use-rewards';
import { useGuardedAction } from '@/hooks/use-guarded-action';
import { useNow } from '@/hooks/use-now';
import { openCode } from '@/lib/navigation';
import { MAX_PINNED_FONT_SCALE } from '@/theme/text-scale';

import { GET_CODE_ACTION_ID, GetCodeButton } from './get-code-button';

function ShowCodeButton({ codeId }: { codeId: string }): ReactNode {
  const { t } = useTranslation();
  const showCode = useGuardedAction(GET_CODE_ACTION_ID, () => openCode(codeId), { isAllowedOffline: true });
  return <Button label={t('campaigns.showCode')} icon="qr-code-outline" onPress={showCode} />;
}

function BalanceText({ availablePoints }: { availablePoints: number }): ReactNode {
  const { t } = useTranslation();
  const { formatPoints } = usePointsText();
  return (
    <Text variant="detail" color="textMuted" align="center" maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}>
      {t('campaigns.balance', { points: formatPoints(availablePoints) })}
    </Text>
  );
}

function MissingPoints({ availablePoints, costPoints }: { availablePoints: number; costPoints: number }): ReactNode {
  const { t } = useTranslation();
  const { formatPoints } = usePointsText();
  // Consumes a guest's tap after sign-in, so that no confirmation opens when the balance rises later.
  const discardAction = useGuardedAction(GET_CODE_ACTION_ID, noop);
  const label = t('campaigns.missing', { points: formatPoints(costPoints - availablePoints) });

  return (
    <>
      <Row wrap justify="space-between">
        <Text variant="label" maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}>
          {label}
        </Text>
        <BalanceText availablePoints={availablePoints} />
      </Row>
      <ProgressBar fraction={Math.max(availablePoints, 0) / costPoints} accessibilityLabel={label} />
      <Button label={t('campaigns.getCode')} icon="lock-closed-outline" isDisabled onPress={discardAction} />
    </>
  );
}

export function CampaignFooter({ campaign }: { campaign: Campaign }): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const summary = useRewardsSummary().data;
  const heldCode = useActiveCodes().data?.find(({ campaignId }) => campaignId === campaign.id);

  if (heldCode) {
    return <ShowCodeButton codeId={heldCode.id} />;
  }
  if (getCampaignStatus(campaign, now) !== 'active' || campaign.venues.length === 0) {
    return <Banner icon="time-outline" message={t('errors.campaign_not_active')} />;
  }
  if (summary && summary.availablePoints < campaign.costPoints) {
    return <MissingPoints availablePoints={summary.availablePoints} costPoints={campaign.costPoints} />;
  }
  return (
    <>
      {summary && <BalanceText availablePoints={summary.availablePoints} />}
      <GetCodeButton campaign={campaign} />
    </>
  );
}
