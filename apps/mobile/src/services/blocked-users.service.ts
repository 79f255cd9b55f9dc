import { blockedUserSchema, createPageSchema, type BlockedUser, type Page } from '@semt/domain';

import { httpClient } from '@/lib/api/http-client';

const blockedUserPageSchema = createPageSchema(blockedUserSchema);

export async function listBlockedUsers(cursor: string | undefined): Promise<Page<BlockedUser>> {
  const { data } = await httpClient.get('/me/blocked-users', { params: { cursor } });
  return blockedUserPageSchema.parse(data);
}
