import type { PushMessage } from '@semt/domain';
import { randomUUID } from 'expo-crypto';

import type { PushEvent } from '@/device/push-service';
import { i18n } from '@/i18n/i18n';
import { httpClient } from '@/lib/api/http-client';
import { showToast } from '@/store/toast-store';

import { FakePushService, type PushScript } from './fake-push-service';

const POLL_INTERVAL_MS = 1000;

/** Emits the pushes that the dev server recorded for this launch's token. A toast stands in for the system's banner. */
export class DevServerPushService extends FakePushService {
  private emittedCount = 0;

  constructor(script: Partial<PushScript> = {}) {
    super({ permission: 'granted', token: randomUUID(), ...script });
  }

  override onMessage(listener: (event: PushEvent) => void): () => void {
    const unsubscribe = super.onMessage(listener);
    const controller = new AbortController();
    let timer: ReturnType<typeof setTimeout>;

    const pollServer = async (): Promise<void> => {
      // The server may be restarting, or be the in-memory API, which records no pushes.
      await this.emitNewPushes(controller.signal).catch(() => undefined);
      if (!controller.signal.aborted) {
        timer = setTimeout(pollServer, POLL_INTERVAL_MS);
      }
    };
    void pollServer();

    return () => {
      controller.abort();
      clearTimeout(timer);
      unsubscribe();
    };
  }

  private async emitNewPushes(signal: AbortSignal): Promise<void> {
    if (!this.isRegistered) {
      return;
    }
    const params = { token: this.script.token };
    const { data } = await httpClient.get<{ items: PushMessage[] }>('/dev/push', { params, signal });
    const newMessages = data.items.reverse().slice(this.emittedCount);
    this.emittedCount = data.items.length;
    newMessages.forEach((message) => this.presentPush(message));
  }

  private presentPush({ title, body, data }: PushMessage): void {
    this.emitMessage({ data, isTapped: false });
    const label = i18n.language === 'tr' ? 'Aç' : 'Open';
    showToast({
      message: `${title}\n${body}`,
      action: { label, onPress: () => this.emitMessage({ data, isTapped: true }) },
    });
  }
}
