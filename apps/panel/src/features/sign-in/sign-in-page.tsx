import { Stack } from '@mantine/core';
import { useSessionStorage } from '@mantine/hooks';
import type { ReactElement } from 'react';

import { startSession } from '@/api/session';
import { LanguageSwitch } from '@/components/language-switch';
import { Wordmark } from '@/components/wordmark';

import { CodeForm } from './code-form';
import { EmailForm } from './email-form';
import classes from './sign-in-page.module.css';

export function SignInPage(): ReactElement {
  // Stored, because a phone may reload the tab while the user reads the mail.
  const [email, setEmail, removeEmail] = useSessionStorage({
    key: 'semt.panel.signInEmail',
    defaultValue: '',
    getInitialValueInEffect: false,
  });

  function completeSignIn(sessionToken: string): void {
    removeEmail();
    startSession(sessionToken);
  }

  return (
    <Stack component="main" className={classes.page}>
      <div className={classes.hero}>
        <Wordmark height={56} />
      </div>
      {email ? (
        <CodeForm email={email} onVerified={completeSignIn} onChangeEmail={removeEmail} />
      ) : (
        <EmailForm onSent={setEmail} />
      )}
      <Stack w={220} mx="auto" mt="md">
        <LanguageSwitch />
      </Stack>
    </Stack>
  );
}
