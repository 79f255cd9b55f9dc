import { z } from 'zod';

import { idSchema, instantSchema, pageQuerySchema, queryListSchema } from '../common-schemas';
import { shortCodeSchema } from '../short-code';
import { campaignSchema } from './campaign-schemas';

const codeStatusSchema = z.enum(['active', 'redeemed', 'expired', 'cancelled']);
export type CodeStatus = z.infer<typeof codeStatusSchema>;

export const codeSchema = z
  .object({
    id: idSchema,
    userId: idSchema,
    campaignId: idSchema,
    value: z.string(),
    heldPoints: z.int(),
    status: codeStatusSchema,
    createdAt: instantSchema,
    expiresAt: instantSchema,
    redeemedAt: instantSchema.nullable(),
    redeemedPlaceId: idSchema.nullable(),
    campaign: campaignSchema,
  })
  .meta({ id: 'Code' });
export type Code = z.infer<typeof codeSchema>;

export const codeListQuerySchema = z.object({
  status: queryListSchema.pipe(z.array(codeStatusSchema).min(1)).optional(),
  ...pageQuerySchema.shape,
});
export type CodeListQuery = z.infer<typeof codeListQuerySchema>;

export const createCodeBodySchema = z.object({ campaignId: idSchema });
export const redemptionBodySchema = z.object({ codeValue: shortCodeSchema });
