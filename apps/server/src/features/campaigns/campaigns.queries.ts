import { getIstanbulDate, type Campaign, type CreateCampaignBody, type Position } from '@semt/domain';
import type { PoolClient } from 'pg';

import { executeStatement, queryOptionalRow, queryRow, queryRows, type Database } from '../../database/query';
import { LATEST_INSTANT_CURSOR, PAGE_QUERY_LIMIT, type InstantCursor } from '../../http/paging';

/**
 * SQL for the Campaign of the `campaigns` row in scope, as JSON. `todayParameter` is the placeholder of the Istanbul
 * date whose quotas apply, and `venueOrder` is an expression over `places`.
 */
export function buildCampaignSql(todayParameter: string, venueOrder = 'places.name'): string {
  return `(
    select json_build_object(
      'id', campaigns.id, 'title', campaigns.title, 'rewardText', campaigns.reward_text,
      'costPoints', campaigns.cost_points, 'startsAt', format_instant(campaigns.starts_at),
      'endsAt', format_instant(campaigns.ends_at), 'codeTtlHours', campaigns.code_ttl_hours,
      'dailyQuotaPerVenue', campaigns.daily_quota_per_venue,
      'venueIds', coalesce(json_agg(venue.id), '[]'), 'venues', coalesce(json_agg(venue), '[]')
    )
    from (
      select places.id, places.name, places.category, places.district, places.lat, places.lng,
             coalesce(counts.redemption_count, 0) >= campaigns.daily_quota_per_venue as "isQuotaFull"
      from campaign_venues
      join places on places.id = campaign_venues.place_id
      left join redemption_counts as counts
        on counts.campaign_id = campaigns.id and counts.place_id = places.id and counts.date = ${todayParameter}
      where campaign_venues.campaign_id = campaigns.id and not places.is_archived
      order by ${venueOrder}, places.id
    ) as venue
  )`;
}

// Null without a position, which leaves the order to the name.
const VENUE_DISTANCE = 'places.projected_position <-> (select project_position($2, $3))';
const CAMPAIGN_WITH_NEAREST_VENUE_FIRST = buildCampaignSql('$1', `${VENUE_DISTANCE}, places.name`);

interface RankedCampaign {
  campaign: Campaign;
  sortValue: number;
}

/** Orders by the distance to the nearest venue or, without a position, by the end of the campaign. */
export function listActiveCampaigns(
  database: Database,
  position: Position | null,
  now: Date,
  limit: number,
  after?: [sortValue: number, id: string],
): Promise<RankedCampaign[]> {
  return queryRows<RankedCampaign>(
    database,
    `select ${CAMPAIGN_WITH_NEAREST_VENUE_FIRST} as campaign, campaigns.sort_value as "sortValue"
     from (
       select campaigns.*, coalesce(min(${VENUE_DISTANCE}), extract(epoch from campaigns.ends_at)) as sort_value
       from campaigns
       join campaign_venues as places on places.campaign_id = campaigns.id
       where campaigns.starts_at <= $4 and $4 < campaigns.ends_at and places.projected_position is not null
       group by campaigns.id
     ) as campaigns
     where $6::float8 is null or (campaigns.sort_value, campaigns.id) > ($6, $7)
     order by campaigns.sort_value, campaigns.id
     limit $5`,
    [getIstanbulDate(now), position?.lat, position?.lng, now, limit, after?.[0], after?.[1]],
  );
}

export async function findCampaign(
  database: Database,
  campaignId: string,
  position: Position | null,
  now: Date,
): Promise<Campaign | undefined> {
  const row = await queryOptionalRow<{ campaign: Campaign }>(
    database,
    `select ${CAMPAIGN_WITH_NEAREST_VENUE_FIRST} as campaign
     from campaigns
     where id = $4`,
    [getIstanbulDate(now), position?.lat, position?.lng, campaignId],
  );
  return row?.campaign;
}

/** Lists scheduled, active and ended campaigns, the latest end first. */
export async function listAllCampaigns(
  database: Database,
  now: Date,
  after: InstantCursor = LATEST_INSTANT_CURSOR,
): Promise<Campaign[]> {
  const rows = await queryRows<{ campaign: Campaign }>(
    database,
    `select ${buildCampaignSql('$1')} as campaign
     from campaigns
     where (ends_at, id) < ($2, $3)
     order by ends_at desc, id desc
     limit ${PAGE_QUERY_LIMIT}`,
    [getIstanbulDate(now), ...after],
  );
  return rows.map(({ campaign }) => campaign);
}

export async function insertCampaign(client: PoolClient, campaign: CreateCampaignBody): Promise<string> {
  const { title, rewardText, costPoints, startsAt, endsAt, codeTtlHours, dailyQuotaPerVenue } = campaign;
  const { id } = await queryRow<{ id: string }>(
    client,
    `insert into campaigns (title, reward_text, cost_points, starts_at, ends_at, code_ttl_hours, daily_quota_per_venue)
     values ($1, $2, $3, $4, $5, $6, $7)
     returning id`,
    [title, rewardText, costPoints, new Date(startsAt), new Date(endsAt), codeTtlHours, dailyQuotaPerVenue],
  );
  return id;
}

/** Skips ids of unknown and archived places, and returns the rest. */
export async function insertCampaignVenues(
  client: PoolClient,
  campaignId: string,
  venueIds: string[],
): Promise<string[]> {
  // Lock the places so that a concurrent move or archiving cannot leave a copied position stale.
  const rows = await queryRows<{ placeId: string }>(
    client,
    `insert into campaign_venues (campaign_id, place_id, projected_position)
     select $1, id, projected_position
     from places
     where id = any($2) and not is_archived
     order by id
     for share
     returning place_id as "placeId"`,
    [campaignId, venueIds],
  );
  return rows.map(({ placeId }) => placeId);
}

export async function closeCampaignPeriod(client: PoolClient, campaignId: string, now: Date): Promise<void> {
  await executeStatement(
    client,
    `update campaigns
     set starts_at = least(starts_at, $2), ends_at = least(ends_at, $2)
     where id = $1`,
    [campaignId, now],
  );
}
