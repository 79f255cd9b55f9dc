import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DestructiveAction } from '@/components/ui';
import { useDeleteRoute } from '@/hooks/mutations/use-route-mutations';
import { navigateBack } from '@/lib/navigation';

export function DeleteRouteButton({ routeId }: { routeId: string }): ReactNode {
  const { t } = useTranslation();
  const { mutate: deleteRoute, isPending } = useDeleteRoute();

  return (
    <DestructiveAction
      label={t('routes.saved.delete')}
      dialog={{
        title: t('routes.saved.deleteTitle'),
        message: t('routes.saved.deleteMessage'),
        confirmLabel: t('routes.saved.delete'),
      }}
      isLoading={isPending}
      onConfirm={(closeDialog) => deleteRoute(routeId, { onSuccess: navigateBack, onSettled: closeDialog })}
    />
  );
}
