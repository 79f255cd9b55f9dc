import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { nativePushService } from './native-push-service';

// An automatic mock would load the library, which warns on import.
jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  addNotificationReceivedListener: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
  addPushTokenListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
  unregisterForNotificationsAsync: jest.fn(),
}));

const DATA = { reservationId: '00000000-0000-4000-8000-000000000001' };
const subscription = { remove: jest.fn() };

// A push that Android received in the background has no title or body.
function createNotification(data = DATA) {
  return { request: { identifier: 'push-1', content: { title: null, body: null, data } } };
}

beforeEach(() => {
  Notifications.addNotificationReceivedListener.mockReturnValue(subscription);
  Notifications.addNotificationResponseReceivedListener.mockReturnValue(subscription);
});
afterEach(() => jest.restoreAllMocks());

it.each([
  [{ status: 'granted', granted: true, canAskAgain: true }, 'granted'],
  [{ status: 'undetermined', granted: false, canAskAgain: true }, 'prompt'],
  [{ status: 'denied', granted: false, canAskAgain: true }, 'prompt'],
  [{ status: 'denied', granted: false, canAskAgain: false }, 'denied'],
  [{ status: 'denied', granted: true, canAskAgain: true }, 'denied'],
])('reads the permission %j as %s', async (response, expectedPermission) => {
  Notifications.getPermissionsAsync.mockResolvedValue(response);

  expect(await nativePushService.getPermission()).toBe(expectedPermission);
});

it('creates the Android channel before it asks for permission', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const channelCalls = Notifications.setNotificationChannelAsync.mock.calls;
  Notifications.requestPermissionsAsync.mockImplementation(async () => ({
    status: channelCalls.length > 0 ? 'granted' : 'denied',
  }));

  expect(await nativePushService.requestPermission()).toBe('granted');
  expect(channelCalls).toEqual([['default', { name: 'Reservations and codes', importance: 6 }]]);
});

it.each([
  ['ios', 0],
  ['android', 1],
])('registers the device token on %s without asking for permission', async (platform, expectedChannelCount) => {
  jest.replaceProperty(Platform, 'OS', platform);
  Notifications.getDevicePushTokenAsync.mockResolvedValue({ type: platform, data: 'token-1' });

  expect(await nativePushService.register()).toEqual({ platform, token: 'token-1' });
  expect(Notifications.setNotificationChannelAsync).toHaveBeenCalledTimes(expectedChannelCount);
  expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled();
});

it('reports a rotated token without requesting it, which would call the listener again', () => {
  const listener = jest.fn();
  nativePushService.onTokenChange(listener);

  Notifications.addPushTokenListener.mock.lastCall[0]({ type: 'android', data: 'token-2' });

  expect(listener).toHaveBeenCalledWith({ platform: 'android', token: 'token-2' });
  expect(Notifications.getDevicePushTokenAsync).not.toHaveBeenCalled();
});

it('shows a push in the foreground', async () => {
  nativePushService.onMessage(jest.fn());

  const [handler] = Notifications.setNotificationHandler.mock.lastCall;

  expect(await handler.handleNotification()).toMatchObject({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
  });
});

it('reports a received push only when its data names a record', () => {
  const listener = jest.fn();
  nativePushService.onMessage(listener);
  const [receiveNotification] = Notifications.addNotificationReceivedListener.mock.lastCall;

  receiveNotification(createNotification({ reservationId: 'unknown' }));
  receiveNotification(createNotification());

  expect(listener.mock.calls).toEqual([[{ data: DATA, isTapped: false }]]);
});

it('reports the tap that launched the app once, and clears it', () => {
  const listener = jest.fn();
  const response = { notification: createNotification() };
  Notifications.getLastNotificationResponse.mockReturnValueOnce(response);

  nativePushService.onMessage(listener);
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalledTimes(1);
  Notifications.addNotificationResponseReceivedListener.mock.lastCall[0](response);

  expect(listener.mock.calls).toEqual([[{ data: DATA, isTapped: true }]]);
});

it('removes both listeners on unsubscribe', () => {
  nativePushService.onMessage(jest.fn())();

  expect(subscription.remove).toHaveBeenCalledTimes(2);
});

it('dismisses the delivered notifications even when the token cannot be deleted', async () => {
  Notifications.unregisterForNotificationsAsync.mockRejectedValueOnce(new Error('SERVICE_NOT_AVAILABLE'));

  await expect(nativePushService.unregister()).rejects.toThrow('SERVICE_NOT_AVAILABLE');
  expect(Notifications.dismissAllNotificationsAsync).toHaveBeenCalledTimes(1);
});
