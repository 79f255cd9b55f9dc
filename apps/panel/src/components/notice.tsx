import { Alert } from '@mantine/core';
import type { PropsWithChildren, ReactElement } from 'react';
import { IoAlertCircle, IoCheckmarkCircle } from 'react-icons/io5';

import { translateError } from '@/i18n/translate-error';
import type { Tone } from '@/theme/theme';

export function Notice({ tone, title, children }: PropsWithChildren<{ tone: Tone; title?: string }>): ReactElement {
  const Icon = tone === 'success' ? IoCheckmarkCircle : IoAlertCircle;
  return (
    <Alert
      data-tone={tone}
      role={tone === 'error' ? 'alert' : 'status'}
      title={title}
      icon={<Icon size={20} aria-hidden />}
    >
      {children}
    </Alert>
  );
}

export function ErrorNotice({ error, title }: { error: Error | null; title?: string }): ReactElement | null {
  return (
    error && (
      <Notice tone="error" title={title}>
        {translateError(error)}
      </Notice>
    )
  );
}
