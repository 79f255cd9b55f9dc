import type { PushData } from '@semt/domain';
import { Platform } from 'react-native';

import type { PushEvent, PushPermission, PushRegistration, PushService } from '@/device/push-service';

export interface PushScript {
  permission: PushPermission;
  /** What the user chooses in the system dialog. */
  promptAnswer: PushPermission;
  /** Null when the system refuses the registration. */
  token: string | null;
  /** The push whose tap launched the app. */
  launchData: PushData | null;
}

function createRegistration(token: string): PushRegistration {
  return { token, platform: Platform.OS === 'android' ? 'android' : 'ios' };
}

export class FakePushService implements PushService {
  /** A test may change it at any time. */
  readonly script: PushScript;
  isRegistered = false;
  private readonly tokenListeners = new Set<(registration: PushRegistration) => void>();
  private readonly messageListeners = new Set<(event: PushEvent) => void>();

  constructor(script: Partial<PushScript> = {}) {
    this.script = { permission: 'prompt', promptAnswer: 'granted', token: 'fake-token', launchData: null, ...script };
  }

  async getPermission(): Promise<PushPermission> {
    return this.script.permission;
  }

  async requestPermission(): Promise<PushPermission> {
    const { permission, promptAnswer } = this.script;
    this.script.permission = permission === 'prompt' ? promptAnswer : permission;
    return this.script.permission;
  }

  async register(): Promise<PushRegistration> {
    if (this.script.token === null) {
      throw new Error('Registration is refused, because script.token=null');
    }
    this.isRegistered = true;
    return createRegistration(this.script.token);
  }

  async unregister(): Promise<void> {
    this.isRegistered = false;
  }

  onTokenChange(listener: (registration: PushRegistration) => void): () => void {
    this.tokenListeners.add(listener);
    return () => this.tokenListeners.delete(listener);
  }

  onMessage(listener: (event: PushEvent) => void): () => void {
    this.messageListeners.add(listener);
    if (this.script.launchData) {
      listener({ data: this.script.launchData, isTapped: true });
      this.script.launchData = null;
    }
    return () => this.messageListeners.delete(listener);
  }

  rotateToken(token: string): void {
    this.script.token = token;
    this.tokenListeners.forEach((listener) => listener(createRegistration(token)));
  }

  emitMessage(event: PushEvent): void {
    this.messageListeners.forEach((listener) => listener(event));
  }
}
