import { Button, Text, TextInput, Stack, Title } from '@mantine/core';
import { magicLinkBodySchema } from '@semt/domain';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useSession } from '@/api/session';
import { ErrorNotice, Notice } from '@/components/notice';
import { useSchemaForm } from '@/forms/use-schema-form';
import { requestSignInMail } from '@/services/account.service';

export function EmailForm({ onSent }: { onSent(email: string): void }): ReactElement {
  const { t } = useTranslation();
  const { isExpired } = useSession();
  const form = useSchemaForm({ schema: magicLinkBodySchema, initialValues: { email: '' } });
  const mailRequest = useMutation({ mutationFn: requestSignInMail, onSuccess: (_result, email) => onSent(email) });

  return (
    <form noValidate onSubmit={form.createSubmitHandler(({ email }) => mailRequest.mutate(email))}>
      <Stack>
        <div>
          <Title mb="sm">{t('signIn.title')}</Title>
          <Text c="dimmed">{t('signIn.introduction')}</Text>
        </div>
        {isExpired && <Notice tone="warning">{t('signIn.expired')}</Notice>}
        <TextInput type="email" autoComplete="email" label={t('signIn.email')} {...form.getInputProps('email')} />
        <ErrorNotice error={mailRequest.error} />
        <Button type="submit" loading={mailRequest.isPending}>
          {t('signIn.sendCode')}
        </Button>
      </Stack>
    </form>
  );
}
