import { useState, type ComponentProps, type ReactNode } from 'react';

import { checkConnection } from '@/lib/check-connection';

import { Button } from './button';
import { ConfirmDialog } from './confirm-dialog';

interface DestructiveActionProps {
  label: string;
  variant?: 'destructive' | 'secondary';
  dialog: Pick<ComponentProps<typeof ConfirmDialog>, 'title' | 'message' | 'confirmLabel' | 'cancelLabel'>;
  isLoading: boolean;
  /** Pass `closeDialog` to the mutation's `onSettled`, so that the dialog does not cover its toast. */
  onConfirm: (closeDialog: () => void) => void;
}

/** A button that asks before a write that cannot be undone. Offline it shows "No connection" instead. */
export function DestructiveAction(props: DestructiveActionProps): ReactNode {
  const { label, variant = 'destructive', dialog, isLoading, onConfirm } = props;
  const [isConfirming, setIsConfirming] = useState(false);
  const closeDialog = (): void => setIsConfirming(false);

  return (
    <>
      <Button variant={variant} label={label} onPress={() => setIsConfirming(checkConnection())} />
      <ConfirmDialog
        {...dialog}
        isVisible={isConfirming}
        isDestructive
        isLoading={isLoading}
        onConfirm={() => onConfirm(closeDialog)}
        onCancel={closeDialog}
      />
    </>
  );
}
