import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet } from './bottom-sheet';
import { Button, ButtonRow } from './button';

interface FilterSheetProps extends PropsWithChildren {
  isVisible: boolean;
  title: string;
  activeCount: number;
  closeLabel: string;
  onClear: () => void;
  onClose: () => void;
}

/** A sheet of choices that apply at once. */
export function FilterSheet({ activeCount, closeLabel, onClear, ...sheetProps }: FilterSheetProps): ReactNode {
  const { t } = useTranslation();
  const footer = (
    <ButtonRow>
      <Button variant="secondary" label={t('common.clear')} isDisabled={activeCount === 0} onPress={onClear} />
      <Button label={closeLabel} onPress={sheetProps.onClose} />
    </ButtonRow>
  );
  return <BottomSheet footer={footer} {...sheetProps} />;
}
