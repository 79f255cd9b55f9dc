import { Button, Stack } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { redemptionBodySchema } from '@semt/domain';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IoScan } from 'react-icons/io5';

import { isRefusal } from '@/api/request-error';
import { CodeInput } from '@/components/code-input';
import { ErrorNotice } from '@/components/notice';
import { Page } from '@/components/page';
import { useSchemaForm } from '@/forms/use-schema-form';
import { checkCode } from '@/services/redemptions.service';

import { CodeScanner } from './code-scanner';
import { RedemptionConfirmation } from './redemption-confirmation';
import { RefusalResult } from './redemption-result';

export function RedeemPage({ placeId }: { placeId: string }): ReactElement {
  const { t } = useTranslation();
  const [isScanning, scanner] = useDisclosure();
  const form = useSchemaForm({ schema: redemptionBodySchema, initialValues: { codeValue: '' } });
  const check = useMutation({
    mutationFn: (codeValue: string) => checkCode(placeId, codeValue),
    onMutate: scanner.close,
  });

  function checkScannedCode(codeValue: string): void {
    form.setFieldValue('codeValue', codeValue);
    check.mutate(codeValue);
  }

  function resetPage(): void {
    form.reset();
    check.reset();
  }

  if (check.data) {
    return (
      <Page title={t('redeem.title')}>
        <RedemptionConfirmation placeId={placeId} code={check.data} onDone={resetPage} />
      </Page>
    );
  }
  if (isRefusal(check.error)) {
    return (
      <Page title={t('redeem.title')}>
        <RefusalResult
          error={check.error}
          codeValue={form.values.codeValue}
          onCorrect={check.reset}
          onDone={resetPage}
        />
      </Page>
    );
  }
  return (
    <Page title={t('redeem.title')} subtitle={t('redeem.introduction')}>
      <form noValidate onSubmit={form.createSubmitHandler(({ codeValue }) => check.mutate(codeValue))}>
        <Stack gap="sm">
          <CodeInput label={t('redeem.code')} {...form.getInputProps('codeValue')} />
          <ErrorNotice error={check.error} />
          <Button type="submit" mih={56} variant={form.isDirty ? 'filled' : 'default'} loading={check.isPending}>
            {t('redeem.check')}
          </Button>
        </Stack>
      </form>
      <Button mih={160} mt="md" fz="h2" variant={form.isDirty ? 'default' : 'filled'} onClick={scanner.open}>
        <Stack component="span" align="center" gap="sm">
          <IoScan size={56} aria-hidden />
          {t('redeem.scan')}
        </Stack>
      </Button>
      {isScanning && <CodeScanner onScan={checkScannedCode} onClose={scanner.close} />}
    </Page>
  );
}
