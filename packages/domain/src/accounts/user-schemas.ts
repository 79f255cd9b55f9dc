import { z } from 'zod';

import { createEnumSetSchema, createTextSchema, idSchema, instantSchema, TEXT_LIMITS } from '../common-schemas';
import { LOCALES, VIBE_TAGS } from '../vocabulary';

/** Onboarding is complete from this number of taste tags. */
export const MIN_TASTE_TAGS = 3;

export const displayNameSchema = createTextSchema(0, TEXT_LIMITS.displayName);

const notificationSettingsSchema = z.object({
  reservationUpdates: z.boolean(),
  reservationReminders: z.boolean(),
  codeReminders: z.boolean(),
});
export type NotificationSettings = z.infer<typeof notificationSettingsSchema>;

export const userSchema = z
  .object({
    id: idSchema,
    email: z.string(),
    displayName: z.string().describe('Empty until the user chooses one.'),
    tasteTags: z.array(z.enum(VIBE_TAGS)),
    favouritePlaceIds: z.array(idSchema),
    visitedPlaceIds: z.array(idSchema),
    dislikedPlaceIds: z.array(idSchema),
    dislikedTags: z.array(z.string()),
    locale: z.enum(LOCALES),
    notificationSettings: notificationSettingsSchema,
    createdAt: instantSchema,
  })
  .meta({ id: 'User' });
export type User = z.infer<typeof userSchema>;

export const updateUserBodySchema = z
  .object({
    displayName: displayNameSchema,
    tasteTags: createEnumSetSchema(VIBE_TAGS),
    locale: z.enum(LOCALES),
    notificationSettings: notificationSettingsSchema.partial(),
  })
  .partial();
export type UpdateUserBody = z.infer<typeof updateUserBodySchema>;
