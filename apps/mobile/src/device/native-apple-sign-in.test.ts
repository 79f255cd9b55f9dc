import { signInAsync } from 'expo-apple-authentication';

import { nativeAppleSignIn } from './native-apple-sign-in';

jest.mock('expo-apple-authentication', () => ({
  ...jest.requireActual('expo-apple-authentication'),
  signInAsync: jest.fn(),
}));

const TOKENS = { identityToken: 'identity-token', authorizationCode: 'authorization-code' };

it('passes the nonce unhashed, and requests the name and the address', async () => {
  signInAsync.mockResolvedValue({ ...TOKENS, fullName: null });

  await nativeAppleSignIn.requestCredential('server-nonce');

  expect(signInAsync).toHaveBeenCalledWith({ nonce: 'server-nonce', requestedScopes: [0, 1] });
});

it.each([
  [{ givenName: 'Defne', familyName: 'Işık' }, 'Defne Işık'],
  [{ givenName: null, familyName: null }, undefined],
  [null, undefined],
])('converts fullName=%j to displayName=%s', async (fullName, expectedName) => {
  signInAsync.mockResolvedValue({ ...TOKENS, fullName });

  expect(await nativeAppleSignIn.requestCredential('nonce')).toEqual({ ...TOKENS, displayName: expectedName });
});

it('resolves to null when the user cancels', async () => {
  signInAsync.mockRejectedValue({ code: 'ERR_REQUEST_CANCELED' });

  expect(await nativeAppleSignIn.requestCredential('nonce')).toBeNull();
});

it('rejects with any other error', async () => {
  signInAsync.mockRejectedValue({ code: 'ERR_REQUEST_FAILED' });

  await expect(nativeAppleSignIn.requestCredential('nonce')).rejects.toEqual({ code: 'ERR_REQUEST_FAILED' });
});
