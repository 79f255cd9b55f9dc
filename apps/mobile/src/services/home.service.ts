import { homeSchema, type Home, type Position } from '@semt/domain';

import { httpClient } from '@/lib/api/http-client';

export async function getHome(position: Position | null): Promise<Home> {
  const { data } = await httpClient.get('/home', { params: position });
  return homeSchema.parse(data);
}
