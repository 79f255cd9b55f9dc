import { emailSchema } from '@semt/domain';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, TextField } from '@/components/ui';
import { useRequestSignInMail } from '@/hooks/mutations/use-sign-in';
import { translateError } from '@/i18n/translate-error';

export function EmailForm(): ReactNode {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const [errorText, setErrorText] = useState<string>();
  const mailRequest = useRequestSignInMail();

  function changeText(newText: string): void {
    setText(newText);
    setErrorText(undefined);
  }

  function requestMail(): void {
    const email = emailSchema.safeParse(text).data;
    setErrorText(email ? undefined : t('signIn.email.invalid'));
    if (email && !mailRequest.isPending) {
      mailRequest.mutate(email, {
        onSuccess: () => router.navigate({ pathname: '/auth/code', params: { email } }),
        onError: (error) => setErrorText(translateError(error)),
      });
    }
  }

  return (
    <>
      <TextField
        label={t('signIn.email.label')}
        placeholder={t('signIn.email.placeholder')}
        icon="mail-outline"
        value={text}
        error={errorText}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="send"
        onChangeText={changeText}
        onSubmitEditing={requestMail}
      />
      <Button label={t('signIn.submit')} isLoading={mailRequest.isPending} onPress={requestMail} />
    </>
  );
}
