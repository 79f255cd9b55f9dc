import { Button, Group, Stack, Text, Title } from '@mantine/core';
import { EMAIL_CHALLENGE_TTL_MINUTES, verifyCodeBodySchema } from '@semt/domain';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CodeInput } from '@/components/code-input';
import { ErrorNotice, Notice } from '@/components/notice';
import { useSchemaForm } from '@/forms/use-schema-form';
import { requestSignInMail, verifySignInCode } from '@/services/account.service';

interface CodeFormProps {
  email: string;
  onVerified(sessionToken: string): void;
  onChangeEmail(): void;
}

export function CodeForm({ email, onVerified, onChangeEmail }: CodeFormProps): ReactElement {
  const { t } = useTranslation();
  const form = useSchemaForm({ schema: verifyCodeBodySchema, initialValues: { email, verificationCode: '' } });
  const verification = useMutation({
    mutationFn: verifySignInCode,
    onSuccess: ({ sessionToken }) => onVerified(sessionToken),
  });
  const mailRequest = useMutation({ mutationFn: requestSignInMail, onMutate: verification.reset });
  const error = verification.error ?? mailRequest.error;

  return (
    <form noValidate onSubmit={form.createSubmitHandler(verification.mutate)}>
      <Stack>
        <div>
          <Title mb="sm">{t('signIn.codeTitle')}</Title>
          <Text c="dimmed">{t('signIn.codeSent', { email, minutes: EMAIL_CHALLENGE_TTL_MINUTES })}</Text>
        </div>
        <CodeInput
          autoFocus
          autoComplete="one-time-code"
          label={t('signIn.code')}
          {...form.getInputProps('verificationCode')}
        />
        <ErrorNotice error={error} />
        {mailRequest.isSuccess && !error && <Notice tone="success">{t('signIn.resent')}</Notice>}
        <Button type="submit" loading={verification.isPending}>
          {t('signIn.submit')}
        </Button>
        <Group grow gap="sm">
          <Button variant="subtle" loading={mailRequest.isPending} onClick={() => mailRequest.mutate(email)}>
            {t('signIn.resend')}
          </Button>
          <Button variant="subtle" onClick={onChangeEmail}>
            {t('signIn.changeEmail')}
          </Button>
        </Group>
      </Stack>
    </form>
  );
}
