import { REVIEW_LIMITS } from '@semt/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { Banner, Row, Section } from '@/components/ui';
import type { PickPhotosMutation } from '@/hooks/mutations/use-pick-photos';
import type { DraftPhoto } from '@/store/review-draft-store';

import { DraftPhotoTile, PhotoSourceTile } from './photo-tiles';

const PHOTO_SOURCES = ['library', 'camera'] as const;

interface PhotoFieldProps {
  photos: DraftPhoto[];
  pickMutation: PickPhotosMutation;
  error: string | undefined;
  onChange: (photos: DraftPhoto[]) => void;
}

export function PhotoField({ photos, pickMutation, error, onChange }: PhotoFieldProps): ReactNode {
  const { t } = useTranslation();
  const { mutate: pickPhotos, isPending: isPicking } = pickMutation;
  const failure = pickMutation.isError ? 'pickerFailed' : pickMutation.data?.failure;
  const settingsAction = { label: t('common.openSettings'), onPress: () => Linking.openSettings() };

  return (
    <Section
      variant="heading"
      title={t('reviewEditor.photos.title')}
      subtitle={t('reviewEditor.photos.hint', REVIEW_LIMITS)}
    >
      <Row wrap>
        {photos.map((photo, index) => (
          <DraftPhotoTile
            key={photo.fileName}
            photo={photo}
            position={index + 1}
            onRemove={() => onChange(photos.filter((other) => other !== photo))}
          />
        ))}
        {photos.length < REVIEW_LIMITS.maxPhotoCount &&
          PHOTO_SOURCES.map((source) => (
            <PhotoSourceTile key={source} source={source} isDisabled={isPicking} onPress={() => pickPhotos(source)} />
          ))}
      </Row>
      {isPicking && <Banner icon="hourglass-outline" message={t('reviewEditor.photos.preparing')} />}
      {failure && (
        <Banner
          tone="error"
          message={t(`reviewEditor.photos.${failure}`)}
          action={failure === 'cameraDenied' ? settingsAction : undefined}
        />
      )}
      {error !== undefined && <Banner tone="error" message={error} />}
    </Section>
  );
}
