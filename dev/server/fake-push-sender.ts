import type { PushMessage } from '@semt/domain';
import type { PushResult, PushSender } from '@semt/server/adapters/push-sender';

/** Records pushes instead of sending them. */
export class FakePushSender implements PushSender {
  private readonly messagesByToken = new Map<string, PushMessage[]>();

  constructor(private readonly onPush?: (message: PushMessage) => void) {}

  async sendPush(token: string, message: PushMessage): Promise<PushResult> {
    this.messagesByToken.set(token, [message, ...this.listPushes(token)]);
    this.onPush?.(message);
    return { outcome: 'sent' };
  }

  /** Returns the pushes to `token`, newest first. */
  listPushes(token: string): PushMessage[] {
    return this.messagesByToken.get(token) ?? [];
  }
}
