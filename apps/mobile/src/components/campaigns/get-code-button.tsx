import type { Campaign } from '@semt/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { usePointsText } from '@/components/rewards/use-points-text';
import { Banner, Button, ConfirmDialog } from '@/components/ui';
import { useCreateCode } from '@/hooks/mutations/use-code-mutations';
import { useGuardedAction } from '@/hooks/use-guarded-action';
import { translateError } from '@/i18n/translate-error';

import { AllVenuesFullBanner } from './campaign-venues';
import { useCodeLifetimeText } from './use-code-lifetime-text';

/** The buttons that can replace this one share the id, so that any of them takes over a guest's tap after sign-in. */
export const GET_CODE_ACTION_ID = 'get-code';

export function GetCodeButton({ campaign }: { campaign: Campaign }): ReactNode {
  const { t } = useTranslation();
  const { formatPoints } = usePointsText();
  const codeLifetimeText = useCodeLifetimeText(campaign);
  const [isConfirming, setIsConfirming] = useState(false);
  const createCode = useCreateCode();
  const openConfirmation = useGuardedAction(GET_CODE_ACTION_ID, () => {
    createCode.reset();
    setIsConfirming(true);
  });

  return (
    <>
      <Button label={t('campaigns.getCode')} icon="qr-code-outline" onPress={openConfirmation} />
      <ConfirmDialog
        isVisible={isConfirming && !createCode.isSuccess}
        title={t('campaigns.confirmation.title', { points: formatPoints(campaign.costPoints) })}
        message={`${codeLifetimeText}. ${t('campaigns.refundNote')}`}
        confirmLabel={t('campaigns.confirmation.confirm')}
        isLoading={createCode.isPending}
        onConfirm={() => createCode.mutate(campaign.id)}
        onCancel={() => setIsConfirming(false)}
      >
        <AllVenuesFullBanner venues={campaign.venues} />
        {createCode.error && <Banner tone="error" message={translateError(createCode.error)} />}
      </ConfirmDialog>
    </>
  );
}
