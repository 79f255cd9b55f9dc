import { Affix, Notification } from '@mantine/core';
import { useEffect, useState, type ReactElement } from 'react';

const DURATION_MS = { success: 2500, error: 7000 };

interface Toast {
  tone: keyof typeof DURATION_MS;
  message: string;
}

const listeners = new Set<(toast: Toast) => void>();

export function showToast(toast: Toast): void {
  listeners.forEach((listener) => listener(toast));
}

/** Shows the latest toast over the header, where it covers no action. */
export function ToastOutlet(): ReactElement {
  const [toast, setToast] = useState<Toast>();

  useEffect(() => {
    listeners.add(setToast);
    return () => void listeners.delete(setToast);
  }, []);

  useEffect(() => {
    const timer = toast && setTimeout(() => setToast(undefined), DURATION_MS[toast.tone]);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <Affix
      aria-live="polite"
      position={{ top: 8, left: 16, right: 16 }}
      zIndex={400}
      maw={416}
      mx="auto"
      style={{ pointerEvents: 'none' }}
    >
      {toast && (
        <Notification role={toast.tone === 'error' ? 'alert' : 'none'} data-tone={toast.tone} withCloseButton={false}>
          {toast.message}
        </Notification>
      )}
    </Affix>
  );
}
