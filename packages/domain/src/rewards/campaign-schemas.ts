import { z } from 'zod';

import {
  createTextSchema,
  dateSchema,
  idSchema,
  instantSchema,
  pageQuerySchema,
  positionQuerySchema,
} from '../common-schemas';
import { placeSummarySchema } from '../places';

const MAX_VENUES_PER_CAMPAIGN = 200;

const campaignVenueSchema = placeSummarySchema
  .pick({ id: true, name: true, category: true, district: true, lat: true, lng: true })
  .extend({ isQuotaFull: z.boolean() });
export type CampaignVenue = z.infer<typeof campaignVenueSchema>;

const campaignFieldsSchema = z.object({
  title: createTextSchema(1, 120),
  rewardText: createTextSchema(1, 500),
  costPoints: z.int().min(1).max(1_000_000),
  startsAt: instantSchema,
  endsAt: instantSchema,
  codeTtlHours: z.int().min(1).max(8760),
  dailyQuotaPerVenue: z.int().min(1).max(1_000_000),
});

export const createCampaignBodySchema = campaignFieldsSchema
  .extend({
    venueIds: z
      .array(idSchema)
      .min(1)
      .max(MAX_VENUES_PER_CAMPAIGN)
      .overwrite((ids) => [...new Set(ids)]),
  })
  .refine(({ startsAt, endsAt }) => new Date(startsAt) < new Date(endsAt), {
    path: ['endsAt'],
    error: 'must be after startsAt',
  });
export type CreateCampaignBody = z.infer<typeof createCampaignBodySchema>;

export const campaignSchema = campaignFieldsSchema
  .extend({
    id: idSchema,
    venueIds: z.array(idSchema),
    venues: z.array(campaignVenueSchema).describe('Nearest first when the request has a position.'),
  })
  .meta({ id: 'Campaign' });
export type Campaign = z.infer<typeof campaignSchema>;

export const campaignListQuerySchema = z.object({ ...positionQuerySchema.shape, ...pageQuerySchema.shape });
export type CampaignListQuery = z.infer<typeof campaignListQuerySchema>;

const redemptionCountSchema = z.object({
  date: dateSchema,
  placeId: idSchema,
  placeName: z.string(),
  redemptionCount: z.int(),
});
export type RedemptionCount = z.infer<typeof redemptionCountSchema>;

export const redemptionReportSchema = z.object({ items: z.array(redemptionCountSchema) });
