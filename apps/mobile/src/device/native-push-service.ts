import { ANDROID_CHANNEL_ID, pushDataSchema } from '@semt/domain';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { i18n } from '@/i18n/i18n';

import type { PushEvent, PushPermission, PushRegistration, PushService } from './push-service';

// Android shows no banner for a notification without sound.
const FOREGROUND_BEHAVIOR = {
  shouldShowBanner: true,
  shouldShowList: true,
  shouldPlaySound: true,
  shouldSetBadge: false,
};

function convertPermission(response: Notifications.NotificationPermissionsStatus): PushPermission {
  if (response.status === 'granted') {
    return 'granted';
  }
  // Android can report `granted` with the status `denied`, when notifications are switched off in the settings.
  return response.canAskAgain && !response.granted ? 'prompt' : 'denied';
}

function convertToken({ type, data }: Notifications.DevicePushToken): PushRegistration {
  return { token: data, platform: type === 'ios' ? 'ios' : 'android' };
}

/** Android 13 shows its permission dialog only once a channel exists. A repeat updates the channel's name. */
async function createAndroidChannel(): Promise<void> {
  if (Platform.OS === 'android') {
    await Notifications.setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
      name: i18n.t('notifications.channelName'),
      importance: Notifications.AndroidImportance.HIGH,
    });
  }
}

function subscribeToMessages(listener: (event: PushEvent) => void): () => void {
  let lastTapIdentifier: string | undefined;

  function emitEvent({ request }: Notifications.Notification, isTapped: boolean): void {
    const { data } = pushDataSchema.safeParse(request.content.data);
    if (data) {
      listener({ data, isTapped });
    }
  }

  // The tap that launched the app can arrive both as the last response and as an event.
  function emitTap({ notification }: Notifications.NotificationResponse): void {
    Notifications.clearLastNotificationResponse();
    if (notification.request.identifier !== lastTapIdentifier) {
      lastTapIdentifier = notification.request.identifier;
      emitEvent(notification, true);
    }
  }

  Notifications.setNotificationHandler({ handleNotification: async () => FOREGROUND_BEHAVIOR });
  const subscriptions = [
    Notifications.addNotificationReceivedListener((notification) => emitEvent(notification, false)),
    Notifications.addNotificationResponseReceivedListener(emitTap),
  ];
  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) {
    emitTap(launchResponse);
  }
  return () => subscriptions.forEach((subscription) => subscription.remove());
}

export const nativePushService: PushService = {
  async getPermission() {
    return convertPermission(await Notifications.getPermissionsAsync());
  },

  async requestPermission() {
    await createAndroidChannel();
    return convertPermission(await Notifications.requestPermissionsAsync());
  },

  async register() {
    await createAndroidChannel();
    return convertToken(await Notifications.getDevicePushTokenAsync());
  },

  onTokenChange(listener) {
    const subscription = Notifications.addPushTokenListener((token) => listener(convertToken(token)));
    return () => subscription.remove();
  },

  onMessage: subscribeToMessages,

  async unregister() {
    await Notifications.dismissAllNotificationsAsync();
    await Notifications.unregisterForNotificationsAsync();
  },
};
