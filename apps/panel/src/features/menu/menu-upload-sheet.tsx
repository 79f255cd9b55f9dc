import { Button, FileButton, Stack, Text } from '@mantine/core';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IoDocumentTextOutline, IoDownloadOutline } from 'react-icons/io5';

import { isRefusal } from '@/api/request-error';
import { ErrorNotice, Notice } from '@/components/notice';
import { Sheet } from '@/components/sheet';
import { useSave } from '@/hooks/use-save';
import { i18n } from '@/i18n/i18n';
import { uploadMenu } from '@/services/menus.service';

interface MenuUploadSheetProps {
  placeId: string;
  itemCount: number;
  onClose(): void;
}

/** Excel needs the byte order mark to read UTF-8, and splits on semicolons under Turkish regional settings. */
function createTemplateUrl(): string {
  const header = Object.values(i18n.t('menu.columns', { returnObjects: true })).join(';');
  const rows = [header, i18n.t('menu.template.firstRow'), i18n.t('menu.template.secondRow')];
  return `data:text/csv;charset=utf-8,${encodeURIComponent(`\uFEFF${rows.join('\r\n')}\r\n`)}`;
}

export function MenuUploadSheet({ placeId, itemCount, onClose }: MenuUploadSheetProps): ReactElement {
  const { t } = useTranslation();
  const [file, setFile] = useState<File | null>(null);
  const resetFileInput = useRef<() => void>(null);
  const upload = useSave({
    save: (chosenFile: File) => uploadMenu(placeId, chosenFile),
    successMessage: t('menu.uploaded'),
    onSuccess: onClose,
    // A browser cannot read a file that was corrected on disk until it is chosen again.
    onError: () => setFile(null),
  });

  function handleSelection(chosenFile: File | null): void {
    setFile(chosenFile);
    upload.reset();
    resetFileInput.current?.();
  }

  return (
    <Sheet title={t('menu.upload')} onClose={onClose}>
      <Stack gap="sm">
        <Text c="dimmed">{t('menu.uploadHint')}</Text>
        <Button
          component="a"
          href={createTemplateUrl()}
          download={t('menu.template.fileName')}
          variant="subtle"
          leftSection={<IoDownloadOutline size={20} />}
        >
          {t('menu.downloadTemplate')}
        </Button>
        <FileButton
          accept=".csv,.tsv,.txt,text/csv,text/comma-separated-values"
          resetRef={resetFileInput}
          onChange={handleSelection}
        >
          {(props) => (
            <Button variant="default" mih={72} leftSection={<IoDocumentTextOutline size={20} />} {...props}>
              {file?.name ?? t('menu.chooseFile')}
            </Button>
          )}
        </FileButton>
        <ErrorNotice error={upload.error} title={isRefusal(upload.error) ? t('menu.unchanged') : undefined} />
        {file && itemCount > 0 && <Notice tone="warning">{t('menu.replaceWarning', { count: itemCount })}</Notice>}
        {file && (
          <Button loading={upload.isPending} onClick={() => upload.mutate(file)}>
            {t('menu.uploadSubmit')}
          </Button>
        )}
      </Stack>
    </Sheet>
  );
}
