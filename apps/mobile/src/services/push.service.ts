import type { PushRegistration } from '@/device/push-service';
import { apiClient } from '@/lib/api/api-client';

export async function savePushToken({ token, platform }: PushRegistration): Promise<void> {
  await apiClient.put(`/me/push-tokens/${encodeURIComponent(token)}`, { platform });
}
