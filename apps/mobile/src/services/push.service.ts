import type { PushRegistration } from '@/device/push-service';
import { httpClient } from '@/lib/api/http-client';

export async function savePushToken({ token, platform }: PushRegistration): Promise<void> {
  await httpClient.put(`/me/push-tokens/${encodeURIComponent(token)}`, { platform });
}
