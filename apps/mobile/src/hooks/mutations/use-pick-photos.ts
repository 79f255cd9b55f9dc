import { REVIEW_LIMITS } from '@semt/domain';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useDeviceServices } from '@/device/device-services';
import type { PhotoSource, PickResult } from '@/device/photo-picker';
import { updateReviewDraft, useReviewDraft } from '@/store/review-draft-store';
import { useSessionStore } from '@/store/session-store';

export type PickPhotosMutation = UseMutationResult<PickResult, Error, PhotoSource>;

/** Opens the library or the camera, and adds the picked photos to the place's draft. */
export function usePickPhotos(placeId: string): PickPhotosMutation {
  const { photoPicker } = useDeviceServices();
  const remainingCount = REVIEW_LIMITS.maxPhotoCount - useReviewDraft(placeId).photos.length;

  return useMutation({
    async mutationFn(source) {
      const { session } = useSessionStore.getState();
      const result = await photoPicker.pickPhotos(source, remainingCount);
      // A 401 can end the session while the picker is open.
      if (session === useSessionStore.getState().session) {
        const newPhotos = result.fileNames.map((fileName) => ({ fileName }));
        updateReviewDraft(placeId, ({ photos }) => ({ photos: [...photos, ...newPhotos] }));
      } else {
        result.fileNames.forEach((fileName) => photoPicker.deletePhoto(fileName));
      }
      return result;
    },
    meta: { hasInlineError: true },
  });
}
