import { EMAIL_CHALLENGE_TTL_MINUTES } from '@semt/domain';
import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CodeForm } from '@/components/sign-in/code-form';
import { SignInFrame, SignInHeading } from '@/components/sign-in/sign-in-frame';

export default function SignInCodeScreen(): ReactNode {
  const { t } = useTranslation();
  const { email } = useLocalSearchParams<{ email?: string }>();

  if (!email) {
    return <Redirect href="/sign-in" />;
  }
  return (
    <SignInFrame>
      <SignInHeading
        title={t('signIn.code.title')}
        message={t('signIn.code.message', { email, minutes: EMAIL_CHALLENGE_TTL_MINUTES })}
      />
      <CodeForm email={email} />
    </SignInFrame>
  );
}
