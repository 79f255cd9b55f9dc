import { blockedUserSchema, createPageSchema, type BlockedUser, type Page } from '@semt/domain';

import { apiClient } from '@/lib/api/api-client';

const blockedUserPageSchema = createPageSchema(blockedUserSchema);

export async function listBlockedUsers(cursor: string | undefined): Promise<Page<BlockedUser>> {
  const { data } = await apiClient.get('/me/blocked-users', { params: { cursor } });
  return blockedUserPageSchema.parse(data);
}
