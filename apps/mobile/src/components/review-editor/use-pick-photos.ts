import { REVIEW_LIMITS } from '@semt/domain';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useDeviceServices } from '@/device/device-services';
import type { PhotoSource, PickResult } from '@/device/photo-picker';
import { updateReviewDraft, useReviewDraft } from '@/store/review-draft-store';

export type PickPhotosMutation = UseMutationResult<PickResult, Error, PhotoSource>;

/** Opens the library or the camera, and adds the picked photos to the place's draft. */
export function usePickPhotos(placeId: string): PickPhotosMutation {
  const { photoPicker } = useDeviceServices();
  const remainingCount = REVIEW_LIMITS.maxPhotoCount - useReviewDraft(placeId).photos.length;

  return useMutation({
    mutationFn: (source) => photoPicker.pickPhotos(source, remainingCount),
    meta: { hasInlineError: true },
    onSuccess({ fileNames }) {
      const newPhotos = fileNames.map((fileName) => ({ fileName }));
      updateReviewDraft(placeId, ({ photos }) => ({ photos: [...photos, ...newPhotos] }));
    },
  });
}
