import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';

import { playSuccessHaptic } from '@/lib/haptics';

import { subscribeToSignOut } from './session-store';

interface Toast {
  message: string;
  /** `success` also plays the success haptic. */
  tone?: 'neutral' | 'success' | 'error';
  action?: { label: string; onPress: () => void };
}

export const useToastStore = create<{ toast: Toast | null }>(() => ({ toast: null }));

export function showToast(toast: Toast): void {
  useToastStore.setState({ toast });
  // The Banner of an error announces itself.
  if (toast.tone !== 'error') {
    AccessibilityInfo.announceForAccessibility(toast.message);
  }
  if (toast.tone === 'success') {
    playSuccessHaptic();
  }
}

export function hideToast(): void {
  useToastStore.setState({ toast: null });
}

// An Undo would restore the account's chat or route draft for the next user.
subscribeToSignOut(hideToast);
