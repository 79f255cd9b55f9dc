import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** A message that changes with each keystroke is spoken once typing pauses. */
const DEBOUNCE_MS = 500;

/** Has a screen reader speak each new `message`. iOS ignores `aria-live`, and `role="alert"` speaks on no phone. */
export function useAnnouncement(message: string | false | undefined): void {
  useEffect(() => {
    if (message) {
      const timer = setTimeout(() => AccessibilityInfo.announceForAccessibility(message), DEBOUNCE_MS);
      return () => clearTimeout(timer);
    }
  }, [message]);
}
