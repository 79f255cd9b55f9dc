import type { Review } from '@semt/domain';

import type { PhotoPicker } from '@/device/photo-picker';
import { uploadPhoto } from '@/services/photos.service';
import type { ReviewRequest } from '@/services/reviews.service';
import { replaceDraftPhoto, updateReviewDraft, type DraftPhoto, type ReviewDraft } from '@/store/review-draft-store';

import { hasErrorCode, RequestError } from './api/request-error';

interface SubmissionContext {
  placeId: string;
  photoPicker: PhotoPicker;
  sendReview: (request: ReviewRequest) => Promise<Review>;
}

/** Records the outcome in the draft, and returns the photo's id. */
async function uploadDraftPhoto({ placeId, photoPicker }: SubmissionContext, fileName: string): Promise<string> {
  try {
    const file = photoPicker.getFilePart(fileName);
    if (!file) {
      throw new RequestError('photo_invalid', `fileName=${fileName} does not exist`);
    }
    const { id: photoId } = await uploadPhoto(file);
    replaceDraftPhoto(placeId, { fileName, photoId });
    return photoId;
  } catch (error) {
    if (hasErrorCode(error, 'photo_invalid')) {
      replaceDraftPhoto(placeId, { fileName, isRejected: true });
    }
    throw error;
  }
}

/** One at a time, so that a weak connection completes some uploads instead of timing out on all. */
async function uploadMissingPhotos(context: SubmissionContext, photos: DraftPhoto[]): Promise<string[]> {
  const photoIds = [];
  for (const { fileName, photoId } of photos) {
    photoIds.push(photoId ?? (await uploadDraftPhoto(context, fileName)));
  }
  return photoIds;
}

/** Uploads the photos that no earlier attempt uploaded, then posts the review. */
export async function submitReviewDraft(context: SubmissionContext, draft: ReviewDraft): Promise<Review> {
  const { placeId, sendReview } = context;
  const { photos, ...fields } = draft;
  const photoIds = await uploadMissingPhotos(context, photos);
  try {
    return await sendReview({ ...fields, placeId, photoIds });
  } catch (error) {
    // The server removes an unattached upload after 24 hours.
    const hasExpiredUpload = hasErrorCode(error, 'photo_invalid') && photos.some(({ photoId }) => photoId);
    if (!hasExpiredUpload) {
      throw error;
    }
    const localPhotos = photos.map(({ fileName }) => ({ fileName }));
    updateReviewDraft(placeId, () => ({ photos: localPhotos }));
    return submitReviewDraft(context, { ...fields, photos: localPhotos });
  }
}
