import type { AppleSignInBody } from '@semt/domain';
import type { ComponentType } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

export interface AppleButtonProps {
  cornerRadius: number;
  /** Must give a height: the native button has none of its own. */
  style: StyleProp<ViewStyle>;
  onPress: () => void;
}

export interface AppleSignIn {
  isAvailable(): Promise<boolean>;
  /** Shows Apple's sheet. Resolves to null when the user cancels. `displayName` comes only with a first authorization. */
  requestCredential(nonce: string): Promise<Omit<AppleSignInBody, 'nonce'> | null>;
  Button: ComponentType<AppleButtonProps>;
}
