import { z } from 'zod';

import { dateSchema, idSchema, instantSchema } from '../common-schemas';
import { BADGE_KEYS } from './badges';
import { LEVELS } from './levels';
import { POINT_TRANSACTION_TYPES } from './points';

const streakSchema = z.object({ current: z.int(), lastDay: dateSchema });
export type Streak = z.infer<typeof streakSchema>;

const badgeSchema = z.object({ id: idSchema, userId: idSchema, key: z.enum(BADGE_KEYS), earnedAt: instantSchema });
export type Badge = z.infer<typeof badgeSchema>;

const badgeProgressSchema = z.object({
  key: z.enum(BADGE_KEYS),
  currentCount: z.int(),
  targetCount: z.int(),
  earnedAt: instantSchema.nullable(),
});
export type BadgeProgress = z.infer<typeof badgeProgressSchema>;

export const badgeProgressListSchema = z.object({ items: z.array(badgeProgressSchema) });

export const rewardsSummarySchema = z
  .object({
    availablePoints: z.int(),
    pendingPoints: z.int().describe('Points held in active codes.'),
    lifetimePoints: z.int(),
    level: z.enum(LEVELS),
    streak: streakSchema,
    badges: z.array(badgeSchema).describe('The badges earned so far.'),
  })
  .meta({ id: 'RewardsSummary' });
export type RewardsSummary = z.infer<typeof rewardsSummarySchema>;

export const pointTransactionSchema = z
  .object({
    id: z.string(),
    userId: idSchema,
    type: z.enum(POINT_TRANSACTION_TYPES),
    amount: z.int(),
    campaignId: idSchema.nullable(),
    campaignTitle: z.string().nullable(),
    placeName: z.string().nullable(),
    createdAt: instantSchema,
  })
  .meta({ id: 'PointTransaction' });
export type PointTransaction = z.infer<typeof pointTransactionSchema>;
