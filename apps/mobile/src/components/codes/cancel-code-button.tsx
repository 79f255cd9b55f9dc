import type { Code } from '@semt/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { usePointsText } from '@/components/rewards/use-points-text';
import { Button, ConfirmDialog } from '@/components/ui';
import { useCancelCode } from '@/hooks/mutations/use-code-mutations';
import { useGuardedAction } from '@/hooks/use-guarded-action';

export function CancelCodeButton({ code }: { code: Code }): ReactNode {
  const { t } = useTranslation();
  const { formatPoints } = usePointsText();
  const [isConfirming, setIsConfirming] = useState(false);
  const cancelCode = useCancelCode();
  const openConfirmation = useGuardedAction('cancel-code', () => setIsConfirming(true));
  const closeConfirmation = (): void => setIsConfirming(false);

  return (
    <>
      <Button variant="secondary" label={t('codes.cancellation.action')} onPress={openConfirmation} />
      <ConfirmDialog
        isVisible={isConfirming}
        title={t('codes.cancellation.title')}
        message={t('codes.cancellation.message', { points: formatPoints(code.heldPoints) })}
        confirmLabel={t('codes.cancellation.confirm')}
        cancelLabel={t('codes.cancellation.keep')}
        isDestructive
        isLoading={cancelCode.isPending}
        onConfirm={() => cancelCode.mutate(code.id, { onSettled: closeConfirmation })}
        onCancel={closeConfirmation}
      />
    </>
  );
}
