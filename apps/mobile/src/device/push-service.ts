import type { PushData, PushPlatform } from '@semt/domain';

/** `prompt`: the system dialog can still be shown. `denied`: only the system settings can grant it. */
export type PushPermission = 'prompt' | 'denied' | 'granted';

export interface PushRegistration {
  token: string;
  platform: PushPlatform;
}

export interface PushEvent {
  data: PushData;
  /** False for a push that has just arrived in the foreground. */
  isTapped: boolean;
}

export interface PushService {
  getPermission(): Promise<PushPermission>;
  requestPermission(): Promise<PushPermission>;
  /** Shows no dialog. Rejects when the system gives no token. */
  register(): Promise<PushRegistration>;
  /** Reports a rotated token, and may repeat the current one. Returns the unsubscribe function. */
  onTokenChange(listener: (registration: PushRegistration) => void): () => void;
  /** Also reports the tap that launched the app, once. Returns the unsubscribe function. */
  onMessage(listener: (event: PushEvent) => void): () => void;
  /** Removes the delivered notifications and invalidates the token. On Android it rejects without a connection. */
  unregister(): Promise<void>;
}
