import {
  campaignSchema,
  createPageSchema,
  redemptionReportSchema,
  type Campaign,
  type CreateCampaignBody,
  type Page,
  type RedemptionCount,
} from '@semt/domain';

import { requestJson } from '@/api/api-client';

export function listCampaigns(cursor: string): Promise<Page<Campaign>> {
  return requestJson(createPageSchema(campaignSchema), '/admin/campaigns', { query: { cursor } });
}

export function getCampaign(campaignId: string): Promise<Campaign> {
  return requestJson(campaignSchema, `/campaigns/${campaignId}`);
}

export function createCampaign(json: CreateCampaignBody, idempotencyKey: string): Promise<Campaign> {
  return requestJson(campaignSchema, '/admin/campaigns', {
    method: 'POST',
    headers: { 'Idempotency-Key': idempotencyKey },
    json,
  });
}

export function endCampaign(campaignId: string): Promise<Campaign> {
  return requestJson(campaignSchema, `/admin/campaigns/${campaignId}/end`, { method: 'POST' });
}

export function listRedemptionCounts(campaignId: string): Promise<{ items: RedemptionCount[] }> {
  return requestJson(redemptionReportSchema, `/admin/campaigns/${campaignId}/redemptions`);
}
