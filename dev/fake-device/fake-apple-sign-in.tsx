import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, Text, Touchable } from '@/components/ui';
import type { AppleButtonProps, AppleSignIn } from '@/device/apple-sign-in';

export type AppleSignInOutcome = 'unavailable' | 'authorized' | 'cancelled' | 'failed';

function FakeAppleButton({ cornerRadius, style, onPress }: AppleButtonProps): ReactNode {
  return (
    <Touchable style={[styles.button, { borderRadius: cornerRadius }, style]} onPress={onPress}>
      <Icon name="logo-apple" color="onPrimary" />
      <Text variant="bodyStrong" color="onPrimary">
        Continue with Apple
      </Text>
    </Touchable>
  );
}

export function createFakeAppleSignIn(outcome: AppleSignInOutcome = 'unavailable'): AppleSignIn {
  return {
    isAvailable: async () => outcome !== 'unavailable',
    async requestCredential(nonce) {
      if (outcome === 'failed') {
        throw new Error('The authorization attempt failed');
      }
      const credential = { identityToken: `token-for-${nonce}`, authorizationCode: 'fake-code', displayName: 'Deniz' };
      return outcome === 'authorized' ? credential : null;
    },
    Button: FakeAppleButton,
  };
}

const styles = StyleSheet.create({
  button: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 6, backgroundColor: 'white' },
});
