import { createPhoneServices } from '../../../../dev/mobile/phone-services';

jest.mock('expo-notifications', () => {
  throw new Error('expo-notifications must not be loaded in Expo Go');
});
jest.mock('react-native-maps', () => ({}));

it('registers for pushes in Expo Go without loading expo-notifications', async () => {
  expect(await createPhoneServices().push.register()).toEqual({ platform: 'ios', token: expect.any(String) });
});
