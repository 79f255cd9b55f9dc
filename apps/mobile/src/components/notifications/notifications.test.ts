import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { Linking } from 'react-native';

import { endSession } from '@/store/session-store';

import { serveFakeApi } from '../../../test/fake-api-server';
import {
  press,
  renderScreen,
  restartApp,
  returnToForeground,
  setAirplaneMode,
  waitUntilGone,
} from '../../../test/render-screen';
import { addVenueReservation } from '../../../test/test-venue';

const SETTINGS_PATH = '/profile/notifications';

const api = serveFakeApi();

function launchApp(route, push) {
  return renderScreen(route, { session: api.session, device: { push: { permission: 'granted', ...push } } });
}

function listUploadedTokens() {
  return api.requests.flatMap(({ originalUrl }) => /^\/me\/push-tokens\/(.+)/.exec(originalUrl)?.[1] ?? []);
}

async function waitForUploads(expectedTokens) {
  await waitFor(() => expect(listUploadedTokens()).toEqual(expectedTokens));
}

async function openPendingReservation(push) {
  const reservation = addVenueReservation(api.data);
  const device = await launchApp(`/reservations/${reservation.id}`, push);
  await screen.findByText('Waiting for the venue');
  return { reservation, push: device.push };
}

describe('registration', () => {
  it('explains notifications on a pending request before the system asks', async () => {
    const { push } = await openPendingReservation({ permission: 'prompt' });
    await screen.findByText('Hear back right away');
    expect(push.script.permission).toBe('prompt');
    expect(listUploadedTokens()).toEqual([]);

    await press('Turn on notifications');

    await waitForUploads(['fake-token']);
  });

  it('uploads the token at launch and after a rotation, but not when it is repeated', async () => {
    const { push } = await launchApp(SETTINGS_PATH);
    await waitForUploads(['fake-token']);

    push.rotateToken('fake-token');
    push.rotateToken('rotated:token');

    await waitForUploads(['fake-token', 'rotated%3Atoken']);
  });

  it('uploads the token when the connection returns', async () => {
    setAirplaneMode(true);
    const { push } = await launchApp(SETTINGS_PATH);
    await waitFor(() => expect(push.isRegistered).toBe(true));

    setAirplaneMode(false);

    await waitForUploads(['fake-token']);
  });

  it('unregisters at sign-out, and again at the next launch if that failed', async () => {
    const device = await launchApp(SETTINGS_PATH);
    await waitForUploads(['fake-token']);
    const unregister = jest.spyOn(device.push, 'unregister').mockRejectedValueOnce(new Error('SERVICE_NOT_AVAILABLE'));

    await act(async () => endSession());
    expect(unregister).toHaveBeenCalledTimes(1);
    await restartApp(SETTINGS_PATH, device);

    await waitFor(() => expect(device.push.isRegistered).toBe(false));
  });

  it('reads the status on a return to the foreground when registration is refused', async () => {
    const { reservation } = await openPendingReservation({ token: null });

    reservation.status = 'confirmed';
    returnToForeground();

    expect(await screen.findByText('Your table is reserved')).toBeOnTheScreen();
    expect(listUploadedTokens()).toEqual([]);
  });
});

describe('a push', () => {
  it('refreshes the open screen without leaving it', async () => {
    const reservation = addVenueReservation(api.data);
    const { push } = await launchApp('/');
    await screen.findByText('Pending');

    reservation.status = 'confirmed';
    push.emitMessage({ data: { reservationId: reservation.id }, isTapped: false });

    expect(await screen.findByText('Confirmed')).toBeOnTheScreen();
    expect(screen.getByText('Your next reservation')).toBeOnTheScreen();
  });

  it('reads the points again', async () => {
    const reservationId = addVenueReservation(api.data).id;
    const { push } = await launchApp('/');
    await screen.findByText('Pending');
    await screen.findByText(/Bronze/);
    api.requests.length = 0;

    push.emitMessage({ data: { reservationId }, isTapped: false });

    await waitFor(() => expect(api.requests.map(({ originalUrl }) => originalUrl)).toContain('/me/rewards'));
  });

  it('opens its reservation over Home when its tap launches the app', async () => {
    await launchApp('/', { launchData: { reservationId: addVenueReservation(api.data).id } });
    await screen.findByText('Waiting for the venue');

    await press('Back');

    expect(await screen.findByText('Your next reservation')).toBeOnTheScreen();
  });

  it("opens its reservation when it is tapped on another's page", async () => {
    const { push } = await openPendingReservation();
    const reservationId = addVenueReservation(api.data, { status: 'confirmed' }).id;

    act(() => push.emitMessage({ data: { reservationId }, isTapped: true }));

    expect(await screen.findByText('Your table is reserved')).toBeOnTheScreen();
  });

  it('opens its code when it is tapped', async () => {
    const { push } = await launchApp(SETTINGS_PATH);
    const navigate = jest.spyOn(router, 'navigate').mockImplementationOnce(() => undefined);

    push.emitMessage({ data: { codeId: 'code-1' }, isTapped: true });

    expect(navigate).toHaveBeenCalledWith('/codes/code-1');
  });
});

describe('settings', () => {
  it('saves one setting, from Profile', async () => {
    await launchApp('/profile');
    await press('Notifications');

    fireEvent(await screen.findByLabelText('Reservation reminders'), 'valueChange', false);

    const expectedSettings = { reservationUpdates: true, reservationReminders: false, codeReminders: true };
    await waitFor(() => expect(api.data.user.notificationSettings).toEqual(expectedSettings));
    expect(screen.getByLabelText('Reservation reminders')).not.toBeChecked();
  });

  it('restores a switch when the save fails', async () => {
    api.overrides.patch('/me', (_request, response) => response.sendStatus(503));
    await launchApp(SETTINGS_PATH);

    fireEvent(await screen.findByLabelText('Code reminders'), 'valueChange', false);

    await screen.findByText(/Semt can’t be reached/);
    await waitFor(() => expect(screen.getByLabelText('Code reminders')).toBeChecked());
  });

  it('leads to the system settings while permission is denied, and registers after it is granted there', async () => {
    const { push } = await launchApp(SETTINGS_PATH, { permission: 'denied' });
    await press('Open Settings');
    expect(Linking.openSettings).toHaveBeenCalledTimes(1);

    push.script.permission = 'granted';
    returnToForeground();

    await waitUntilGone(/Notifications are off/);
    await waitForUploads(['fake-token']);
  });
});
