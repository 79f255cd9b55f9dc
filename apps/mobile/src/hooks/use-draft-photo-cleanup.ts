import { useEffect } from 'react';

import { useDeviceServices } from '@/device/device-services';
import { subscribeToPhotoRemoval } from '@/store/review-draft-store';

/** Deletes a photo's file once no review draft refers to it. */
export function useDraftPhotoCleanup(): void {
  const { photoPicker } = useDeviceServices();
  useEffect(() => subscribeToPhotoRemoval((fileName) => photoPicker.deletePhoto(fileName)), [photoPicker]);
}
