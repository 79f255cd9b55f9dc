import type { Campaign, RedemptionCount } from '@semt/domain';
import type { PoolClient } from 'pg';

import { executeStatement, queryRows, type Database } from '../../database/query';

/**
 * Counts one redemption, or returns false when the venue's quota for `date` is used up. The upsert locks the counter
 * row, so concurrent redemptions of different users cannot exceed the quota.
 */
export async function incrementRedemptionCount(
  client: PoolClient,
  campaign: Campaign,
  placeId: string,
  date: string,
): Promise<boolean> {
  const rowCount = await executeStatement(
    client,
    `insert into redemption_counts (campaign_id, place_id, date, redemption_count)
     values ($1, $2, $3, 1)
     on conflict (campaign_id, place_id, date) do update
     set redemption_count = redemption_counts.redemption_count + 1
     where redemption_counts.redemption_count < $4`,
    [campaign.id, placeId, date, campaign.dailyQuotaPerVenue],
  );
  return rowCount === 1;
}

export function listRedemptionCounts(database: Database, campaignId: string): Promise<RedemptionCount[]> {
  return queryRows<RedemptionCount>(
    database,
    `select counts.date, places.id as "placeId", places.name as "placeName", counts.redemption_count as "redemptionCount"
     from redemption_counts as counts
     join places on places.id = counts.place_id
     where counts.campaign_id = $1
     order by counts.date desc, places.name, places.id`,
    [campaignId],
  );
}
