import type { Menu } from '@semt/domain';

import { queryOptionalRow, type Database } from '../../database/query';
import { ApiError } from '../../http/api-error';

export async function getMenu(database: Database, placeId: string, { includeDisabled = false } = {}): Promise<Menu> {
  const menu = await queryOptionalRow<Menu>(
    database,
    `select to_json(array(
              select json_build_object(
                'id', id, 'placeId', place_id, 'category', category, 'name', name, 'description', description,
                'priceTRY', price_try, 'allergens', allergens
              )
              from menu_items
              where place_id = $1
              order by sort_index
            )) as items,
            menu_updated_at as "updatedAt"
     from places
     where id = $1
       and (is_menu_enabled or $2)`,
    [placeId, includeDisabled],
  );
  if (!menu) {
    throw new ApiError('not_found', `placeId=${placeId} was not found or has features.menu=false`);
  }
  return menu;
}
