import type { PushMessage, PushPlatform } from '@semt/domain';

/** `rejected` is a refusal that a retry cannot change and that does not prove the token invalid. */
export type PushResult = { outcome: 'sent' } | { outcome: 'unregistered' } | { outcome: 'rejected'; reason: string };

export interface PushSender {
  /** Rejects on a temporary failure, with a RetryLaterError when the service prescribes a delay. */
  sendPush(token: string, message: PushMessage): Promise<PushResult>;
  closeConnection?(): Promise<void>;
}

/** A platform without a sender gets no pushes. */
export type PushSenders = Partial<Record<PushPlatform, PushSender>>;
