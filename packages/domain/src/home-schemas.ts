import { z } from 'zod';

import { placeSummarySchema } from './places';
import { campaignSchema } from './rewards';

const recommendedPlaceSchema = placeSummarySchema.extend({
  reason: z.string().describe("Built from stored facts, in the request's language."),
});
export type RecommendedPlace = z.infer<typeof recommendedPlaceSchema>;

export const homeSchema = z.object({
  popularPlaces: z.array(placeSummarySchema),
  recommendedPlaces: z.array(recommendedPlaceSchema),
  nearbyPlaces: z.array(recommendedPlaceSchema),
  nearbyCampaigns: z.array(campaignSchema),
});
export type Home = z.infer<typeof homeSchema>;
