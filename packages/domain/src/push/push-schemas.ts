import { z } from 'zod';

import { idSchema } from '../common-schemas';

export const PUSH_PLATFORMS = ['ios', 'android'] as const;
export type PushPlatform = (typeof PUSH_PLATFORMS)[number];

/** The notification channel that the app creates and that each FCM message names. */
export const ANDROID_CHANNEL_ID = 'default';

export const pushTokenParamsSchema = z.object({
  token: z.string().regex(/^[!-~]{1,2000}$/, 'must have 1 to 2000 printable ASCII characters'),
});

export const pushRegistrationSchema = z.object({ platform: z.enum(PUSH_PLATFORMS) });

/** Identifies the record that a tap opens. */
export const pushDataSchema = z.union([z.object({ reservationId: idSchema }), z.object({ codeId: idSchema })]);
export type PushData = z.infer<typeof pushDataSchema>;

export interface PushMessage {
  title: string;
  body: string;
  data: PushData;
}
