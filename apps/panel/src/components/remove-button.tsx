import { ActionIcon, type ActionIconProps } from '@mantine/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IoTrashOutline } from 'react-icons/io5';

export function RemoveButton({ name, ...props }: ActionIconProps & { name: string; onClick(): void }): ReactElement {
  const { t } = useTranslation();
  return (
    <ActionIcon variant="subtle" data-tone="neutral" aria-label={t('common.removeNamed', { name })} {...props}>
      <IoTrashOutline size={20} />
    </ActionIcon>
  );
}
