import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ConfirmDialog } from '@/components/ui';
import { useDeleteRoute } from '@/hooks/mutations/use-route-mutations';
import { useGuardedAction } from '@/hooks/use-guarded-action';
import { navigateBack } from '@/lib/navigation';

export function DeleteRouteButton({ routeId }: { routeId: string }): ReactNode {
  const { t } = useTranslation();
  const [isDialogVisible, setIsDialogVisible] = useState(false);
  const { mutate: deleteRoute, isPending } = useDeleteRoute();
  const openDialog = useGuardedAction('delete-route', () => setIsDialogVisible(true));
  const closeDialog = (): void => setIsDialogVisible(false);

  return (
    <>
      <Button variant="destructive" label={t('routes.saved.delete')} onPress={openDialog} />
      <ConfirmDialog
        isVisible={isDialogVisible}
        isDestructive
        isLoading={isPending}
        title={t('routes.saved.deleteTitle')}
        message={t('routes.saved.deleteMessage')}
        confirmLabel={t('routes.saved.delete')}
        onConfirm={() => deleteRoute(routeId, { onSuccess: navigateBack, onSettled: closeDialog })}
        onCancel={closeDialog}
      />
    </>
  );
}
