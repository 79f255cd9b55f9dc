import { homeSchema, type Home, type Position } from '@semt/domain';

import { apiClient } from '@/lib/api/api-client';

export async function getHome(position: Position | null): Promise<Home> {
  const { data } = await apiClient.get('/home', { params: position });
  return homeSchema.parse(data);
}
