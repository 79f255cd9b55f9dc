import type { Menu, MenuItemInput } from '@semt/domain';

import { runInTransaction } from '../../database/transaction';
import type { Dependencies } from '../../dependencies';
import { recordAuditEntry } from '../audit/audit.queries';
import { replaceMenuItems } from './menu-writes.queries';
import { getMenu } from './menus.queries';

export function replaceMenu(
  { pool, clock }: Dependencies,
  actorId: string,
  placeId: string,
  items: MenuItemInput[],
): Promise<Menu> {
  return runInTransaction(pool, async (client) => {
    const now = clock.now();
    await replaceMenuItems(client, placeId, items, now);
    await recordAuditEntry(client, { actorId, action: 'place.replaceMenu', recordId: placeId }, now);
    return getMenu(client, placeId, { includeDisabled: true });
  });
}
