import { useTheme } from '@rneui/themed';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { Button } from '@/components/ui';
import { useEmailSignIn } from '@/hooks/mutations/use-sign-in';
import { useCloseSignIn } from '@/hooks/use-close-sign-in';
import { translateError } from '@/i18n/translate-error';
import { hasErrorCode } from '@/lib/api/request-error';

import { SignInHeading } from './sign-in-frame';

export function LinkVerification({ token }: { token: string }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme().theme;
  const closeSignIn = useCloseSignIn();
  const { mutate: signIn, error } = useEmailSignIn();

  useEffect(() => signIn({ token }), [signIn, token]);

  if (!error) {
    return (
      <>
        <SignInHeading title={t('signIn.link.verifying')} />
        <ActivityIndicator size="large" color={colors.accent} />
      </>
    );
  }
  return (
    <>
      <SignInHeading title={t('signIn.link.failed')} message={translateError(error)} />
      {hasErrorCode(error, 'sign_in_link_invalid') ? (
        <Button label={t('signIn.link.requestNew')} onPress={() => closeSignIn('sign-in')} />
      ) : (
        <Button label={t('common.retry')} onPress={() => signIn({ token })} />
      )}
      <Button variant="plain" label={t('signIn.browse')} onPress={closeSignIn} />
    </>
  );
}
