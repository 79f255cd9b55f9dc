import { VIBE_TAGS } from '@semt/domain';
import { z } from 'zod';

import { createPersistedStore } from './persisted-store';

const draftPhotoSchema = z.object({
  fileName: z.string(),
  /** Set once the file is uploaded, so that a retry does not send it again. */
  photoId: z.string().optional(),
  /** The file is missing, or the server refused it. */
  isRejected: z.boolean().optional(),
});
export type DraftPhoto = z.infer<typeof draftPhotoSchema>;

const reviewDraftSchema = z.object({
  /** 0 until the user chooses. */
  stars: z.int(),
  text: z.string(),
  tags: z.array(z.enum(VIBE_TAGS)),
  photos: z.array(draftPhotoSchema),
});
export type ReviewDraft = z.infer<typeof reviewDraftSchema>;

const EMPTY_DRAFT: ReviewDraft = { stars: 0, text: '', tags: [], photos: [] };

const useReviewDraftStore = createPersistedStore({
  name: 'review-drafts',
  version: 1,
  scope: 'account',
  schema: z.object({ draftsByPlaceId: z.record(z.string(), reviewDraftSchema) }),
  initialState: { draftsByPlaceId: {} },
});

export function useReviewDraft(placeId: string): ReviewDraft {
  return useReviewDraftStore(({ draftsByPlaceId }) => draftsByPlaceId[placeId] ?? EMPTY_DRAFT);
}

export function updateReviewDraft(placeId: string, getChanges: (draft: ReviewDraft) => Partial<ReviewDraft>): void {
  useReviewDraftStore.setState(({ draftsByPlaceId }) => {
    const draft = draftsByPlaceId[placeId] ?? EMPTY_DRAFT;
    return { draftsByPlaceId: { ...draftsByPlaceId, [placeId]: { ...draft, ...getChanges(draft) } } };
  });
}

/** Replaces the draft's photo that has the same `fileName`. */
export function replaceDraftPhoto(placeId: string, photo: DraftPhoto): void {
  updateReviewDraft(placeId, ({ photos }) => ({
    photos: photos.map((other) => (other.fileName === photo.fileName ? photo : other)),
  }));
}

export function deleteReviewDraft(placeId: string): void {
  useReviewDraftStore.setState(({ draftsByPlaceId }) => ({
    draftsByPlaceId: Object.fromEntries(Object.entries(draftsByPlaceId).filter(([key]) => key !== placeId)),
  }));
}

function listFileNames(draftsByPlaceId: Record<string, ReviewDraft>): string[] {
  return Object.values(draftsByPlaceId).flatMap(({ photos }) => photos.map(({ fileName }) => fileName));
}

/** Calls `listener` for each photo that leaves the drafts: by removal, with its draft, or at sign-out. */
export function subscribeToPhotoRemoval(listener: (fileName: string) => void): () => void {
  return useReviewDraftStore.subscribe((state, previousState) => {
    const remainingFileNames = listFileNames(state.draftsByPlaceId);
    listFileNames(previousState.draftsByPlaceId)
      .filter((fileName) => !remainingFileNames.includes(fileName))
      .forEach((fileName) => listener(fileName));
  });
}
