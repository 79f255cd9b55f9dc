import * as AppleAuthentication from 'expo-apple-authentication';
import type { ReactNode } from 'react';

import type { AppleButtonProps, AppleSignIn } from './apple-sign-in';

const { FULL_NAME, EMAIL } = AppleAuthentication.AppleAuthenticationScope;

function NativeAppleButton(props: AppleButtonProps): ReactNode {
  return (
    <AppleAuthentication.AppleAuthenticationButton
      buttonType={AppleAuthentication.AppleAuthenticationButtonType.CONTINUE}
      buttonStyle={AppleAuthentication.AppleAuthenticationButtonStyle.WHITE}
      {...props}
    />
  );
}

export const nativeAppleSignIn: AppleSignIn = {
  isAvailable: AppleAuthentication.isAvailableAsync,
  async requestCredential(nonce) {
    try {
      const credential = await AppleAuthentication.signInAsync({ nonce, requestedScopes: [FULL_NAME, EMAIL] });
      const { identityToken, authorizationCode, fullName } = credential;
      if (!identityToken || !authorizationCode) {
        throw new Error('The Apple credential lacks identityToken or authorizationCode');
      }
      const displayName = [fullName?.givenName, fullName?.familyName].filter(Boolean).join(' ');
      return { identityToken, authorizationCode, displayName: displayName || undefined };
    } catch (error) {
      if ((error as { code?: string }).code === 'ERR_REQUEST_CANCELED') {
        return null;
      }
      throw error;
    }
  },
  Button: NativeAppleButton,
};
