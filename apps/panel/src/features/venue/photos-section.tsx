import { Box, Image, SimpleGrid, Text } from '@mantine/core';
import { PHOTO_LIMITS, type Photo } from '@semt/domain';
import { useQuery } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { queryKeys } from '@/api/query-keys';
import { ConfirmSheet } from '@/components/confirm-sheet';
import { QueryState } from '@/components/query-state';
import { RemoveButton } from '@/components/remove-button';
import { Section } from '@/components/section';
import { listPhotos, removePhoto } from '@/services/photos.service';

import { PhotoUploadButton } from './photo-upload-button';

export function PhotosSection({ placeId }: { placeId: string }): ReactElement {
  const { t } = useTranslation();
  const photosQuery = useQuery({ queryKey: queryKeys.photos(placeId), queryFn: () => listPhotos(placeId) });
  const [photoToRemove, setPhotoToRemove] = useState<Photo>();

  function renderPhoto(photo: Photo, index: number): ReactElement {
    const name = t('photos.name', { position: index + 1 });
    return (
      <Box key={photo.id} pos="relative">
        <Image src={photo.thumbnailUrl} alt={name} h={140} radius={16} loading="lazy" />
        <RemoveButton
          name={name}
          variant="default"
          pos="absolute"
          right={6}
          bottom={6}
          onClick={() => setPhotoToRemove(photo)}
        />
      </Box>
    );
  }

  return (
    <Section title={t('photos.title')}>
      <Text size="sm" c="dimmed">
        {t('photos.hint', { limit: PHOTO_LIMITS.maxVenuePhotoCount })}
      </Text>
      <QueryState query={photosQuery}>
        {({ items }) => (
          <>
            <SimpleGrid cols={{ base: 2, xs: 3 }} spacing="sm">
              {items.map(renderPhoto)}
            </SimpleGrid>
            <PhotoUploadButton placeId={placeId} remainingCount={PHOTO_LIMITS.maxVenuePhotoCount - items.length} />
          </>
        )}
      </QueryState>
      {photoToRemove && (
        <ConfirmSheet
          title={t('photos.removeTitle')}
          confirmLabel={t('photos.remove')}
          successMessage={t('photos.removed')}
          onConfirm={() => removePhoto(placeId, photoToRemove.id)}
          onClose={() => setPhotoToRemove(undefined)}
        >
          <Image src={photoToRemove.thumbnailUrl} alt="" h={180} radius={16} />
        </ConfirmSheet>
      )}
    </Section>
  );
}
