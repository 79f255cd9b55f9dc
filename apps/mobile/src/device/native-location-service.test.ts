import * as Location from 'expo-location';

import { nativeLocationService } from './native-location-service';

jest.mock('expo-location');

afterEach(() => jest.useRealTimers());

it.each([
  [{ granted: false, canAskAgain: true }, 'prompt'],
  [{ granted: false, canAskAgain: false }, 'denied'],
  [{ granted: true, ios: { accuracy: 'reduced' } }, 'approximate'],
  [{ granted: true, android: { accuracy: 'coarse' } }, 'approximate'],
  [{ granted: true, android: { accuracy: 'fine' } }, 'precise'],
])('reads the permission %j as %s', async (response, expectedPermission) => {
  Location.getForegroundPermissionsAsync.mockResolvedValue(response);

  expect(await nativeLocationService.getPermission()).toBe(expectedPermission);
});

it('has no position while location services are off', async () => {
  Location.getCurrentPositionAsync.mockRejectedValue(new Error('Location services are disabled'));

  expect(await nativeLocationService.getCurrentPosition()).toBeNull();
});

it('has no position after 5 seconds without a fix', async () => {
  jest.useFakeTimers();
  Location.getCurrentPositionAsync.mockReturnValue(new Promise(() => undefined));

  const position = nativeLocationService.getCurrentPosition();
  await jest.advanceTimersByTimeAsync(5000);

  expect(await position).toBeNull();
});

it('watches without a distance filter, and passes on the error handler', async () => {
  const onError = jest.fn();

  await nativeLocationService.watchPosition(jest.fn(), onError);

  expect(Location.watchPositionAsync).toHaveBeenCalledWith(
    { accuracy: 5, distanceInterval: 0 },
    expect.any(Function),
    onError,
  );
});

it('reports an unknown accuracy as 0', async () => {
  const onReading = jest.fn();
  Location.watchPositionAsync.mockImplementationOnce((_options, onFix) =>
    onFix({ coords: { latitude: 41, longitude: 29, accuracy: null }, timestamp: 1000, mocked: true }),
  );

  await nativeLocationService.watchPosition(onReading, jest.fn());

  expect(onReading).toHaveBeenCalledWith({ lat: 41, lng: 29, accuracyMeters: 0, timestampMs: 1000, isMocked: true });
});
