import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Wordmark } from '@/components/artwork/wordmark';
import { AppleButton } from '@/components/sign-in/apple-button';
import { EmailForm } from '@/components/sign-in/email-form';
import { LegalLinks } from '@/components/sign-in/legal-links';
import { SignInFrame } from '@/components/sign-in/sign-in-frame';
import { Button, Column, Text } from '@/components/ui';
import { navigateBack } from '@/lib/navigation';

export default function SignInScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <SignInFrame>
      <Column align="center">
        <Wordmark />
        <Text align="center">{t('signIn.tagline')}</Text>
      </Column>
      <Column>
        <EmailForm />
        <AppleButton />
        <Button variant="plain" label={t('signIn.browse')} onPress={navigateBack} />
        <LegalLinks />
      </Column>
    </SignInFrame>
  );
}
