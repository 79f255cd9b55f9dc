import { campaignSchema, createPageSchema, type Campaign, type Page, type Position } from '@semt/domain';

import { httpClient } from '@/lib/api/http-client';

const campaignPageSchema = createPageSchema(campaignSchema);

export async function listCampaigns(position: Position | null, cursor: string | undefined): Promise<Page<Campaign>> {
  const { data } = await httpClient.get('/campaigns', { params: { ...position, cursor } });
  return campaignPageSchema.parse(data);
}

export async function getCampaign(campaignId: string, position: Position | null): Promise<Campaign> {
  const { data } = await httpClient.get(`/campaigns/${encodeURIComponent(campaignId)}`, { params: position });
  return campaignSchema.parse(data);
}
