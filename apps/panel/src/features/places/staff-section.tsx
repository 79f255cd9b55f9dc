import { Button, Card, Group, Stack, Text, TextInput } from '@mantine/core';
import { emailSchema } from '@semt/domain';
import { useQuery } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { queryKeys } from '@/api/query-keys';
import { ConfirmSheet } from '@/components/confirm-sheet';
import { ErrorNotice } from '@/components/notice';
import { QueryState } from '@/components/query-state';
import { RemoveButton } from '@/components/remove-button';
import { Section } from '@/components/section';
import { useSchemaForm } from '@/forms/use-schema-form';
import { useSave } from '@/hooks/use-save';
import { grantStaff, listStaff, removeStaff } from '@/services/staff.service';

const grantSchema = z.object({ email: emailSchema });

function GrantForm({ placeId }: { placeId: string }): ReactElement {
  const { t } = useTranslation();
  const form = useSchemaForm({ schema: grantSchema, initialValues: { email: '' } });
  const grant = useSave({
    save: (email: string) => grantStaff(placeId, email),
    successMessage: t('staff.granted'),
    onSuccess: form.reset,
  });
  return (
    <Card component="form" noValidate onSubmit={form.createSubmitHandler(({ email }) => grant.mutate(email))}>
      <Stack gap="sm">
        <TextInput
          type="email"
          autoComplete="off"
          label={t('staff.email')}
          description={t('staff.emailHint')}
          {...form.getInputProps('email')}
        />
        <ErrorNotice error={grant.error} />
        <Button type="submit" variant="default" loading={grant.isPending}>
          {t('staff.grant')}
        </Button>
      </Stack>
    </Card>
  );
}

export function StaffSection({ placeId }: { placeId: string }): ReactElement {
  const { t } = useTranslation();
  const staffQuery = useQuery({ queryKey: queryKeys.staff(placeId), queryFn: () => listStaff(placeId) });
  const [emailToRemove, setEmailToRemove] = useState<string>();

  function renderMember({ email }: { email: string }): ReactElement {
    return (
      <Card key={email} py="xs" pr="xs">
        <Group justify="space-between" wrap="nowrap">
          <Text>{email}</Text>
          <RemoveButton name={email} onClick={() => setEmailToRemove(email)} />
        </Group>
      </Card>
    );
  }

  return (
    <Section title={t('staff.title')}>
      <QueryState query={staffQuery}>
        {({ items }) => (items.length > 0 ? items.map(renderMember) : <Text c="dimmed">{t('staff.empty')}</Text>)}
      </QueryState>
      <GrantForm placeId={placeId} />
      {emailToRemove && (
        <ConfirmSheet
          title={t('staff.removeTitle')}
          confirmLabel={t('staff.remove')}
          successMessage={t('staff.removed')}
          onConfirm={() => removeStaff(placeId, emailToRemove)}
          onClose={() => setEmailToRemove(undefined)}
        >
          <Text>{t('staff.removeHint', { email: emailToRemove })}</Text>
        </ConfirmSheet>
      )}
    </Section>
  );
}
