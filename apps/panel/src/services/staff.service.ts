import { staffListSchema, type StaffList } from '@semt/domain';

import { requestJson, sendRequest } from '@/api/api-client';

export function listStaff(placeId: string): Promise<StaffList> {
  return requestJson(staffListSchema, `/admin/places/${placeId}/staff`);
}

export async function grantStaff(placeId: string, email: string): Promise<void> {
  await sendRequest(`/admin/places/${placeId}/staff/${encodeURIComponent(email)}`, { method: 'PUT' });
}

export async function removeStaff(placeId: string, email: string): Promise<void> {
  await sendRequest(`/admin/places/${placeId}/staff/${encodeURIComponent(email)}`, { method: 'DELETE' });
}
