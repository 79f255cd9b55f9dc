import type { MenuItemInput } from '@semt/domain';
import type { PoolClient } from 'pg';

import { executeStatement, queryOptionalRow } from '../../database/query';
import { requireRecord } from '../../http/api-error';

export async function replaceMenuItems(
  client: PoolClient,
  placeId: string,
  items: MenuItemInput[],
  now: Date,
): Promise<void> {
  // The update locks the place first, so that concurrent replacements cannot interleave their rows.
  const place = await queryOptionalRow(
    client,
    `update places
     set menu_updated_at = $2
     where id = $1
     returning id`,
    [placeId, now],
  );
  requireRecord(place, 'placeId', placeId);

  await executeStatement(client, 'delete from menu_items where place_id = $1', [placeId]);
  await executeStatement(
    client,
    `insert into menu_items (place_id, sort_index, category, name, description, price_try, allergens)
     select $1, "sortIndex", category, name, description, "priceTRY", allergens
     from jsonb_to_recordset($2) as item (
       "sortIndex" integer, category text, name text, description text, "priceTRY" numeric, allergens text[]
     )`,
    [placeId, JSON.stringify(items.map((item, sortIndex) => ({ ...item, sortIndex })))],
  );
}
