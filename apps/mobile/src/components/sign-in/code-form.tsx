import { SHORT_CODE_LENGTH, shortCodeSchema } from '@semt/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Banner, Button, Column, TextField } from '@/components/ui';
import { useEmailSignIn, useRequestSignInMail } from '@/hooks/mutations/use-sign-in';
import { translateError } from '@/i18n/translate-error';

export function CodeForm({ email }: { email: string }): ReactNode {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const [errorText, setErrorText] = useState<string>();
  const signIn = useEmailSignIn();
  const mailRequest = useRequestSignInMail();

  function changeText(newText: string): void {
    setText(newText);
    setErrorText(undefined);
  }

  function submitCode(): void {
    const verificationCode = shortCodeSchema.safeParse(text).data;
    // A code allows few attempts, so an incomplete one is not sent.
    if (verificationCode?.length !== SHORT_CODE_LENGTH) {
      setErrorText(t('signIn.code.incomplete', { length: SHORT_CODE_LENGTH }));
    } else if (!signIn.isPending) {
      signIn.mutate({ email, verificationCode }, { onError: (error) => setErrorText(translateError(error)) });
    }
  }

  return (
    <Column>
      <TextField
        label={t('signIn.code.label')}
        placeholder="•••• ••••"
        value={text}
        error={errorText}
        autoComplete="one-time-code"
        // A Turkish keyboard has letters that no code contains.
        keyboardType="ascii-capable"
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="go"
        maxFontSizeMultiplier={1.2}
        style={styles.code}
        onChangeText={changeText}
        onSubmitEditing={submitCode}
      />
      <Button label={t('signIn.code.submit')} isLoading={signIn.isPending} onPress={submitCode} />
      <Button
        variant="plain"
        label={t('signIn.code.resend')}
        isLoading={mailRequest.isPending}
        onPress={() => mailRequest.mutate(email, { onSuccess: () => changeText('') })}
      />
      {mailRequest.isSuccess && <Banner tone="success" icon="mail-outline" message={t('signIn.code.resent')} />}
      {mailRequest.isError && <Banner tone="error" message={translateError(mailRequest.error)} />}
    </Column>
  );
}

const styles = StyleSheet.create({ code: { fontSize: 24, letterSpacing: 4, textAlign: 'center' } });
