import type { BlockedUser, Page } from '@semt/domain';

import type { Database } from '../../database/query';
import { createPage, decodeCursor, instantCursorSchema } from '../../http/paging';
import { getPublicName } from '../moderation/text-moderation';
import { listBlockedUserRows } from './blocks.queries';

export async function listBlockedUsers(
  database: Database,
  userId: string,
  cursor: string | undefined,
): Promise<Page<BlockedUser>> {
  const rows = await listBlockedUserRows(database, userId, decodeCursor(instantCursorSchema, cursor));
  const blockedUsers = rows.map((row) => ({ ...row, displayName: getPublicName(row.displayName) }));
  return createPage(blockedUsers, ({ blockedAt, id }) => [blockedAt, id]);
}
