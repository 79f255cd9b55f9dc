import { Modal } from '@mantine/core';
import { useEffect, useState, type PropsWithChildren, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

export interface SheetProps extends PropsWithChildren {
  title: string;
  onClose(): void;
}

/** A bottom sheet on a phone and a centred dialog on a wider screen. It is open while it is mounted. */
export function Sheet({ title, onClose, children }: SheetProps): ReactElement {
  const { t } = useTranslation();
  const [openerElement] = useState(() => document.activeElement as HTMLElement | null);
  useEffect(() => () => openerElement?.focus({ preventScroll: true }), [openerElement]);

  return (
    <Modal
      opened
      title={title}
      onClose={onClose}
      closeButtonProps={{ 'aria-label': t('common.close'), size: 48, iconSize: 24, c: 'dimmed', bg: 'none' }}
    >
      {children}
    </Modal>
  );
}
