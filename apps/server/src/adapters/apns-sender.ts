import apn from '@parse/node-apn';
import type { PushMessage } from '@semt/domain';

import { RetryLaterError } from '../jobs/retry-later-error';
import type { PushResult, PushSender } from './push-sender';

/** Apple asks for this delay after a 5xx response. */
const SERVER_ERROR_DELAY_SECONDS = 15 * 60;

function classifyFailure({ status, response, error }: apn.ResponseFailure): PushResult {
  const reason = response?.reason ?? error?.message ?? 'unknown';
  if (status === 410) {
    return { outcome: 'unregistered' };
  }
  // BadDeviceToken and DeviceTokenNotForTopic can mean that our own environment or topic is wrong.
  if (status === 400 || status === 404 || status === 413) {
    return { outcome: 'rejected', reason };
  }
  const minDelaySeconds = Number(status) >= 500 ? SERVER_ERROR_DELAY_SECONDS : 0;
  throw new RetryLaterError(`APNs answered status=${status} reason=${reason}`, minDelaySeconds);
}

export class ApnsSender implements PushSender {
  private readonly provider: apn.Provider;

  constructor(
    private readonly bundleId: string,
    options: Pick<apn.ProviderOptions, 'token' | 'address' | 'port' | 'ca'>,
  ) {
    // The library's own retries are immediate, so they are left to the job queue.
    this.provider = new apn.Provider({ ...options, connectionRetryLimit: 0 });
  }

  async sendPush(token: string, { title, body, data }: PushMessage): Promise<PushResult> {
    const notification = new apn.Notification({
      topic: this.bundleId,
      pushType: 'alert',
      alert: { title, body },
      sound: 'default',
      // expo-notifications reads a notification's data from the top-level `body` object.
      payload: { body: data },
    });
    // The library inserts the token into the request path as it is.
    const { failed } = await this.provider.send(notification, encodeURIComponent(token));
    return failed[0] ? classifyFailure(failed[0]) : { outcome: 'sent' };
  }

  closeConnection(): Promise<void> {
    return this.provider.shutdown();
  }
}
