import { Button, Stack } from '@mantine/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useSave } from '@/hooks/use-save';

import { ErrorNotice } from './notice';
import { Sheet, type SheetProps } from './sheet';

interface ConfirmSheetProps extends SheetProps {
  confirmLabel: string;
  successMessage: string;
  onConfirm(): Promise<unknown>;
}

/** Asks before a destructive write. */
export function ConfirmSheet({
  title,
  confirmLabel,
  successMessage,
  onConfirm,
  onClose,
  children,
}: ConfirmSheetProps): ReactElement {
  const { t } = useTranslation();
  const mutation = useSave({ save: onConfirm, successMessage, onSuccess: onClose });
  return (
    <Sheet title={title} onClose={onClose}>
      {children}
      <Stack gap="sm" mt="lg">
        <ErrorNotice error={mutation.error} />
        <Button variant="danger" loading={mutation.isPending} onClick={() => mutation.mutate()}>
          {confirmLabel}
        </Button>
        <Button variant="default" onClick={onClose}>
          {t('common.goBack')}
        </Button>
      </Stack>
    </Sheet>
  );
}
