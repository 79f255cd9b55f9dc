import type { Code } from '@semt/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { usePointsText } from '@/components/rewards/use-points-text';
import { DestructiveAction } from '@/components/ui';
import { useCancelCode } from '@/hooks/mutations/use-code-mutations';

export function CancelCodeButton({ code }: { code: Code }): ReactNode {
  const { t } = useTranslation();
  const { formatPoints } = usePointsText();
  const cancelCode = useCancelCode();

  return (
    <DestructiveAction
      variant="secondary"
      label={t('codes.cancellation.action')}
      dialog={{
        title: t('codes.cancellation.title'),
        message: t('codes.cancellation.message', { points: formatPoints(code.heldPoints) }),
        confirmLabel: t('codes.cancellation.confirm'),
        cancelLabel: t('codes.cancellation.keep'),
      }}
      isLoading={cancelCode.isPending}
      onConfirm={(closeDialog) => cancelCode.mutate(code.id, { onSettled: closeDialog })}
    />
  );
}
