import { z } from 'zod';

import {
  createEnumSetSchema,
  createTextSchema,
  idSchema,
  instantSchema,
  pageQuerySchema,
  TEXT_LIMITS,
} from '../common-schemas';
import { photoSchema } from '../places';
import { VIBE_TAGS } from '../vocabulary';
import { REVIEW_LIMITS } from './review-limits';

const starsSchema = z.int().min(1).max(5);

const publicNameSchema = z
  .string()
  .nullable()
  .describe('Null when the display name is empty or contains an address, a phone number or profanity.');

export const reviewSchema = z
  .object({
    id: idSchema,
    userId: idSchema,
    authorName: publicNameSchema,
    placeId: idSchema,
    stars: starsSchema,
    text: z.string(),
    tags: z.array(z.enum(VIBE_TAGS)),
    photos: z.array(z.string()).describe('The `url` of each entry in `gallery`.'),
    gallery: z.array(photoSchema),
    verified: z.boolean(),
    status: z.enum(['visible', 'pending', 'hidden']),
    createdAt: instantSchema,
  })
  .meta({ id: 'Review' });
export type Review = z.infer<typeof reviewSchema>;

export const ownReviewSchema = reviewSchema.extend({ placeName: z.string(), placeEnglishName: z.string().nullable() });
export type OwnReview = z.infer<typeof ownReviewSchema>;

export const createReviewBodySchema = z.object({
  stars: starsSchema,
  text: createTextSchema(REVIEW_LIMITS.minTextLength, REVIEW_LIMITS.maxTextLength),
  photoIds: z.array(idSchema).max(REVIEW_LIMITS.maxPhotoCount).default([]),
  tags: createEnumSetSchema(VIBE_TAGS).default([]),
});
export type CreateReviewBody = z.infer<typeof createReviewBodySchema>;

export const reviewSummarySchema = z.object({
  starCounts: z.array(z.int()).length(5).describe('The number of counted reviews with 1, 2, 3, 4 and 5 stars.'),
});
export type ReviewSummary = z.infer<typeof reviewSummarySchema>;

export const reviewEligibilitySchema = z.object({
  nextReviewAt: instantSchema.nullable().describe('Null when the user may review the place now.'),
  hasFreshVerification: z.boolean().describe('Whether the user passed the location check in the last 24 hours.'),
  currentReview: reviewSchema.nullable().describe('The review of the last 30 days, unless it was deleted.'),
});
export type ReviewEligibility = z.infer<typeof reviewEligibilitySchema>;

export const verificationSchema = z.object({
  placeId: idSchema,
  verifiedAt: instantSchema,
  review: reviewSchema.nullable().describe('The review of the last 24 hours, which is now verified.'),
});
export type Verification = z.infer<typeof verificationSchema>;

export const reportReviewBodySchema = z.object({ reason: createTextSchema(1, TEXT_LIMITS.note) });

export const blockedUserSchema = z.object({ id: idSchema, displayName: publicNameSchema, blockedAt: instantSchema });
export type BlockedUser = z.infer<typeof blockedUserSchema>;

const moderationCauseSchema = z.enum(['link', 'phone_number', 'profanity', 'daily_volume', 'reported']);
export type ModerationCause = z.infer<typeof moderationCauseSchema>;

export const moderatedReviewSchema = ownReviewSchema.extend({
  causes: z.array(moderationCauseSchema).describe('Empty once an operator has decided.'),
  reports: z.array(z.object({ reason: z.string(), createdAt: instantSchema })).describe('The 20 newest.'),
});
export type ModeratedReview = z.infer<typeof moderatedReviewSchema>;

export const moderationQuerySchema = pageQuerySchema.extend({
  status: reviewSchema.shape.status
    .optional()
    .describe('`pending` and `visible` narrow the queue; `hidden` lists the hidden reviews instead.'),
});
export type ModerationQuery = z.infer<typeof moderationQuerySchema>;

export const moderateReviewBodySchema = z.object({ status: z.enum(['visible', 'hidden']) });
export type ModerateReviewBody = z.infer<typeof moderateReviewBodySchema>;
