import {
  idSchema,
  resolvePosition,
  type Campaign,
  type CampaignListQuery,
  type CreateCampaignBody,
  type Page,
  type Position,
} from '@semt/domain';
import type { PoolClient } from 'pg';
import { z } from 'zod';

import type { Database } from '../../database/query';
import { runInTransaction } from '../../database/transaction';
import type { Dependencies } from '../../dependencies';
import { ApiError, requireRecord } from '../../http/api-error';
import { createPage, decodeCursor, instantCursorSchema, PAGE_QUERY_LIMIT } from '../../http/paging';
import { recordAuditEntry } from '../audit/audit.queries';
import { createRecordOnce } from '../idempotency/idempotency.service';
import {
  closeCampaignPeriod,
  findCampaign,
  insertCampaign,
  insertCampaignVenues,
  listActiveCampaigns,
  listAllCampaigns,
} from './campaigns.queries';

const HOME_CAMPAIGN_COUNT = 6;

const activeCampaignCursorSchema = z.tuple([z.number(), idSchema]);

export async function getCampaign(
  database: Database,
  campaignId: string,
  position: Position | null,
  now: Date,
): Promise<Campaign> {
  return requireRecord(await findCampaign(database, campaignId, position, now), 'campaignId', campaignId);
}

export async function listNearbyCampaigns(
  database: Database,
  position: Position | null,
  now: Date,
): Promise<Campaign[]> {
  const rows = await listActiveCampaigns(database, position, now, HOME_CAMPAIGN_COUNT);
  return rows.map(({ campaign }) => campaign);
}

export async function getActiveCampaignPage(
  { pool, clock }: Dependencies,
  query: CampaignListQuery,
): Promise<Page<Campaign>> {
  const after = decodeCursor(activeCampaignCursorSchema, query.cursor);
  const rows = await listActiveCampaigns(pool, resolvePosition(query), clock.now(), PAGE_QUERY_LIMIT, after);
  const { items, nextCursor } = createPage(rows, ({ sortValue, campaign }) => [sortValue, campaign.id]);
  return { items: items.map(({ campaign }) => campaign), nextCursor };
}

export async function getOperatorCampaignPage({ pool, clock }: Dependencies, cursor?: string): Promise<Page<Campaign>> {
  const campaigns = await listAllCampaigns(pool, clock.now(), decodeCursor(instantCursorSchema, cursor));
  return createPage(campaigns, ({ endsAt, id }) => [endsAt, id]);
}

async function addCampaign(
  client: PoolClient,
  operatorId: string,
  body: CreateCampaignBody,
  now: Date,
): Promise<string> {
  const campaignId = await insertCampaign(client, body);
  const insertedVenueIds = await insertCampaignVenues(client, campaignId, body.venueIds);
  const unknownVenueId = body.venueIds.find((venueId) => !insertedVenueIds.includes(venueId));
  if (unknownVenueId) {
    throw new ApiError('invalid_value', `venueIds contains ${unknownVenueId}, which is unknown or archived`);
  }
  await recordAuditEntry(client, { actorId: operatorId, action: 'campaign.create', recordId: campaignId }, now);
  return campaignId;
}

export function createCampaign(
  { pool, clock }: Dependencies,
  operatorId: string,
  body: CreateCampaignBody,
  idempotencyKey?: string,
): Promise<Campaign> {
  return runInTransaction(pool, async (client) => {
    const now = clock.now();
    const scope = { userId: operatorId, operation: 'campaign', idempotencyKey } as const;
    const campaignId = await createRecordOnce(client, scope, () => addCampaign(client, operatorId, body, now));
    return getCampaign(client, campaignId, null, now);
  });
}

/** Stops new codes. Codes that users already hold keep their full lifetime. */
export function endCampaign({ pool, clock }: Dependencies, operatorId: string, campaignId: string): Promise<Campaign> {
  return runInTransaction(pool, async (client) => {
    const now = clock.now();
    await closeCampaignPeriod(client, campaignId, now);
    await recordAuditEntry(client, { actorId: operatorId, action: 'campaign.end', recordId: campaignId }, now);
    return getCampaign(client, campaignId, null, now);
  });
}
