import { ANDROID_CHANNEL_ID, type PushMessage } from '@semt/domain';
import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import { z } from 'zod';

import { RetryLaterError } from '../jobs/retry-later-error';
import type { PushResult, PushSender } from './push-sender';

export const FCM_TIMEOUT_MS = 10_000;

/** Google asks for at least this delay after a 429 response. */
const QUOTA_DELAY_SECONDS = 60;

const errorBodySchema = z.object({
  error: z.object({ details: z.array(z.object({ errorCode: z.string().optional() })) }),
});

interface FcmOptions {
  origin: string;
  projectId: string;
  getAccessToken(): Promise<string | null | undefined>;
}

/** The header holds either seconds or an HTTP date. */
function getRetryAfterSeconds({ headers }: Response): number {
  const retryAfter = headers.get('Retry-After') ?? '0';
  return /^\d+$/.test(retryAfter) ? Number(retryAfter) : differenceInSeconds(retryAfter, Date.now()) || 0;
}

function classifyFailure(response: Response, body: unknown): PushResult {
  const details = errorBodySchema.safeParse(body).data?.error.details;
  const errorCode = details?.find((detail) => detail.errorCode)?.errorCode;
  if (errorCode === 'UNREGISTERED') {
    return { outcome: 'unregistered' };
  }
  // These can mean that our own payload or project is wrong.
  if (response.status === 400 || errorCode === 'SENDER_ID_MISMATCH') {
    return { outcome: 'rejected', reason: errorCode ?? 'INVALID_ARGUMENT' };
  }
  const minDelaySeconds = Math.max(getRetryAfterSeconds(response), response.status === 429 ? QUOTA_DELAY_SECONDS : 0);
  throw new RetryLaterError(`FCM answered status=${response.status} errorCode=${errorCode}`, minDelaySeconds);
}

export class FcmSender implements PushSender {
  constructor(private readonly options: FcmOptions) {}

  async sendPush(token: string, { title, body, data }: PushMessage): Promise<PushResult> {
    const { origin, projectId, getAccessToken } = this.options;
    const message = {
      token,
      notification: { title, body },
      // expo-notifications reads a notification's data from the JSON text in `data.body`.
      data: { body: JSON.stringify(data) },
      android: { priority: 'high', notification: { channel_id: ANDROID_CHANNEL_ID } },
    };
    const response = await fetch(`${origin}/v1/projects/${projectId}/messages:send`, {
      method: 'POST',
      headers: { Authorization: `Bearer ${await getAccessToken()}`, 'Content-Type': 'application/json' },
      body: JSON.stringify({ message }),
      signal: AbortSignal.timeout(FCM_TIMEOUT_MS),
    });
    // A gateway's error page is not JSON.
    const responseBody: unknown = await response.json().catch(() => undefined);
    return response.ok ? { outcome: 'sent' } : classifyFailure(response, responseBody);
  }
}
