import { Button, FileButton } from '@mantine/core';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IoImagesOutline } from 'react-icons/io5';

import { RequestError } from '@/api/request-error';
import { ErrorNotice } from '@/components/notice';
import { useSave } from '@/hooks/use-save';
import { uploadPhoto } from '@/services/photos.service';

export function PhotoUploadButton({
  placeId,
  remainingCount,
}: {
  placeId: string;
  remainingCount: number;
}): ReactElement {
  const { t } = useTranslation();
  const resetFileInput = useRef<() => void>(null);
  const [currentFileName, setCurrentFileName] = useState<string>();

  async function uploadFiles(files: File[]): Promise<void> {
    setCurrentFileName(undefined);
    if (files.length > remainingCount) {
      const message = `fileCount=${files.length} exceeds remainingCount=${remainingCount}`;
      throw new RequestError('too_many_photos', message, undefined, { limit: remainingCount });
    }
    // Sequential, so that the photos keep the order in which they were chosen.
    for (const file of files) {
      setCurrentFileName(file.name);
      await uploadPhoto(placeId, file);
    }
  }

  const upload = useSave({ save: uploadFiles, successMessage: t('photos.added') });

  function handleSelection(files: File[]): void {
    if (files.length > 0) {
      upload.mutate(files);
    }
    resetFileInput.current?.();
  }

  return (
    <>
      <ErrorNotice error={upload.error} title={currentFileName} />
      <FileButton
        multiple
        accept="image/jpeg,image/png,image/webp"
        resetRef={resetFileInput}
        onChange={handleSelection}
      >
        {(props) => (
          <Button
            variant="default"
            leftSection={<IoImagesOutline size={20} />}
            loading={upload.isPending}
            disabled={remainingCount <= 0}
            {...props}
          >
            {t('photos.add')}
          </Button>
        )}
      </FileButton>
    </>
  );
}
